import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort } from './network';
import { createTemporaryDirectory } from './temporary-directory';
import { waitUntil } from './wait';

/** Runs a TypeScript entry point in a process of its own, with only the given settings. */
export function spawnEntryPoint(entryArguments: string[], settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(([code]) => code as number | null),
  };
}

/** Starts the release entry point of the server and waits until it listens. */
export async function startServerProcess(settings: { DATABASE_URL: string } & Record<string, string>) {
  const allSettings = {
    PORT: String(await findFreePort()),
    MEDIA_DIR: createTemporaryDirectory(),
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'no-reply@lozana.test',
    ...settings,
  };
  const serverProcess = spawnEntryPoint(['server/main.ts'], allSettings);
  await waitUntil(() => {
    if (serverProcess.child.exitCode !== null) throw new Error(serverProcess.getOutput());
    return serverProcess.getOutput().includes('Server listening');
  });
  return {
    ...serverProcess,
    settings: allSettings,
    url: `http://127.0.0.1:${allSettings.PORT}`,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      serverProcess.child.kill(signal);
      return serverProcess.exitCode;
    },
  };
}
