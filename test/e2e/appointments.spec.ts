import { seedSampleAccount } from '~/dev/sample-data/seed';
import { addCalendarDays, toDateString } from '~/models/dates';
import { suggestStart } from '~/models/scheduling';
import type { AppDriver } from '~/test/e2e/support/app-driver';
import { expect, test } from '~/test/e2e/support/fixtures';
import { TEST_PASSWORD } from '~/test/support/api-client';

async function fillAppointmentForTomorrow(
  app: AppDriver,
  clientName: string,
  minutes: string,
): Promise<void> {
  await app.openHome();
  await app.pressCard('Appointments');
  await app.pressButton('New appointment');
  await app.pressCard(clientName);
  await app.pressButton(/^Day:/);
  await app.pickCalendarDay(1, new Date(suggestStart(new Date())));
  await app.pressButton(/^Time:/);
  await app.pressControl('radio', '10');
  await app.pressControl('radio', minutes);
}

test('acceptance 7: an appointment for tomorrow is listed on Home', async ({ newApp: app }) => {
  await app.addClient();
  await fillAppointmentForTomorrow(app, 'Ana Ruiz', ':00');
  await app.saveForm();
  await app.pressButton('Back');
  await expect(app.getControl('heading', 'Tomorrow').locator('..')).toContainText(/10:00.*Ana Ruiz/);
});

test('acceptance 8: an overlap warns, and saving still works', async ({ sampleApp: app }) => {
  await fillAppointmentForTomorrow(app, 'Elena Marín', ':15');
  await expect(app.page.getByRole('alert')).toContainText('Overlaps with Nora Keane, 10:00–11:00');
  await app.saveForm();
  await app.pressButton('Back');
  await expect(app.getControl('button', /10:15.*Elena Marín/)).toBeVisible();
});

test('adding a client while booking continues to her appointment', async ({ sampleApp: app }) => {
  await app.pressCard('Appointments');
  await app.pressButton('Next week');
  await app.pressButton('New appointment');
  await app.pressButton('Add client');
  await app.fillFields({ 'First name': 'Rosa', 'Last name': 'Vega' });
  await app.pressButton('Save');
  await expect(app.getControl('button', /^Day:/)).toBeVisible();
  await app.saveForm();
  await expect(app.getControl('heading', 'Agenda')).toBeVisible();
  await expect(app.getControl('button', /60 min.*Rosa Vega/)).toBeVisible();
});

test('a done appointment leads to its consultation and a follow-up', async ({
  sampleApp: app,
  server,
  email,
}) => {
  await app.pressCard('Lucía Ortega');
  await app.pressButton('Mark as done');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Record consultation' }).click();
  await app.saveForm({ 'Treatment performed': 'Radiofrequency' });
  await app.pressButton('4 weeks');
  await app.saveForm();

  const expectedDay = addCalendarDays(toDateString(new Date()), 28);
  const findFollowUp = async () =>
    (await server.listRecords(email)).find(
      ({ data }) => data.startAt && toDateString(new Date(data.startAt)) === expectedDay,
    );
  await expect.poll(findFollowUp).toMatchObject({ data: { type: 'follow_up' } });
});

test('a consultation recorded from the file offers to mark its appointment done', async ({
  sampleApp: app,
}) => {
  await app.openClient('Lucía Ortega');
  await app.pressButton('New consultation');
  await app.saveForm({ 'Treatment performed': 'Radiofrequency' });
  await app.pressButton('Mark as done');
  await expect(app.getControl('button', 'Mark as done')).toBeHidden();
  await app.openHome();
  await expect(app.getControl('button', /Lucía Ortega.*Done/)).toBeVisible();
});

test('the month calendar marks the days with appointments', async ({ sampleApp: app }) => {
  await app.pressCard('Appointments');
  const selectedDay = app.page.getByRole('radio', { checked: true });
  await app.pressButton('Go to a day');
  await app.getControl('button', 'Next month').waitFor();
  await expect(selectedDay).toHaveAccessibleName(/: [1-9] appointments$/);
});

test('past midnight, Home moves on and keeps unsettled appointments in sight', async ({
  app,
  server,
  email,
}) => {
  await seedSampleAccount(server.url, { email, password: TEST_PASSWORD });
  await app.page.clock.install({ time: new Date().setHours(23, 58, 0) });
  await app.signIn(email);
  await app.page.clock.fastForward('03:00');
  await expect(app.getControl('heading', 'Today').locator('..')).toContainText('Nora Keane');
  await expect(app.getControl('heading', 'From earlier days').locator('..')).toContainText(
    /Lucía Ortega.*Needs status/,
  );
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the day tapped in the calendar is the day that is shown', async ({ newApp: app }) => {
      await app.page.goto('/appointments');
      await app.pressButton('Go to a day');
      do await app.pressButton('Next month');
      while (!(await app.getText(/^January \d{4}$/).isVisible()));
      await app.pressControl('radio', / 1 January$/);
      await expect(app.getControl('heading', /day,? 1 January$/)).toBeVisible();
    });
  });
}

test('moving a cancelled appointment to a later day schedules it again', async ({ sampleApp: app }) => {
  await app.pressCard('Lucía Ortega');
  await app.pressButton('Cancelled');
  await app.waitForText('Mark as scheduled again');
  await app.pressButton('Edit');
  await app.pressButton(/^Day:/);
  await app.pickCalendarDay(5);
  await app.saveForm();
  await expect(app.getText(/^Scheduled$/)).toBeVisible();
});
