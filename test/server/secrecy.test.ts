import { openPostgresStorage } from '~/dev/server/dev-storage';
import { createUniqueEmail, TEST_PASSWORD } from '~/test/support/api-client';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase, runSql } from '~/test/support/test-database';
import { startTestServer, type TestServer } from '~/test/support/test-server';
import { buildClient } from '~/test/support/wire-records';

let databaseUrl: string;
let server: TestServer;
let log: string;

beforeEach(async () => {
  log = '';
  databaseUrl = await createTestDatabase();
  server = await startTestServer(await openPostgresStorage(databaseUrl, createTemporaryDirectory()), {
    log: { level: 'info', stream: { write: (line: string) => (log += line) } },
    authRequestsPerMinute: 3,
  });
});

afterEach(() => server.stop());

async function createSecrets() {
  const user = await server.signUp();
  await server.call('POST /auth/reset', { json: { email: user.email } });
  const { code } = await server.takeMail(user.email);
  return { user, secrets: [TEST_PASSWORD, code, user.session.accessToken, user.session.refreshToken] };
}

test('passwords, codes and tokens are stored only as hashes', async () => {
  const { secrets } = await createSecrets();
  const rows = JSON.stringify(await runSql(databaseUrl, 'SELECT * FROM accounts, tokens'));
  expect(rows).toContain('"password_hash":"$argon2id$');
  expect(secrets.filter((secret) => rows.includes(secret))).toEqual([]);
});

test('the log holds no secret or health data, even when a query fails', async () => {
  const { user, secrets } = await createSecrets();
  await runSql(databaseUrl, 'ALTER TABLE records ADD CHECK (false)');
  await user.pushRecords([buildClient({ notes: 'isotretinoin' })]);
  await user.call('POST /sync', { body: '{"notes": isotretinoin' });

  expect(log).toContain('Request failed');
  expect([...secrets, user.email, 'isotretinoin'].filter((secret) => log.includes(secret))).toEqual([]);
});

test('sign-in is limited per IP address across e-mail addresses', async () => {
  for (let attempt = 0; attempt < 3; attempt++) await server.signIn(createUniqueEmail());
  expect(await server.signIn(createUniqueEmail())).toMatchObject({
    status: 429,
    body: { error: 'rate_limited' },
  });
});
