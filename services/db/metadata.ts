import type { SqlExecutor, SqlReader } from './database';

/** Reads a JSON value from the account's key-value table, which stays on this device. */
export async function readMetadata<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>('SELECT value FROM metadata WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function writeMetadata(executor: SqlExecutor, key: string, value: unknown): Promise<void> {
  return executor.execute('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
