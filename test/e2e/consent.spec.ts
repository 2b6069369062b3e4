import type { AppDriver } from '~/test/e2e/support/app-driver';
import { expect, test } from '~/test/e2e/support/fixtures';

async function prepareConsent(app: AppDriver, clientName = 'Nora Keane'): Promise<void> {
  await app.openClient(clientName);
  await app.pressCard('Consent forms');
  await app.pressCard('Consent to a facial');
  await app.fillFields({ 'Procedure and area': 'Hydrating facial' });
  await app.pressButton('Save and review');
}

async function openClientPad(app: AppDriver): Promise<void> {
  await app.pressButton('Hand to client to sign');
  await app.pressButton('I have read it. Sign');
}

async function saveSignature(app: AppDriver): Promise<void> {
  await app.drawSignature();
  await app.saveForm({}, 'Save signature');
}

test('acceptance 5: the client signs first, and the completed form is read-only', async ({
  sampleApp: app,
}) => {
  await prepareConsent(app);
  await expect(app.getText('You can sign after the client.')).toBeVisible();
  await expect(app.getControl('button', 'Sign as professional')).toBeHidden();

  await openClientPad(app);
  await saveSignature(app);
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Unlock to continue');
  await app.pressButton('Sign as professional');
  await saveSignature(app);

  await expect(app.getText(/^Completed$/)).toBeVisible();
  await expect(app.getControl('button', /^(Edit|Delete form)$/)).toHaveCount(0);
});

test('acceptance 6: an empty signature pad cannot be saved', async ({ sampleApp: app }) => {
  await prepareConsent(app);
  await openClientPad(app);
  await app.pressButton('Save signature');
  await expect(app.page.getByRole('alert')).toHaveText('Draw a full signature before saving.');
});

test('a single dot is not a signature', async ({ sampleApp: app }) => {
  await prepareConsent(app);
  await openClientPad(app);
  await app.pressControl('img', 'Signature pad');
  await app.pressButton('Save signature');
  await expect(app.page.getByRole('alert')).toHaveText('Draw a full signature before saving.');
});

const ESCAPE_ATTEMPTS: Record<string, (app: AppDriver) => Promise<unknown>> = {
  'going back': (app) => app.page.goBack(),
  'a restart': (app) => app.page.goto('/'),
  'a link to the client list': (app) => app.page.goto('/clients'),
  'a failed unlock': (app) => app.pressButton('Leave without signing'),
  'an unknown link': (app) => app.page.goto('/no/such/page'),
};

for (const [name, attemptEscape] of Object.entries(ESCAPE_ATTEMPTS)) {
  test(`${name} does not end a handover`, async ({ sampleApp: app }) => {
    await prepareConsent(app);
    await app.pressButton('Hand to client to sign');
    await app.waitForText('Please read to the end');
    await attemptEscape(app);
    await expect(app.getText('Please read to the end')).toBeVisible();
    await expect(app.page.getByText('Ana Ruiz')).toHaveCount(0);
  });
}

test('a named guardian signs for a client under 18', async ({ sampleApp: app }) => {
  await prepareConsent(app, 'Mateo de la Cruz');
  await expect(app.page.getByRole('alert')).toHaveText('Fill in this field.');
  await app.saveForm({ 'Guardian’s name': 'Rosa de la Cruz' }, 'Save and review');
  await openClientPad(app);
  await expect(app.getControl('heading', 'Rosa de la Cruz')).toBeVisible();
});

test('a new form from a completed one takes another procedure', async ({ sampleApp: app }) => {
  await app.openClient('Ana Ruiz');
  await app.pressCard('Consent forms');
  await app.pressCard('Completed');
  await app.pressButton('New form from this one');
  await app.saveForm({ 'Procedure and area': 'Lactic peel, neck' }, 'Save and review');
  await expect(app.getText('to carry out the following: Lactic peel, neck.')).toBeVisible();
});

test('a template made in Settings fills in the names', async ({ sampleApp: app }) => {
  await app.pressButton('Settings');
  await app.pressCard('Consent templates');
  await app.pressButton('New template');
  await app.saveForm({ Title: 'Lash lift', Text: '{Client} agrees with {professional}.' });
  await app.openClient('Nora Keane');
  await app.pressCard('Consent forms');
  await app.pressCard('Lash lift');
  await expect(app.getControl('textbox', 'Text')).toHaveValue('Nora Keane agrees with Marta Vidal.');
});

test('Back returns to the templates, where the draft can be resumed', async ({ sampleApp: app }) => {
  await app.openClient('Nora Keane');
  await app.pressCard('Consent forms');
  await app.pressCard('Consent to a facial');
  await app.fillFields({ 'Procedure and area': 'Half typed' });
  await app.pressButton('Back');
  await app.pressCard('Resume draft');
  await expect(app.getControl('textbox', 'Procedure and area')).toHaveValue('Half typed');
});
