import { seedAccount } from '~/dev/sample-data/seed';
import { toDateString } from '~/models/dates';
import { expect, test } from '~/test/e2e/support/fixtures';
import { buildPhotoPractice } from '~/test/e2e/support/photo-practice';
import { TEST_PASSWORD } from '~/test/support/api-client';

test('acceptance 9: a client with only general data exports with empty sections marked', async ({
  newApp: app,
}) => {
  await app.addClient('Ana', 'Ruiz', { Phone: '612 345 678' });
  await app.pressCard('Export PDF');
  const pdf = await app.downloadPdf('Generate');
  expect(pdf.fileName).toBe(`Ruiz-Ana-${toDateString(new Date())}.pdf`);
  expect(pdf.text).toContain('612 345 678');
  expect(pdf.text.match(/Not recorded/g)).toHaveLength(9);
});

test('a failed export offers Retry', async ({ newApp: app }) => {
  await app.addClient();
  await app.pressCard('Export PDF');
  await app.page.route('**/dev/print', (route) => route.abort(), { times: 1 });
  await app.pressButton('Generate');
  await expect(app.page.getByRole('alert')).toContainText('The PDF could not be made');
  expect((await app.downloadPdf('Retry')).text).toContain('Ana Ruiz');
});

test('a file with 36 photos stays under 8 MB', async ({ app, server, email }) => {
  await seedAccount(server.url, { email, password: TEST_PASSWORD }, buildPhotoPractice());
  await app.signIn(email);
  await app.openClient('Ana Ruiz');
  await app.pressCard('Export PDF');
  const { bytes } = await app.downloadPdf('Generate');
  expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(36);
  expect(bytes.length).toBeLessThan(8_000_000);
});

test('the routine is shared alone, under the letterhead from Settings', async ({ sampleApp: app }) => {
  await app.pressButton('Settings');
  await app.pressCard('Marta Vidal');
  await app.saveForm({ 'Licence number': 'NEW-77' });
  await app.openClient('Ana Ruiz');
  await app.pressCard('Skincare routine');
  const { text } = await app.downloadPdf('Share as a take-home sheet');
  expect(text).toMatch(/Licence no\. NEW-77.*Retinol 0\.3%/);
  expect(text).not.toContain('aspirin');
});

test('a consent shared alone keeps the names that it was signed with', async ({ sampleApp: app }) => {
  await app.pressButton('Settings');
  await app.pressCard('Marta Vidal');
  await app.saveForm({ 'Your name': 'Marta Soler', 'Licence number': 'NEW-77' });
  await app.openClient('Ana Ruiz');
  await app.pressCard('Consent forms');
  await app.pressCard('Completed');
  const { text } = await app.downloadPdf('Share as PDF');
  expect(text).toMatch(/Marta Vidal.*EST-20417/);
  expect(text).not.toMatch(/Soler|NEW-77|aspirin/);
});

for (const [locale, expectedWidth] of [
  ['en-US', 612],
  ['en-GB', 595],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the page is ${expectedWidth} points wide`, async ({ newApp: app }) => {
      await app.addClient();
      await app.pressCard('Export PDF');
      expect((await app.downloadPdf('Generate')).pageWidth).toBe(expectedWidth);
    });
  });
}
