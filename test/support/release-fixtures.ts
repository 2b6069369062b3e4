import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { findPostgresProgram } from './postgres-cluster';

export const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
export const FIXTURE_EMAIL = 'fixture@example.test';

export function runPostgresClient(programName: 'pg_dump' | 'pg_restore', programArguments: string[]): void {
  execFileSync(findPostgresProgram(programName), ['--no-owner', ...programArguments]);
}
