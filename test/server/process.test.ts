import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get as getOverHttps } from 'node:https';
import { join } from 'node:path';

import { callApi, signUpUser } from '~/test/support/api-client';
import { findFreePort } from '~/test/support/network';
import { startPostgresCluster } from '~/test/support/postgres-cluster';
import { spawnEntryPoint, startServerProcess } from '~/test/support/server-process';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase } from '~/test/support/test-database';
import { waitUntil } from '~/test/support/wait';
import { buildClient, buildNote } from '~/test/support/wire-records';

const cleanupTasks: (() => unknown)[] = [];

async function startServer(settings: Record<string, string> = {}) {
  const server = await startServerProcess({
    DATABASE_URL: settings.DATABASE_URL ?? (await createTestDatabase()),
    ...settings,
  });
  cleanupTasks.unshift(() => server.stop('SIGKILL'));
  return server;
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0)) await task();
});

test('SIGTERM stops the server with exit code 0', async () => {
  expect(await (await startServer()).stop()).toBe(0);
});

test('a database that does not answer is a clear error', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/lozana`;
  await expect(startServer({ DATABASE_URL })).rejects.toThrow('Cannot connect to PostgreSQL at DATABASE_URL');
});

test('two processes that start together migrate one database and share its sessions', async () => {
  const DATABASE_URL = await createTestDatabase();
  const [first, second] = await Promise.all([startServer({ DATABASE_URL }), startServer({ DATABASE_URL })]);
  const user = await signUpUser(first.url);
  expect((await callApi(second.url, 'GET /sync', { token: user.session.accessToken })).status).toBe(200);
});

test('the server speaks HTTPS with its own certificate', async () => {
  const directory = createTemporaryDirectory();
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout key.pem -out cert.pem';
  execFileSync('openssl', options.split(' '), { cwd: directory, stdio: 'ignore' });
  const { settings } = await startServer({
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  });

  const ca = readFileSync(join(directory, 'cert.pem'));
  const [response] = await once(
    getOverHttps(`https://127.0.0.1:${settings.PORT}/health`, { ca, servername: 'localhost', agent: false }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});

test('killing the server during pushes loses nothing that it accepted', async () => {
  let server = await startServer();
  const user = await signUpUser(server.url);
  const acceptedIds: string[] = [];
  async function pushUntilFailure() {
    for (let batch = 0; batch < 500; batch++) {
      const results = await user.pushRecords(Array.from({ length: 20 }, () => buildNote(randomUUID())));
      acceptedIds.push(...results.map((result) => result.id));
    }
  }

  for (const expectedCount of [300, 700, 1200]) {
    const writers = Promise.allSettled(Array.from({ length: 4 }, pushUntilFailure));
    await waitUntil(() => acceptedIds.length >= expectedCount);
    await server.stop('SIGKILL');
    await writers;
    server = await startServer(server.settings);
  }

  const storedIds = new Set((await user.pullAllRecords()).map((record) => record.id));
  expect(acceptedIds.filter((id) => !storedIds.has(id))).toEqual([]);
});

test('the server outlives a database restart', async () => {
  const cluster = await startPostgresCluster();
  cleanupTasks.unshift(cluster.destroy);
  const server = await startServer({ DATABASE_URL: cluster.url });
  const user = await signUpUser(server.url);

  cluster.stop();
  const healthWhileStopped = await callApi(server.url, 'GET /health');
  cluster.start();

  expect(healthWhileStopped.status).toBe(503);
  expect(await user.pushRecords([buildClient()])).toMatchObject([{ status: 'accepted' }]);
});

test('the operator can set the end of a trial', async () => {
  const server = await startServer();
  const user = await signUpUser(server.url);
  await spawnEntryPoint(
    ['server/admin.ts', 'set-trial-end', user.email.toUpperCase(), '2030-05-01'],
    server.settings,
  ).exitCode;
  expect((await user.call('GET /account')).body.professional.trialEndsAt).toBe('2030-05-01T00:00:00.000Z');
});
