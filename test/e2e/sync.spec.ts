import { seedSampleAccount } from '~/dev/sample-data/seed';
import { expect, test } from '~/test/e2e/support/fixtures';
import { TEST_PASSWORD } from '~/test/support/api-client';
import { createImage } from '~/test/support/images';

test('acceptance 10: a note written offline syncs after reconnecting', async ({
  sampleApp: app,
  context,
  server,
  email,
}) => {
  await app.openClient('Nora Keane');
  await context.setOffline(true);
  await app.pressCard('Progress notes');
  await app.saveForm({ Note: 'Written in the basement' });
  await expect(app.getText('1 · last today')).toBeVisible();
  await app.pressButton('Offline · 1 change saved on this phone');
  await expect(app.getText('Records to send').locator('..')).toHaveText('Records to send1');

  await context.setOffline(false);
  await expect(app.getText('Records to send').locator('..')).toHaveText('Records to send0');
  await expect(app.getText('All changes synced')).toBeVisible();
  expect((await server.listRecords(email)).at(-1)?.data.text).toBe('Written in the basement');
});

test('a second device gets the whole file, and has its photos offline', async ({
  newApp: app,
  secondApp,
  email,
}) => {
  await app.addClient();
  await app.pressCard('Medical history');
  await app.saveForm({ Allergies: 'latex' });
  await app.pressCard('Facial assessment');
  await app.pickPhotos([await createImage('jpeg', { width: 320 })]);
  await app.saveForm();
  await app.pressButton('Back');
  await app.waitForText('All changes synced');

  await secondApp.signIn(email);
  await secondApp.page.context().setOffline(true);
  await secondApp.pressCard('Clients');
  await secondApp.pressCard('Ana Ruiz');
  await secondApp.pressControl('tab', 'Timeline');
  await expect(secondApp.getText('Allergies: latex')).toBeVisible();
  await expect(secondApp.page.locator('img:visible')).toHaveJSProperty('naturalWidth', 320);
});

test('an interrupted first download never says that there are no clients', async ({ app, server, email }) => {
  await seedSampleAccount(server.url, { email, password: TEST_PASSWORD });
  await app.page.route('**/sync*', (route) => route.abort());
  await app.page.goto('/');
  await app.submitCredentials(email);
  await app.waitForText('The download continues where it stopped.');
  await expect(app.getText('No clients yet')).toBeHidden();
  await app.page.unrouteAll();
  await expect(app.getText('9 files')).toBeVisible();
});

test('an allergy that loses a conflict stays in the alert until both are kept', async ({
  sampleApp: app,
  secondApp,
  email,
  context,
}) => {
  await secondApp.signIn(email);
  for (const device of [app, secondApp])
    await device.openClient('Nora Keane').then(() => device.pressCard('Medical history'));
  await context.setOffline(true);
  await app.saveForm({ Allergies: 'nickel' });
  // Makes the second save the newer one, whatever the error in each device's estimate of the server time.
  await secondApp.page.clock.setSystemTime(Date.now() + 60_000);
  const push = secondApp.page.waitForResponse((response) => response.request().method() === 'POST');
  await secondApp.saveForm({ Allergies: 'lanolin' });
  await push;
  await context.setOffline(false);

  await expect(app.getControl('button', /Medical alert/)).toHaveText('Allergies: lanolin, nickel');
  await app.pressButton('Keep both');
  await expect(app.getText('another version exists')).toBeHidden();
  await expect(app.getControl('button', /Medical alert/)).toHaveText('Allergies: lanolin nickel');
});
