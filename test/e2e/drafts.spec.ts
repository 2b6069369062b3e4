import { expect, test } from '~/test/e2e/support/fixtures';
import { createImage } from '~/test/support/images';

test.beforeEach(({ newApp }) => newApp.addClient());

test('a draft with a photo survives a reload', async ({ app }) => {
  await app.pressCard('Facial assessment');
  await app.pickPhotos([await createImage('jpeg')]);
  await app.fillFields({ Notes: 'Half a sentence about' });
  // Reopening the form reads the draft, which shows that the write has been committed.
  await app.pressButton('Back');
  await app.pressCard('Resume draft');
  await expect(app.getControl('textbox', 'Notes')).toHaveValue('Half a sentence about');
  await app.page.reload();
  await expect(app.getText('This is your unsaved draft')).toBeVisible();
  await expect(app.getControl('textbox', 'Notes')).toHaveValue('Half a sentence about');
  await expect(app.getControl('button', 'Photo 1 of 1').locator('img')).toBeVisible();
});

test('a draft left with Back is resumed from the file, invalid input included', async ({ app }) => {
  await app.pressCard('Body assessment');
  await app.pressButton('Left thigh');
  await app.fillFields({ Weight: '70 kg', 'Left thigh': '55' });
  await app.pressButton('Back');
  await app.pressCard('Resume draft');
  await expect(app.getControl('textbox', 'Weight')).toHaveValue('70 kg');
  await expect(app.getControl('textbox', 'Left thigh')).toHaveValue('55');
});

test('a draft survives signing out', async ({ app, email }) => {
  await app.pressCard('Medical history');
  await app.fillFields({ Allergies: 'penicillin' });
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await app.submitCredentials(email);
  await app.pressCard('Clients');
  await app.pressCard('Ana Ruiz');
  await app.pressCard('Resume draft');
  await expect(app.getControl('textbox', 'Allergies')).toHaveValue('penicillin');
});

test('discarding a draft clears the form and deletes its photo', async ({ app }) => {
  await app.pressCard('Facial assessment');
  await app.pickPhotos([await createImage('jpeg')]);
  await app.fillFields({ Notes: 'Wrong client' });
  await app.pressButton('Discard');
  await app.pressButton('Discard draft');
  await expect(app.getControl('textbox', 'Notes')).toHaveValue('');
  await expect.poll(app.listMediaFiles).toEqual([]);
});

test('a saved form leaves no draft', async ({ app }) => {
  await app.pressCard('Skincare routine');
  await app.pressButton('Add morning step');
  await app.saveForm({ Product: 'Sunscreen' });
  await app.page.reload();
  await app.waitForText('1 morning');
  await expect(app.getText('Resume draft')).toBeHidden();
});
