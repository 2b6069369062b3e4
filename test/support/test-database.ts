import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

export async function runSql(databaseUrl: string, sql: string, parameters?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  return (await client.query(sql, parameters).finally(() => client.end())).rows;
}

/** Creates an empty database in the temporary cluster, or a copy of `templateUrl`, and returns its URL. */
export async function createTestDatabase(templateUrl?: string): Promise<string> {
  const clusterUrl = process.env.TEST_CLUSTER_URL!;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = templateUrl ? new URL(templateUrl).pathname.slice(1) : 'template0';
  await runSql(clusterUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return new URL(`/${name}`, clusterUrl).href;
}
