import { type EntryType, isKeyedByClientId, SECTION_TYPES } from '~/models/records';
import { TEST_PASSWORD } from '~/test/support/api-client';

import type { AppDriver } from './app-driver';

export type ScreenVisitor = (screenName: string) => Promise<void>;

function createStepRunner(app: AppDriver, visitScreen: ScreenVisitor) {
  /** Waits for `opening`, visits the screen, runs `visitChildren` from there, and goes back. */
  return async function visitAndReturn(
    name: string,
    opening: Promise<unknown>,
    visitChildren?: () => Promise<unknown>,
  ) {
    await opening;
    await visitScreen(name);
    await visitChildren?.();
    await app.pressButton(app.messages.common.back);
  };
}

/** Visits the screens that exist for any account, locked or not. It starts and ends on Home. */
export async function tourAccount(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  const { messages, pressButton, pressCard } = app;
  const visit = createStepRunner(app, visitScreen);
  await visitScreen('home');
  await visit('clients', pressCard(messages.clients.title));
  await visit('agenda', pressCard(messages.sections.appointment), () =>
    pressButton(messages.appointments.pickDay).then(() => visitScreen('agenda-calendar')),
  );
  await visit('settings', pressButton(messages.settings.title), async () => {
    await visit('profile', pressCard('@'));
    await visit('templates', pressCard(messages.templates.title), () =>
      visit('template', pressCard(messages.starterTemplates.peel.title)),
    );
    await visit('subscription', pressCard(messages.subscription.title));
    await visit('sync', pressCard(`^${messages.sync.title}`));
    await visit('recently-deleted', pressCard(messages.deleted.title));
    await visit('delete-account', pressButton(messages.deleteAccount.action));
  });
}

/** Visits the tabs and sections of the open client file. With `hasEntries`, also the newest entry of each. */
export async function tourFile(
  app: AppDriver,
  visitScreen: ScreenVisitor,
  { hasEntries = true } = {},
): Promise<void> {
  const { messages, pressCard, pressControl } = app;
  const visit = createStepRunner(app, visitScreen);
  await visitScreen('file');
  await pressControl('tab', messages.file.tabs.timeline).then(() => visitScreen('timeline'));
  await pressControl('tab', messages.file.tabs.progress).then(() => visitScreen('progress'));
  if (hasEntries) {
    await visit('compare', app.pressButton(messages.progress.compare), () =>
      pressControl('tab', messages.progress.slider).then(() => visitScreen('compare-slider')),
    );
  }
  await pressControl('tab', messages.file.tabs.file);
  for (const section of SECTION_TYPES.filter((type) => type !== 'client')) {
    const visitEntry =
      hasEntries && !isKeyedByClientId(section)
        ? () =>
            visit(
              `${section}-entry`,
              app.page
                .getByRole('button')
                .filter({ hasText: /\d|Today|Hoy/, hasNotText: messages.sync.summary.offline })
                .first()
                .click(),
            )
        : undefined;
    await visit(section, pressCard(`^${messages.sections[section]}`), visitEntry);
  }
  await visit('export', pressCard(messages.pdf.title));
}

/** Visits the forms and dialogs of the sample client's open file. */
export async function tourForms(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  const { messages, pressButton, pressCard } = app;
  const visit = createStepRunner(app, visitScreen);
  async function visitNewEntry(type: EntryType, visitChildren?: () => Promise<unknown>): Promise<void> {
    await pressCard(`^${messages.sections[type]}`);
    await visit(`${type}-form`, pressButton(messages.entries[type].add), visitChildren);
    await pressButton(messages.common.back);
  }

  await visit('client-form', pressButton(messages.clients.edit));
  await visitNewEntry('consultation', () =>
    pressButton(messages.consultations.repeat).then(() => visitScreen('consultation-caution')),
  );
  await visitNewEntry('facialAssessment', async () => {
    await pressCard(messages.facial.startFrom.replace('{{date}}', ''));
    await pressButton(new RegExp(`^${messages.options.zone.right_cheek}`)).then(() =>
      visitScreen('face-map'),
    );
    await pressButton(messages.photos.camera).then(() => visitScreen('camera'));
    await app.capturePhoto();
    await pressButton(/^(Photo|Foto) 1/).then(() => visitScreen('photo-viewer'));
    await pressButton(messages.common.close);
  });
  await visitNewEntry('bodyAssessment');
  await visitNewEntry('progressNote');
  await visitNewEntry('appointment', async () => {
    await pressButton(new RegExp(`^${messages.form.time}:`));
    await app.pressControl('radio', '16').then(() => visitScreen('appointment-time'));
  });
  await pressButton(messages.file.delete).then(() => visitScreen('delete-client'));
  await pressButton(messages.common.cancel);
}

/** Takes a new consent form from its template to both signatures. It starts on the list of consent forms. */
export async function tourConsent(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  const { messages, pressButton } = app;
  const { consent } = messages;
  await pressButton(messages.entries.consentForm.add).then(() => visitScreen('consent-templates'));
  await app.pressCard(messages.starterTemplates.peel.title);
  await app
    .fillFields({ [messages.fields.consentForm.procedure]: 'Peeling' })
    .then(() => visitScreen('consent-form'));
  await app.saveForm({}, consent.saveAndReview).then(() => visitScreen('consent-review'));
  await pressButton(consent.handOver).then(() => visitScreen('consent-reading'));
  await pressButton(consent.agree);
  await app.drawSignature().then(() => visitScreen('consent-pad'));
  await app.saveForm({}, consent.saveSignature).then(() => visitScreen('consent-hand-back'));
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.saveForm({}, consent.continueAsProfessional).then(() => visitScreen('consent-half-signed'));
  await pressButton(consent.signAsProfessional);
  await app.drawSignature();
  await app.saveForm({}, consent.saveSignature);
}

/** Visits Welcome, the password reset and sign-up, and ends on the new account's Home. */
export async function tourSignUp(app: AppDriver, visitScreen: ScreenVisitor, email: string): Promise<void> {
  const { messages, pressButton } = app;
  await app.page.goto('/');
  await app.waitForText(messages.auth.signIn.title).then(() => visitScreen('welcome'));
  await app.fillFields({ [messages.auth.email]: email, [messages.auth.password]: TEST_PASSWORD });
  await createStepRunner(app, visitScreen)('reset-request', pressButton(messages.auth.forgotPassword), () =>
    app.saveForm({}, messages.reset.sendCode).then(() => visitScreen('reset-code')),
  );
  await pressButton(messages.auth.signIn.switch).then(() => visitScreen('sign-up'));
  await app
    .saveForm({ [messages.fields.professional.name]: 'Marta Vidal' }, messages.auth.signUp.submit)
    .then(() => visitScreen('trial'));
  await pressButton(messages.subscription.start).then(() => visitScreen('home-new'));
}
