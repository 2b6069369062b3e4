import { Semaphore } from 'async-mutex';

import { MIGRATIONS } from './migrations';

const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384;
  -- The app has one connection, so it needs no lock per transaction and no shared memory.
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  -- A commit survives a power loss.
  PRAGMA synchronous = FULL;
  -- The content of purged records is overwritten.
  PRAGMA secure_delete = ON;
  -- Each page of a large sync touches most index pages. These keep them cached and checkpoint them less often.
  PRAGMA cache_size = -10000;
  PRAGMA wal_autocheckpoint = 2500`;

/** Each read takes several round trips to the database thread, so a screen's reads overlap. */
const MAX_CONCURRENT_READS = 8;

export type SqlValue = string | number | null;

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlExecutor extends SqlReader {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  openConnection(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}

/**
 * One SQLite connection behind a first-in, first-out queue. Consecutive reads overlap. A write or transaction runs
 * alone, so that no statement runs inside another caller's transaction.
 */
export interface Database extends SqlExecutor {
  /** `task` must use only its `transaction` argument: a call on the database itself would deadlock. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails. The original error is the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(driver: DatabaseDriver, fileName: string): Promise<Database> {
  const connection = await driver.openConnection(fileName);
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  const runAlone = <Result>(task: () => Promise<Result>) =>
    semaphore.runExclusive(task, { weight: MAX_CONCURRENT_READS });
  return {
    query: (sql, parameters) => semaphore.runExclusive(() => connection.query(sql, parameters)),
    execute: (sql, parameters) => runAlone(() => connection.execute(sql, parameters)),
    runTransaction: (task) => runAlone(() => runTransaction(connection, () => task(connection))),
    close: () => runAlone(() => connection.close()),
  };
}
