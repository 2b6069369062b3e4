import { once } from 'node:events';
import { Agent, request } from 'node:http';

import { createMemoryStorage, startTestServer } from '~/test/support/test-server';
import { waitUntil } from '~/test/support/wait';

/** Sends the headers of a keep-alive request and waits until the server has read them. */
async function startRequest(serverUrl: string) {
  const pendingRequest = request(`${serverUrl}/auth/login`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');
  return pendingRequest;
}

test('a stopping server answers a request in progress, then closes its keep-alive connection', async () => {
  const server = await startTestServer(await createMemoryStorage(), { drainTimeoutMs: 600_000 });
  const pendingRequest = await startRequest(server.url);

  const stopPromise = server.stop();
  await waitUntil(() => server.call('GET /health').then(() => false, Boolean));
  pendingRequest.end(JSON.stringify({ email: 'unknown@example.test', password: 'wrong password' }));
  const [response] = await once(pendingRequest, 'response');

  expect(response.statusCode).toBe(401);
  await expect(stopPromise).resolves.toBeUndefined();
});

test('a stopping server closes a stalled request after drainTimeoutMs', async () => {
  const server = await startTestServer(await createMemoryStorage(), { drainTimeoutMs: 50 });
  const pendingRequest = await startRequest(server.url);

  const [[error]] = await Promise.all([once(pendingRequest, 'error'), server.stop()]);

  expect(error.code).toBe('ECONNRESET');
});
