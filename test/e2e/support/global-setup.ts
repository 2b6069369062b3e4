import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '~/test/support/expo-cli';
import requirePostgres from '~/test/support/require-postgres';

export const WEB_EXPORT_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/.cache/web');

/** Starts PostgreSQL and makes a production export of the dev entry for the browser. */
export default async function prepareBrowserTests(): Promise<void> {
  await requirePostgres();
  if (process.env.REUSE_WEB_EXPORT) return;
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY], {
    cwd: join(PROJECT_DIRECTORY, 'dev'),
  });
}
