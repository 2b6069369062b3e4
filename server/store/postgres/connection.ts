import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 7_412_001;
const CONNECTION_TIMEOUT_MS = 10_000;

export type PostgresDatabase = NodePgDatabase;

export function wrapClient(client: Pool | PoolClient): PostgresDatabase {
  return drizzle({ client, casing: 'snake_case' });
}

async function connectOrExplain(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, { cause: error });
  }
}

/** Server processes that start together migrate one after the other. Closing the connection releases the lock. */
async function applyMigrations(pool: Pool): Promise<void> {
  const client = await connectOrExplain(pool);
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(wrapClient(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release(true);
  }
}

/** Opens a connection pool and brings the schema up to date. */
export async function openPool(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A database restart emits "error" on open connections, which would end the process without a listener.
  // The pool discards such connections, and any running query rejects by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await applyMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return pool;
}
