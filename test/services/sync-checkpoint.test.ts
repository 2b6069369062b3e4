import { randomUUID } from 'node:crypto';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { openServerClock } from '~/services/account/server-clock';
import { createSyncService } from '~/services/sync/sync-service';
import { summarizeSync } from '~/services/sync/sync-status';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestPlatform } from '~/test/support/test-platform';
import { openTestStorage } from '~/test/support/test-storage';

const SCREEN_QUERY = 'SELECT count(*) FROM records';

/** As in expo-sqlite, SCREEN_QUERY holds its read transaction across a turn of the event loop. */
async function openStorageWithSlowRead() {
  const platform = createTestPlatform(createTemporaryDirectory());
  const connection = await platform.databases.openConnection('account.db');
  platform.databases.openConnection = async () => ({
    ...connection,
    async query(sql, parameters) {
      if (sql !== SCREEN_QUERY) return connection.query(sql, parameters);
      await connection.execute('BEGIN');
      const rows = await connection.query(sql);
      await waitForImmediate();
      await connection.execute('COMMIT');
      return rows;
    },
  });
  return openTestStorage({ platform });
}

test('a sync succeeds while a screen keeps reading', async () => {
  const storage = await openStorageWithSlowRead();
  const emptyPage = {
    records: [],
    version: 0,
    hasMore: false,
    epoch: randomUUID(),
    serverTime: storage.clock.now().toISOString(),
  };
  const sync = await createSyncService({
    ...storage,
    clock: await openServerClock(storage.database, storage.clock),
    api: { pullRecords: async () => emptyPage },
    isNewAccount: true,
  });

  void sync.syncNow();
  while (sync.status.getState().isSyncing) await storage.database.query(SCREEN_QUERY);

  expect(summarizeSync(sync.status.getState())).toBe('synced');
});
