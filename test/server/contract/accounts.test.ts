import { createUniqueEmail, TEST_PASSWORD } from '~/test/support/api-client';
import { createImage } from '~/test/support/images';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildClient, buildRecord } from '~/test/support/wire-records';

describe.each(STORAGE_FACTORIES)('accounts on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);
  const refreshTokens = (refreshToken: string) =>
    fixture.server.call('POST /auth/refresh', { json: { refreshToken } });
  const deleteAccount = (password = TEST_PASSWORD) =>
    fixture.user.call('DELETE /account', { json: { password } });

  test('a new account is empty', async () => {
    expect(await fixture.user.pullAllRecords()).toEqual([]);
  });

  test('the trial ends 14 days after sign-up', () => {
    const { createdAt, trialEndsAt } = fixture.user.session.professional;
    expect(Date.parse(trialEndsAt) - Date.parse(createdAt)).toBe(14 * 24 * 3_600_000);
  });

  test('sync changes the profile but not the trial end', async () => {
    const { id, trialEndsAt } = fixture.user.session.professional;
    const data = { name: 'Marta V.', licenseNo: 'E-1', trialEndsAt: '2099-01-01T00:00:00.000Z' };
    await fixture.user.pushRecords([buildRecord('professional', id, data, { id, clientId: null })]);

    const { body } = await fixture.user.call('GET /account');
    expect(body.professional).toMatchObject({ name: 'Marta V.', licenseNo: 'E-1', trialEndsAt });
  });

  test('sign-in ignores case and surrounding spaces in the address', async () => {
    const { body } = await fixture.server.signIn(`  ${fixture.user.email.toUpperCase()} `);
    expect(body.professional.id).toBe(fixture.user.session.professional.id);
  });

  test('an address cannot be registered twice', async () => {
    const json = { name: 'Other', email: fixture.user.email.toUpperCase(), password: TEST_PASSWORD };
    expect(await fixture.server.call('POST /auth/signup', { json })).toMatchObject({
      status: 409,
      body: { error: 'email_taken' },
    });
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const wrongPassword = await fixture.server.signIn(fixture.user.email, 'not the password');
    const unknownAddress = await fixture.server.signIn(createUniqueEmail());
    expect(wrongPassword).toMatchObject({ status: 401, body: unknownAddress.body });
  });

  test('ten wrong passwords block sign-in for 15 minutes', async () => {
    const { server, user } = fixture;
    for (let attempt = 0; attempt < 10; attempt++) await server.signIn(user.email, 'not the password');
    expect((await server.signIn(user.email)).status).toBe(429);
    server.clock.advanceTime(15 * 60_000);
    expect((await server.signIn(user.email)).status).toBe(200);
  });

  test('an access token expires after an hour', async () => {
    fixture.server.clock.advanceTime(3_600_000);
    expect(await fixture.user.call('GET /sync')).toMatchObject({
      status: 401,
      body: { error: 'invalid_token' },
    });
  });

  test('a refresh token works again when its reply was lost', async () => {
    await refreshTokens(fixture.user.session.refreshToken);
    expect((await refreshTokens(fixture.user.session.refreshToken)).status).toBe(200);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const successor = await refreshTokens(fixture.user.session.refreshToken);
    await refreshTokens(successor.body.refreshToken);
    expect((await refreshTokens(fixture.user.session.refreshToken)).status).toBe(401);
  });

  test('a delayed duplicate of a refresh does not revoke the successor in use', async () => {
    const successor = await refreshTokens(fixture.user.session.refreshToken);
    await refreshTokens(fixture.user.session.refreshToken);
    expect((await refreshTokens(successor.body.refreshToken)).status).toBe(200);
  });

  test('sign-out ends only its own session', async () => {
    const { server, user } = fixture;
    const otherSession = (await server.signIn(user.email)).body;
    await server.call('POST /auth/logout', { json: user.session });

    expect((await user.call('GET /sync')).status).toBe(401);
    expect((await refreshTokens(user.session.refreshToken)).status).toBe(401);
    expect((await server.call('GET /sync', { token: otherSession.accessToken })).status).toBe(200);
  });

  test('account deletion requires the password', async () => {
    expect(await deleteAccount('not the password')).toMatchObject({
      status: 401,
      body: { error: 'invalid_credentials' },
    });
    expect((await fixture.user.call('GET /account')).status).toBe(200);
  });

  test('account deletion removes records and files', async () => {
    const { server, user } = fixture;
    const accountId = user.session.professional.id;
    await user.pushRecords([buildClient()]);
    await user.uploadMedia('photo', await createImage('jpeg'));
    await deleteAccount();

    expect(await server.context.store.listRecords(accountId, { after: 0, through: 10 })).toEqual([]);
    expect(await server.context.mediaStorage.openFile(accountId, 'photo')).toBeNull();
    expect((await server.signIn(user.email)).status).toBe(401);
  });

  test('maintenance removes the files when the process stopped during account deletion', async () => {
    const { server, user } = fixture;
    const accountId = user.session.professional.id;
    await user.uploadMedia('photo', await createImage('jpeg'));
    await server.context.store.withAccountLock(accountId, (transaction) => transaction.deleteAccount());
    await server.advanceDays(0);
    expect(await server.context.mediaStorage.openFile(accountId, 'photo')).toBeNull();
  });

  test('another device of a deleted account gets account_deleted', async () => {
    const otherSession = (await fixture.server.signIn(fixture.user.email)).body;
    await deleteAccount();
    expect(await refreshTokens(otherSession.refreshToken)).toMatchObject({
      status: 401,
      body: { error: 'account_deleted' },
    });
  });
});
