import { ApiError } from '~/services/api/api-error';
import { TEST_PASSWORD } from '~/test/support/api-client';
import { registerDeviceFixture } from '~/test/support/device-fixture';
import { dropRequest, forwardRequest, type TestDevice } from '~/test/support/test-device';
import { waitUntil } from '~/test/support/wait';

const fixture = registerDeviceFixture();
const getSessionState = (device: TestDevice) => device.session.state.getState();
const expireAccessTokens = () => fixture.server.clock.advanceTime(2 * 3_600_000);
const waitForSignOut = (device: TestDevice) =>
  waitUntil(async () => (await device.platform.secrets.getItem('session.tokens')) === null);

async function addUnsentClient() {
  fixture.phone.intercept = dropRequest;
  return fixture.phone.addClient();
}

test('a restart without a network opens the account', async () => {
  const client = await addUnsentClient();
  await fixture.phone.restart();
  expect(await fixture.phone.readData(client)).toMatchObject({ lastName: 'Ruiz' });
});

test('concurrent calls with an expired token share one refresh', async () => {
  let refreshCount = 0;
  fixture.phone.intercept = (request, sendRequest) => {
    if (request.url === '/auth/refresh') refreshCount++;
    return sendRequest();
  };
  expireAccessTokens();
  await Promise.all(Array.from({ length: 3 }, fixture.phone.getAccount().api.getAccount));
  expect(refreshCount).toBe(1);
});

test.each(['unreachable', 'timeout', 'server_error'] as const)(
  'a refresh that ends in %s signs nobody out',
  async (code) => {
    const { phone } = fixture;
    phone.intercept = async (request, sendRequest) => {
      const body = await sendRequest();
      if (request.url === '/auth/refresh') throw new ApiError(code, 'The reply was lost');
      return body;
    };
    expireAccessTokens();
    await phone.syncNow();
    phone.intercept = forwardRequest;
    await phone.syncNow();
    expect(phone.getSyncStatus().hasLastRunFailed).toBe(false);
  },
);

test('a revoked session returns to Welcome and keeps unsent work for her return', async () => {
  const { phone, server, user } = fixture;
  const client = await addUnsentClient();
  await server.call('POST /auth/logout', {
    json: { refreshToken: phone.getAccount().api.getRefreshToken() },
  });
  phone.intercept = forwardRequest;
  await phone.syncNow();
  await waitForSignOut(phone);
  expect(getSessionState(phone)).toEqual({ status: 'signedOut', reason: 'invalid_token', email: user.email });

  await phone.signIn(user.email);
  expect(await user.pullAllRecords()).toMatchObject([{ id: client.id }]);
});

test('the next account on the phone sees and sends nothing of the previous one', async () => {
  const { phone, server } = fixture;
  const client = await addUnsentClient();
  await phone.session.signOut();
  phone.intercept = forwardRequest;
  const otherUser = await server.signUp();
  await phone.signIn(otherUser.email);

  expect(await phone.readData(client)).toBeUndefined();
  expect(await otherUser.pullAllRecords()).toEqual([]);
});

test('a wrong password on account deletion keeps the session', async () => {
  await expect(fixture.phone.session.deleteAccount('not the password')).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(getSessionState(fixture.phone).status).toBe('signedIn');
});

test('account deletion wipes the other device at its next sync', async () => {
  const { phone, tablet, user } = fixture;
  const client = await tablet.addClient();
  const { media } = tablet.getAccount();
  await media.addMedia({ id: 'photo', clientId: client.id, kind: 'photo', bytes: new Uint8Array([1]) });
  await phone.session.deleteAccount(TEST_PASSWORD);
  await tablet.syncNow();
  await waitForSignOut(tablet);

  const connection = await tablet.platform.databases.openConnection(
    `account-${user.session.professional.id}.db`,
  );
  expect(await connection.query('SELECT name FROM sqlite_master')).toEqual([]);
  expect(await media.directory.listFiles()).toEqual([]);
});

test('tokens left in the keychain by an earlier install are cleared', async () => {
  await fixture.phone.platform.preferences.removeItem('session.professional');
  await fixture.phone.restart();
  expect(await fixture.phone.platform.secrets.getItem('session.tokens')).toBeNull();
});
