import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openPostgresStorage } from '~/dev/server/dev-storage';
import { findDraft } from '~/services/db/drafts';
import { selectRecords } from '~/services/db/record-queries';
import { listMissingMedia } from '~/services/sync/pending-work';
import { FIXTURE_EMAIL, FIXTURES_DIRECTORY, runPostgresClient } from '~/test/support/release-fixtures';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase } from '~/test/support/test-database';
import { createTestDevice, dropRequest, forwardRequest, type TestDevice } from '~/test/support/test-device';
import { startTestServer, type TestServer } from '~/test/support/test-server';

describe.each(readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name)))(
  'data written by release %s',
  (version) => {
    const directory = join(FIXTURES_DIRECTORY, version);
    const expected = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
    let server: TestServer;
    let phone: TestDevice;

    beforeEach(async () => {
      const databaseUrl = await createTestDatabase();
      runPostgresClient('pg_restore', ['--dbname', databaseUrl, join(directory, 'server.dump')]);
      server = await startTestServer(await openPostgresStorage(databaseUrl, createTemporaryDirectory()));
      phone = createTestDevice(server.url);
      copyFileSync(
        join(directory, 'phone.db'),
        join(phone.databaseDirectory, `account-${expected.accountId}.db`),
      );
      phone.intercept = (request, sendRequest) =>
        (request.url === '/sync' ? dropRequest : forwardRequest)(request, sendRequest);
      await phone.signIn(FIXTURE_EMAIL);
    });

    afterEach(() => phone.close().then(server.stop));

    async function pullServerRecords() {
      const { accessToken } = (await server.signIn(FIXTURE_EMAIL)).body;
      return (await server.call('GET /sync', { token: accessToken })).body.records;
    }

    test('the server dump opens with every record', async () => {
      expect(await pullServerRecords()).toMatchObject(expected.serverRecords);
    });

    test('the phone database opens with every record', async () => {
      expect(await selectRecords(phone.getAccount().database, 'ORDER BY id, type')).toMatchObject(
        expected.phoneRecords,
      );
    });

    test('the phone database keeps its draft and knows its files', async () => {
      const { database } = phone.getAccount();
      expect(await findDraft(database, expected.draft)).toEqual(expected.draft);
      expect(await listMissingMedia(database)).toEqual([]);
    });

    test("the phone's unsent work syncs", async () => {
      phone.intercept = forwardRequest;
      await phone.syncNow();
      expect((await pullServerRecords()).at(-1).data).toMatchObject({
        notes: 'Edited after an unanswered push 🌿',
        conflicts: [],
      });
    });
  },
);
