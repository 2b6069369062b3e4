import { createUniqueEmail } from '~/test/support/api-client';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';

const NEW_PASSWORD = 'a brand new password';

describe.each(STORAGE_FACTORIES)('password reset on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);
  const requestReset = (email = fixture.user.email, language = 'en') =>
    fixture.server.call('POST /auth/reset', { json: { email, language } });
  const confirmReset = (code: string) =>
    fixture.server.call('POST /auth/reset/confirm', {
      json: { email: fixture.user.email, code, password: NEW_PASSWORD },
    });

  async function receiveCode(): Promise<string> {
    await requestReset();
    return (await fixture.server.takeMail(fixture.user.email)).code;
  }

  test('the mailed code replaces the password', async () => {
    await confirmReset(await receiveCode());
    expect((await fixture.server.signIn(fixture.user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await fixture.server.signIn(fixture.user.email)).status).toBe(401);
  });

  test('the code can be typed with spaces', async () => {
    const code = await receiveCode();
    expect((await confirmReset(` ${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(200);
  });

  test('the mail is in the requested language', async () => {
    await requestReset(fixture.user.email, 'es');
    expect((await fixture.server.takeMail(fixture.user.email)).subject).toContain('contraseña');
  });

  test('known and unknown addresses get the same reply', async () => {
    const known = await requestReset();
    expect(await requestReset(createUniqueEmail())).toMatchObject({
      status: known.status,
      bytes: known.bytes,
    });
  });

  test('a reset ends the other sessions', async () => {
    await confirmReset(await receiveCode());
    expect((await fixture.user.call('GET /sync')).status).toBe(401);
    expect((await fixture.server.call('POST /auth/refresh', { json: fixture.user.session })).body.error).toBe(
      'invalid_token',
    );
  });

  test('a code works once, also for concurrent requests', async () => {
    const code = await receiveCode();
    const replies = await Promise.all([confirmReset(code), confirmReset(code)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  test('a code expires after 15 minutes', async () => {
    const code = await receiveCode();
    fixture.server.clock.advanceTime(15 * 60_000);
    expect((await confirmReset(code)).body.error).toBe('invalid_code');
  });

  test('five wrong attempts invalidate the code', async () => {
    const code = await receiveCode();
    for (let attempt = 0; attempt < 5; attempt++) await confirmReset('wrong');
    expect((await confirmReset(code)).body.error).toBe('invalid_code');
  });

  test('the sixth request in an hour is refused', async () => {
    const email = createUniqueEmail();
    for (let attempt = 0; attempt < 5; attempt++) await requestReset(email);
    expect((await requestReset(email)).status).toBe(429);
  });
});
