import { mkdir, writeFile } from 'node:fs/promises';

import { seedAccount } from '~/dev/sample-data/seed';
import type { AppDriver } from '~/test/e2e/support/app-driver';
import { test } from '~/test/e2e/support/fixtures';
import { buildPhotoPractice } from '~/test/e2e/support/photo-practice';
import { TEST_PASSWORD } from '~/test/support/api-client';

const OUTPUT_DIRECTORY = '.cache/screenshots/pdf';

async function saveExport(app: AppDriver): Promise<void> {
  await app.openClient('Ana Ruiz');
  await app.pressCard('Export PDF');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${test.info().title}`, (await app.downloadPdf('Generate')).bytes);
}

test('empty.pdf', ({ newApp }) => newApp.addClient().then(() => saveExport(newApp)));

test('typical.pdf', ({ sampleApp }) => saveExport(sampleApp));

test('36-photos.pdf', async ({ app, server, email }) => {
  await seedAccount(server.url, { email, password: TEST_PASSWORD }, buildPhotoPractice());
  await app.signIn(email);
  await saveExport(app);
});
