import { mkdirSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

const PARENT_DIRECTORY = join(__dirname, '../../test-results/tmp');

/** Playwright empties test-results at the start of each run. */
export function createTemporaryDirectory(): string {
  mkdirSync(PARENT_DIRECTORY, { recursive: true });
  return mkdtempSync(join(PARENT_DIRECTORY, 'test-'));
}
