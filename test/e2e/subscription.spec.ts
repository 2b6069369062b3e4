import { BILLING_STATE_KEY, type StoreState } from '~/dev/stand-ins/billing';
import type { AppDriver } from '~/test/e2e/support/app-driver';
import { expect, test } from '~/test/e2e/support/fixtures';

async function openSubscription(app: AppDriver, storeState: StoreState): Promise<void> {
  await app.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [BILLING_STATE_KEY, JSON.stringify(storeState)],
  );
  await app.pressButton('See subscription');
}

test.beforeEach(async ({ sampleApp, server, email }) => {
  await server.setTrialDaysLeft(email, 0);
  await sampleApp.openHome();
  await sampleApp.waitForText('Editing is locked');
});

test('acceptance 11: an ended trial locks editing, while viewing and export work', async ({ app }) => {
  await app.openClient('Ana Ruiz');
  await expect(app.getControl('button', 'Edit client (locked)')).toBeVisible();
  await app.pressButton('New consultation (locked)');
  await expect(app.page.getByRole('alertdialog')).toContainText('Editing is locked');
  await app.pressButton('Not now');

  await app.pressCard('^Medical history');
  await expect(app.getText('Appendectomy')).toBeVisible();
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await app.pressButton('Back');
  await app.pressCard('Export PDF');
  expect((await app.downloadPdf('Generate')).text).toContain('Appendectomy');
});

test('subscribing unlocks editing', async ({ app }) => {
  await openSubscription(app, {});
  await app.pressButton('Subscribe');
  await app.pressButton('Back');
  await expect(app.getControl('button', 'Add client')).toBeVisible();
});

const STORE_CASES: [StoreState, string, string][] = [
  [{ purchaseOutcome: 'cancelled' }, 'Subscribe', 'The purchase was cancelled.'],
  [{ purchaseOutcome: 'failed' }, 'Subscribe', 'The store could not complete this.'],
  [{}, 'Restore purchase', 'The store found no active subscription.'],
  [{ isRestorable: true }, 'Restore purchase', 'You are subscribed'],
];

for (const [storeState, buttonName, expectedText] of STORE_CASES) {
  test(`${buttonName} with store state ${JSON.stringify(storeState)} reports its outcome`, async ({
    app,
  }) => {
    await openSubscription(app, storeState);
    await app.pressButton(buttonName);
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test('Home mentions the last three days of the trial', async ({ app, server, email }) => {
  await server.setTrialDaysLeft(email, 3);
  await app.openHome();
  await expect(app.getText('3 days left in your trial')).toBeVisible();
});
