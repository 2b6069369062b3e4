import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { type DatabaseDriver, openDatabase } from '~/services/db/database';
import { createSqliteDriver } from '~/test/support/sqlite-driver';

/** Real SQLite whose reads take a turn of the event loop, as they do on a phone. */
async function openCounterDatabase() {
  const reads = { activeCount: 0, peakCount: 0 };
  const driver: DatabaseDriver = {
    ...createSqliteDriver(),
    async openConnection(fileName) {
      const connection = await createSqliteDriver().openConnection(fileName);
      return {
        ...connection,
        async query(sql, parameters) {
          reads.peakCount = Math.max(reads.peakCount, ++reads.activeCount);
          await waitForImmediate();
          reads.activeCount--;
          return connection.query(sql, parameters);
        },
      };
    },
  };
  const database = await openDatabase(driver, 'counter.db');
  await database.execute('CREATE TABLE counter AS SELECT 0 AS value');
  const readCounter = async () =>
    (await database.query<{ value: number }>('SELECT value FROM counter'))[0].value;
  return { database, reads, readCounter };
}

test('consecutive reads overlap', async () => {
  const { reads, readCounter } = await openCounterDatabase();
  await Promise.all([readCounter(), readCounter(), readCounter()]);
  expect(reads.peakCount).toBe(3);
});

test('a read sees the writes requested before it and none requested after it', async () => {
  const { database, readCounter } = await openCounterDatabase();
  const [valueBefore, , valueAfter] = await Promise.all([
    readCounter(),
    database.execute('UPDATE counter SET value = 1'),
    readCounter(),
  ]);
  expect([valueBefore, valueAfter]).toEqual([0, 1]);
});

test('a read never sees a transaction that is rolled back', async () => {
  const { database, readCounter } = await openCounterDatabase();
  let concurrentRead;
  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.execute('UPDATE counter SET value = 1');
    concurrentRead = readCounter();
    await transaction.query('SELECT missing_column FROM counter');
  });
  await expect(failedTransaction).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await concurrentRead).toBe(0);
});

test('closing waits for the reads in progress', async () => {
  const { database, readCounter } = await openCounterDatabase();
  const [value] = await Promise.all([readCounter(), database.close()]);
  expect(value).toBe(0);
});
