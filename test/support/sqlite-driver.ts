import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import type { DatabaseDriver, SqlValue } from '~/services/db/database';

/** better-sqlite3 binds numbered parameters, such as ?1, by name. */
function toBindings(sql: string, parameters: SqlValue[]) {
  return sql.includes('?1')
    ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
    : parameters;
}

/** Real SQLite for Node. Databases are files in `directory`, or in memory when it is omitted. */
export function createSqliteDriver(directory?: string): DatabaseDriver {
  return {
    async openConnection(fileName) {
      const sqlite = new Sqlite(directory ? join(directory, fileName) : ':memory:');
      return {
        query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          sqlite.prepare(sql).all(toBindings(sql, parameters)) as Row[],
        execute: async (sql, parameters = []) => void sqlite.prepare(sql).run(toBindings(sql, parameters)),
        async executeScript(sql) {
          // Like expo-sqlite, disk access lets the event loop run, so that a pending request is sent meanwhile.
          if (directory) await waitForImmediate();
          sqlite.exec(sql);
        },
        close: async () => void sqlite.close(),
      };
    },
    async deleteDatabase(fileName) {
      if (directory) rmSync(join(directory, fileName), { force: true });
    },
  };
}
