import { startPostgresCluster } from './postgres-cluster';

/** Global setup: starts the temporary cluster in which tests create their databases. */
export default async function requirePostgres(): Promise<void> {
  const cluster = await startPostgresCluster().catch((error: Error) => {
    throw new Error(
      `The tests need the PostgreSQL server programs, with pg_config on PATH.\n${error.message}`,
    );
  });
  process.env.TEST_CLUSTER_URL = cluster.url;
  process.once('exit', cluster.destroy);
}
