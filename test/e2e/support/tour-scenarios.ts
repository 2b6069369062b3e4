import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';
import { type ScreenVisitor, tourAccount, tourConsent, tourFile, tourForms, tourSignUp } from './screen-tour';

const LONG_LAST_NAME = 'Wolfeschlegelsteinhausenbergerdorffvoralternwarengewissenhaf';

type InspectScreen = (page: Page, scenarioName: string, screenName: string) => Promise<void>;

async function waitForStableScreen({ page, getControl, messages }: AppDriver): Promise<void> {
  await expect(getControl('progressbar', messages.common.loading)).toHaveCount(0);
  // Lists measure themselves, images decode and scrolling ends without an event to wait for.
  await page.waitForTimeout(450);
}

async function tourEverything(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  await tourAccount(app, visitScreen);
  await app.openClient('Ana ');
  await tourFile(app, visitScreen);
  await tourForms(app, visitScreen);
  await app.pressCard(`^${app.messages.sections.consentForm}`);
  await tourConsent(app, visitScreen);
  await app.openClient('Lucía Ortega');
  await app.pressButton(app.messages.entries.consultation.add);
  await app.saveForm({ [app.messages.fields.consultation.treatment]: 'LED' });
  await visitScreen('consultation-saved');
}

/** Defines one test per state and layout. Each calls `inspectScreen` on every screen that it reaches. */
export function defineTourScenarios(inspectScreen: InspectScreen): void {
  const createVisitor =
    (app: AppDriver): ScreenVisitor =>
    async (screenName) => {
      await waitForStableScreen(app);
      await inspectScreen(app.page, test.info().title, screenName);
    };
  test.use({ permissions: ['camera'] });
  test.describe.configure({ timeout: 600_000 });

  test('full', ({ sampleApp }) => tourEverything(sampleApp, createVisitor(sampleApp)));

  test('empty', async ({ app, email }) => {
    const visitScreen = createVisitor(app);
    await tourSignUp(app, visitScreen, email);
    await app.addClient();
    await tourFile(app, visitScreen, { hasEntries: false });
    await app.pressButton(app.messages.firstVisit.start).then(() => visitScreen('first-visit'));
    await app.openHome();
    await tourAccount(app, visitScreen);
    for (const [name, path] of [
      ['unknown-route', '/no/such/page'],
      ['missing-record', `/clients/${randomUUID()}`],
    ]) {
      await app.page.goto(path);
      await app.waitForText(app.messages.common.goBack).then(() => visitScreen(name));
    }
  });

  test('offline', async ({ sampleApp: app }) => {
    await app.page.route('**/sync*', (route) => route.abort());
    await app.addClient('Olga', 'Prieto');
    await app.openHome();
    await tourAccount(app, createVisitor(app));
    await app.openClient('Ana Ruiz');
    await tourFile(app, createVisitor(app));
  });

  test('locked', async ({ sampleApp: app, server, email }) => {
    await server.setTrialDaysLeft(email, 0);
    await app.openHome();
    await tourAccount(app, createVisitor(app));
    await app.openClient('Ana Ruiz');
    await tourFile(app, createVisitor(app));
  });

  test.describe(() => {
    test.use({ viewport: { width: 820, height: 1180 } });
    test('tablet', ({ sampleApp }) => tourEverything(sampleApp, createVisitor(sampleApp)));
  });

  test.describe(() => {
    test.use({ viewport: { width: 320, height: 680 }, locale: 'es-ES' });
    test('narrow-spanish-largest-text', async ({ sampleApp: app }) => {
      await app.pressButton('Ajustes');
      await app.pressControl('radio', 'Máximo');
      await app.openClient('Ana Ruiz');
      await app.pressButton('Editar cliente');
      await app.saveForm({ Apellidos: LONG_LAST_NAME });
      await app.openHome();
      await tourEverything(app, createVisitor(app));
    });
  });
}
