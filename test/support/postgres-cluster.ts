import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePort } from './network';

export function findPostgresProgram(name: string): string {
  return join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** Starts a temporary cluster with the PostgreSQL installation that `pg_config` names. */
export async function startPostgresCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'lozana-postgres-'));
  const port = await findFreePort();
  chmodSync(directory, 0o777);

  function runProgram(name: string, ...options: string[]): void {
    // PostgreSQL refuses to run as root.
    const prefix = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
    const [command, ...commandArguments] = [
      ...prefix,
      findPostgresProgram(name),
      '-D',
      join(directory, 'data'),
      ...options,
    ];
    execFileSync(command!, commandArguments, { cwd: directory, stdio: 'pipe' });
  }

  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = () => runProgram('pg_ctl', '-w', '-l', join(directory, 'log'), '-o', serverOptions, 'start');
  const stop = () => runProgram('pg_ctl', '-w', '-m', 'fast', 'stop');
  runProgram('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    destroy() {
      stop();
      rmSync(directory, { recursive: true });
    },
  };
}
