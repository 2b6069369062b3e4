import { rmSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { DatabaseDriver, SqlValue } from '~/services/db/database';

/** Real SQLite for Node. Databases are files in `directory`, or in memory when it is omitted. */
export function createSqliteDriver(directory?: string): DatabaseDriver {
  return {
    async openConnection(fileName) {
      const sqlite = new Sqlite(directory ? join(directory, fileName) : ':memory:');
      return {
        query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          sqlite.prepare(sql).all(...parameters) as Row[],
        execute: async (sql, parameters = []) => void sqlite.prepare(sql).run(...parameters),
        executeScript: async (sql) => void sqlite.exec(sql),
        close: async () => void sqlite.close(),
      };
    },
    async deleteDatabase(fileName) {
      if (directory) rmSync(join(directory, fileName), { force: true });
    },
  };
}
