import { createImage } from '~/test/support/images';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';

describe.each(STORAGE_FACTORIES)('media on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);

  test.each(['jpeg', 'png'] as const)('a %s comes back unchanged and uncacheable', async (format) => {
    const image = await createImage(format);
    await fixture.user.uploadMedia('file', image, `image/${format}`);
    const { bytes, headers } = await fixture.user.call('GET /media/file');
    expect(bytes).toEqual(image);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': `image/${format}`,
      'cache-control': 'no-store',
    });
  });

  test('an upload can be repeated', async () => {
    const image = await createImage('jpeg');
    const replies = await Promise.all([
      fixture.user.uploadMedia('file', image),
      fixture.user.uploadMedia('file', image),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([204, 204]);
  });

  test('an upload never replaces other bytes', async () => {
    const original = await createImage('jpeg');
    await fixture.user.uploadMedia('file', original);
    expect(
      (await fixture.user.uploadMedia('file', await createImage('jpeg', { color: 'blue' }))).status,
    ).toBe(409);
    expect((await fixture.user.call('GET /media/file')).bytes).toEqual(original);
  });

  test.each([
    [
      'HTML behind a JPEG signature',
      async () => Buffer.from('\xff\xd8\xff\xe0<script></script>\xff\xd9', 'latin1'),
    ],
    ['a GIF', () => createImage('gif')],
    ['a PNG declared as JPEG', () => createImage('png')],
    [
      'a truncated JPEG',
      async () => (await createImage('jpeg', { width: 800, height: 800 })).subarray(0, 1500),
    ],
    ['an empty body', async () => Buffer.alloc(0)],
  ])('%s is refused', async (_case, createBytes) => {
    expect((await fixture.user.uploadMedia('file', await createBytes())).status).toBe(415);
    expect((await fixture.user.call('GET /media/file')).status).toBe(404);
  });

  test('an id cannot name a path', async () => {
    expect((await fixture.user.uploadMedia('..%2Ffile', await createImage('jpeg'))).status).toBe(400);
  });
});
