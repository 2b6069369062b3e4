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
      // better-sqlite3 frees a statement only at garbage collection, so each one is reused.
      const statements = new Map<string, Sqlite.Statement>();
      function prepareStatement(sql: string): Sqlite.Statement {
        if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
        return statements.get(sql)!;
      }
      return {
        query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          prepareStatement(sql).all(toBindings(sql, parameters)) as Row[],
        execute: async (sql, parameters = []) => void prepareStatement(sql).run(toBindings(sql, parameters)),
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
