import { expect, test } from '~/test/e2e/support/fixtures';
import { tourSignUp } from '~/test/e2e/support/screen-tour';

test('acceptance 1: a new account has an empty Home', async ({ app, email }) => {
  await tourSignUp(app, async () => undefined, email);
  await expect(app.getText('No clients yet')).toBeVisible();
  await expect(app.getControl('button', 'Add client')).toBeVisible();
});

test('acceptance 2: a client needs a last name', async ({ newApp: app }) => {
  await app.pressButton('Add client');
  await app.fillFields({ 'First name': 'Ana', Notes: 'At the end of the form' });
  await app.pressButton('Save');
  await expect(app.getText('Last name').locator('..').getByRole('alert')).toHaveText('Fill in this field.');
  await expect(app.getText('Fill in this field.')).toBeInViewport();
  await expect(app.getControl('textbox', 'First name')).toHaveValue('Ana');
});

test('acceptance 3: a new client is listed and found', async ({ newApp: app }) => {
  await app.addClient('Ana', 'Ruiz', { Phone: '612 345 678' });
  await app.pressButton('Back');
  await app.addClient('Nora', 'Keane');
  await app.pressButton('Back');
  await app.pressCard('Clients');
  await app.waitForText('Nora Keane');
  await app.page.getByRole('searchbox').fill('ruiz');
  await expect(app.getText('Nora Keane')).toBeHidden();
  await expect(app.getText('Ana Ruiz')).toBeVisible();
});

test('a double tap on Save creates one client', async ({ newApp: app }) => {
  await app.pressButton('Add client');
  await app.fillFields({ 'First name': 'Ana', 'Last name': 'Ruiz' });
  await app.getControl('button', 'Save').dblclick();
  await app.waitForText('Saved');
  await app.openHome();
  await expect(app.getText(/^1 file$/)).toBeVisible();
});

test('a birth date in 1958 takes six digits', async ({ newApp: app }) => {
  await app.pressButton('Add client');
  await app.pressControl('textbox', 'Birth date: Day');
  await app.page.keyboard.type('140358');
  await expect(app.getText('14 Mar 1958')).toBeVisible();
});

test('a phone that is already on file warns without blocking', async ({ sampleApp: app }) => {
  await app.pressButton('Add client');
  await app.fillFields({ 'First name': 'Eva', 'Last name': 'Ruiz', Phone: '+34 612-345-678' });
  await expect(app.page.getByRole('alert')).toContainText('Ana Ruiz');
  await app.saveForm();
  await expect(app.getControl('heading', 'Eva Ruiz')).toBeVisible();
});

test('a deleted client disappears from Home and can be restored', async ({ sampleApp: app }) => {
  await app.openClient('Ana Ruiz');
  await app.pressButton('Delete client');
  await app.pressButton('Delete');
  await app.pressButton('Clear search');
  await app.waitForText('8 files');
  await expect(app.getControl('button', /Ana Ruiz/)).toBeHidden();

  await app.pressButton('Settings');
  await app.pressCard('Recently deleted');
  await app.pressButton('Restore: Ana Ruiz');
  await app.waitForText('No deleted clients');
  await app.openClient('Ana Ruiz');
  await expect(app.getText('aspirin, latex')).toBeVisible();
});

test('a second tab says that the app is open elsewhere', async ({ newApp: app }) => {
  const secondTab = await app.page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();
});

test('typing a search after scrolling keeps the focus', async ({ sampleApp: app }) => {
  await app.getControl('button', /Sofía Muñoz/).scrollIntoViewIfNeeded();
  await app.page.getByRole('searchbox').pressSequentially('ruiz', { delay: 150 });
  await expect(app.page.getByRole('searchbox')).toHaveValue('ruiz');
});
