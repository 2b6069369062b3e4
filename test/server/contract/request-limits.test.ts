import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildClient } from '~/test/support/wire-records';

describe.each(STORAGE_FACTORIES)('request limits on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);

  /** Sends the start of a request and reads the reply without finishing the body. */
  async function sendUnfinishedRequest(method: string, path: string, headers: object, firstChunk: Buffer) {
    const request = sendHttpRequest(fixture.server.url + path, {
      method,
      headers: { ...headers, Authorization: `Bearer ${fixture.user.session.accessToken}` },
    });
    request.write(firstChunk);
    const [response] = await once(request, 'response');
    const body = await readJson(response);
    request.destroy();
    return { status: response.statusCode, body };
  }

  test.each([
    ['PUT', '/media/file', 'image/jpeg', '10485760'],
    ['POST', '/sync', 'application/json', '8388608'],
    ['POST', '/auth/login', 'application/json', '16384'],
  ])(
    '%s %s refuses an oversized body from its header, naming the limit',
    async (method, path, contentType, expectedLimit) => {
      const headers = { 'Content-Type': contentType, 'Content-Length': 50_000_000 };
      expect(await sendUnfinishedRequest(method, path, headers, Buffer.from('{'))).toMatchObject({
        status: 413,
        body: { message: expect.stringContaining(expectedLimit) },
      });
    },
  );

  test('a chunked upload is cut off at the limit', async () => {
    const reply = await sendUnfinishedRequest(
      'PUT',
      '/media/file',
      { 'Content-Type': 'image/jpeg' },
      Buffer.alloc(10_485_761),
    );
    expect(reply.status).toBe(413);
  });

  test('a push of too many records names the limit', async () => {
    const reply = await fixture.user.call('POST /sync', {
      json: { records: Array.from({ length: 1001 }, () => buildClient()) },
    });
    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining('1000') } });
  });

  test.each([
    ['POST /sync', '{"records":'],
    ['POST /sync', '[]'],
    ['POST /auth/login', '{"email":"a\\u0000@b.co","password":"x"}'],
    ['GET /sync?since=-1', undefined],
    ['GET /sync?since=abc', undefined],
    ['DELETE /clients/1', undefined],
  ])('%s with body %s gets a 400', async (route, body) => {
    expect(await fixture.user.call(route, { body })).toMatchObject({
      status: 400,
      body: { error: 'invalid_request' },
    });
  });
});
