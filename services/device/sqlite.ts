import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '~/services/db/database';

export const sqliteDriver: DatabaseDriver = {
  async openConnection(fileName) {
    const sqlite = await openDatabaseAsync(fileName);
    return {
      query: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
      execute: async (sql, parameters = []) => void (await sqlite.runAsync(sql, parameters)),
      executeScript: (sql) => sqlite.execAsync(sql),
      close: () => sqlite.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
