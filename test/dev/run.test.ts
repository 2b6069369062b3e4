import { join } from 'node:path';

import { SAMPLE_LOGIN } from '~/dev/sample-data/seed';
import { openStandInStorage } from '~/dev/server/dev-storage';
import { callApi } from '~/test/support/api-client';
import { findFreePort } from '~/test/support/network';
import { spawnEntryPoint } from '~/test/support/server-process';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase } from '~/test/support/test-database';
import { startTestServer } from '~/test/support/test-server';
import { waitUntil } from '~/test/support/wait';
import { buildClient } from '~/test/support/wire-records';

async function startDevCommand(DATABASE_URL: string) {
  const settings = {
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: String(await findFreePort()),
    APP_PORT: String(await findFreePort()),
    MEDIA_DIR: createTemporaryDirectory(),
  };
  const devProcess = spawnEntryPoint(['dev/run.ts'], { ...settings, NODE_ENV: 'development' });
  return {
    ...devProcess,
    apiUrl: `http://127.0.0.1:${settings.PORT}`,
    appUrl: `http://127.0.0.1:${settings.APP_PORT}/status`,
  };
}

const isReachable = (url: string) =>
  fetch(url).then(
    () => true,
    () => false,
  );

test('the dev command serves the sample account and the app until Ctrl-C', async () => {
  const { child, exitCode, apiUrl, appUrl } = await startDevCommand(await createTestDatabase());
  try {
    await waitUntil(() => isReachable(appUrl), 150_000);
    expect((await callApi(apiUrl, 'POST /auth/login', { json: SAMPLE_LOGIN })).status).toBe(200);
  } finally {
    child.kill('SIGINT');
  }
  expect(await exitCode).toBe(0);
  expect([await isReachable(apiUrl), await isReachable(appUrl)]).toEqual([false, false]);
}, 180_000);

test('a DATABASE_URL that does not answer is an error, not a fallback', async () => {
  const { exitCode, getOutput } = await startDevCommand(
    `postgres://127.0.0.1:${await findFreePort()}/lozana`,
  );
  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('Cannot connect to PostgreSQL at DATABASE_URL');
});

test('the stand-in keeps its data between runs', async () => {
  const snapshotPath = join(createTemporaryDirectory(), 'stand-in.bin');
  const firstRun = await startTestServer(openStandInStorage(snapshotPath));
  const user = await firstRun.signUp();
  await user.pushRecords([buildClient()]);
  await firstRun.stop();

  const secondRun = await startTestServer(openStandInStorage(snapshotPath));
  const { body } = await secondRun.call('GET /sync', { token: user.session.accessToken });
  await secondRun.stop();
  expect(body.records).toMatchObject([{ data: { lastName: 'Ruiz' } }]);
});
