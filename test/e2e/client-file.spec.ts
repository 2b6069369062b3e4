import { addCalendarDays, toDateString } from '~/models/dates';
import { expect, test } from '~/test/e2e/support/fixtures';

test('acceptance 4: the progress view shows the waist change and the BMI', async ({ newApp: app }) => {
  await app.addClient();
  await app.pressCard('Body assessment');
  await app.saveForm({ Weight: '70', Height: '165', Waist: '80' });
  await app.pressCard('Waist 80 cm');
  await app.pressButton('New body assessment');
  await app.saveForm({ Waist: '76' });
  await app.pressButton('Back');
  await app.pressControl('tab', 'Progress');
  await expect(app.getText(/^−4 cm$/)).toBeVisible();
  await expect(app.getText('BMI').locator('..')).toHaveText('BMI25.7');
});

test('the last height is one tap away, and gives the new entry its BMI', async ({ newApp: app }) => {
  await app.addClient();
  await app.pressCard('Body assessment');
  await app.saveForm({ Height: '160', Waist: '80' });
  await app.pressCard('Waist 80 cm');
  await app.pressButton('New body assessment');
  await app.fillFields({ Weight: '80' });
  await app.pressButton('Same height: 160 cm');
  await expect(app.getText(/^BMI$/).locator('..')).toHaveText('BMI31.3');
});

test('a first visit fills in the file, and a restart without the server finds it all', async ({
  newApp: app,
}) => {
  await app.page.route('**/sync*', (route) => route.abort());
  await app.addClient();
  await app.pressButton('Start first visit');
  await app.fillFields({ Allergies: 'latex' });
  await app.pressControl('checkbox', 'Medications: None known');
  await app.pressControl('radio', 'Pregnant');
  await app.pressButton('Save and continue');
  await app.waitForText('Sun exposure');
  await app.pressButton('Skip');
  await app.pressControl('radio', 'Combination');
  await app.pressControl('radio', /^III/);
  await app.pressButton(/^Left cheek/);
  await app.getControl('group', 'Left cheek').getByRole('checkbox', { name: 'Spots' }).click();
  await app.pressButton('Save and continue');
  await app.pressButton('Add evening step');
  await app.saveForm({ Product: 'Retinol 0,3%' }, 'Save and finish');

  await app.openClient('Ana Ruiz');
  await expect(app.getControl('button', /Medical alert/)).toHaveText('Allergies: latexPregnancy: Pregnant');
  await expect(app.page.getByRole('alert')).toContainText('Home routine: Retinol 0,3%');
  await expect(app.getControl('button', /Aesthetic and habits/)).toContainText('Not recorded');
  await app.pressCard('Combination');
  await app.pressCard('Spots');
  await expect(app.getControl('img', 'Left cheek: Spots')).toBeVisible();
});

test('a decimal comma is accepted, and an invalid number keeps what was typed', async ({ newApp: app }) => {
  await app.addClient();
  await app.pressCard('Body assessment');
  await app.fillFields({ Weight: ' 70,5 ', Height: '1,65', Waist: '8o' });
  await app.pressButton('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter 80 or more.',
    'Enter a number, without letters or units.',
  ]);
  await expect(app.getControl('textbox', 'Waist')).toHaveValue('8o');
  await app.saveForm({ Height: '', Waist: '' });
  await expect(app.getText('Weight 70.5 kg')).toBeVisible();
});

test('routine steps are reordered, removed and edited in place', async ({ sampleApp: app }) => {
  const morning = app.getControl('group', 'Morning');
  await app.openClient('Ana Ruiz');
  await app.pressCard('Skincare routine');
  await morning.getByLabel('Move step 3 up').click();
  await morning.getByLabel('Remove step 1').click();
  await morning.getByLabel('Frequency').last().click();
  await app.pressControl('option', 'Weekly');
  await app.saveForm();
  await app.pressCard('2 morning');
  await expect(morning.getByRole('textbox').first()).toHaveValue('Mineral SPF 50');
  await expect(morning.getByLabel('Frequency')).toHaveText(['Daily', 'Weekly']);
});

test('an entry can be corrected and back-dated', async ({ sampleApp: app, server, email }) => {
  await app.openClient('Nora Keane');
  await app.pressCard('Progress notes');
  await app.saveForm({ Note: 'Frist note' });
  await app.pressControl('tab', 'Timeline');
  await app.pressCard('Frist note');
  await app.pressButton('Edit');
  await app.pressButton(/^Date:/);
  await app.pickCalendarDay(-400);
  await app.saveForm({ Note: 'First note' });

  const expectedData = { text: 'First note', date: addCalendarDays(toDateString(new Date()), -400) };
  await expect.poll(async () => (await server.listRecords(email)).at(-1)?.data).toMatchObject(expectedData);
});

test('deleting an entry names it and returns to the timeline', async ({ sampleApp: app }) => {
  await app.openClient('Elena Marín');
  await app.pressControl('tab', 'Timeline');
  await app.pressCard('Microneedling');
  await app.pressButton('Delete consultation');
  await expect(app.page.getByRole('alertdialog')).toContainText('“Microneedling”');
  await app.pressButton('Delete');
  await expect(app.getText('Nothing dated yet')).toBeVisible();
});

test('an untouched history in the first visit is skipped, not marked as reviewed', async ({
  newApp: app,
}) => {
  await app.addClient();
  await app.pressButton('Start first visit');
  await app.pressButton('Save and continue');
  await app.waitForText('Step 2 of 4');
  await app.pressButton('Back');
  await app.waitForText('Step 1 of 4');
  await app.pressButton('Back');
  await expect(app.getControl('button', /^Medical history/)).toContainText('Not recorded');
});

test('"Still correct" is not offered while the history has unsaved changes', async ({ sampleApp: app }) => {
  await app.openClient('Iris Tanaka');
  await app.pressCard('^Medical history');
  await app.waitForText('Still correct');
  await app.fillFields({ Medications: 'Roacutan' });
  await expect(app.getControl('button', 'Still correct')).toBeHidden();
});
