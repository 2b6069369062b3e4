import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join, relative } from 'node:path';

import { SAMPLE_LOGIN, seedSampleAccount } from '~/dev/sample-data/seed';
import { startDevServer } from '~/dev/server/dev-server';
import { openPostgresStorage, openStandInStorage, type ServerStorage } from '~/dev/server/dev-storage';
import { registerPrintRoute } from '~/dev/server/print-route';
import { readDatabaseUrl } from '~/server/config';
import { runMain, waitForStopSignal } from '~/server/process';

const HOST = process.env.HOST || '0.0.0.0';
const PORT = process.env.PORT || '4000';
const APP_PORT = process.env.APP_PORT || '8081';
const DATA_DIRECTORY = join(__dirname, '.data');

async function openStorage(): Promise<ServerStorage> {
  if (process.env.DATABASE_URL) {
    const storage = await openPostgresStorage(
      readDatabaseUrl(process.env),
      process.env.MEDIA_DIR || join(DATA_DIRECTORY, 'media'),
    );
    console.log('The API is the real server, on PostgreSQL at DATABASE_URL.');
    return storage;
  }
  const snapshotPath = join(DATA_DIRECTORY, 'stand-in.bin');
  console.log(
    `DATABASE_URL is not set, so the API is the in-memory stand-in, saved to ${relative('.', snapshotPath)}.`,
  );
  return openStandInStorage(snapshotPath);
}

function printInstructions(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  console.log(`
  In a browser   http://localhost:${APP_PORT} (the first load builds the app)
  On a phone     open exp://${lanAddress ?? '<this computer>'}:${APP_PORT} in Expo Go, on the same network
                 (an iPhone first needs the steps in docs/phones.md)
  Sample login   ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password}
  API            http://localhost:${PORT}; mail that it sends is printed here
  Ctrl-C stops everything.
`);
}

function startBundler() {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: PORT,
    },
  });
}

runMain(async () => {
  const server = await startDevServer({
    storage: await openStorage(),
    host: HOST,
    port: Number(PORT),
    log: { stream: process.stderr, level: 'error' },
    registerRoutes: registerPrintRoute,
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
  });
  if (!(await server.context.store.findAccount('email', SAMPLE_LOGIN.email)))
    await seedSampleAccount(server.url, SAMPLE_LOGIN);
  printInstructions();

  const bundler = startBundler();
  const bundlerExit = once(bundler, 'exit');
  await Promise.race([waitForStopSignal(), bundlerExit]);
  process.exitCode = bundler.exitCode ?? 0;
  bundler.kill();
  await Promise.all([server.stop(), bundlerExit]);
});
