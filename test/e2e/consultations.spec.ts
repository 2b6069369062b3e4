import { expect, test } from '~/test/e2e/support/fixtures';
import { createImage } from '~/test/support/images';

test('a repeat visit takes three taps and no typing', async ({ sampleApp: app }) => {
  await app.openClient('Ana Ruiz');
  await app.pressButton('New consultation');
  await app.pressButton('Repeat last session');
  await app.pressButton('Save');
  await expect(app.getText('Peel course, session 3 of 6')).toBeVisible();
  await expect(app.getText('Mandelic acid 30%, ceramide mask')).toBeVisible();
});

test('a six-session course with photos is followed on the timeline', async ({ newApp: app }) => {
  async function addAssessment(color: string) {
    await app.pickPhotos([await createImage('jpeg', { color })]);
    await app.saveForm();
  }
  await app.addClient();
  await app.pressCard('Facial assessment');
  await addAssessment('#a06050');
  await app.pressCard('Progress notes');
  await app.saveForm({ Note: 'Unrelated to the course' });
  await app.pressButton('New consultation');
  await app.pressControl('radio', 'New course');
  await app.saveForm({ 'Treatment performed': 'Glycolic peel', 'Course name': 'Peel course' });
  for (let session = 2; session <= 6; session++) {
    await app.pressButton('Open client file');
    await app.pressButton('New consultation');
    await app.pressButton('Repeat last session');
    await app.saveForm();
  }
  await app.pressButton('Open client file');
  await app.pressCard('Facial assessment');
  await app.pressButton('New facial assessment');
  await addAssessment('#e0b090');
  await app.pressButton('Back');

  await app.pressControl('tab', 'Timeline');
  await app.pressControl('radio', 'Peel course');
  await expect(app.getText(/session \d of 6/)).toHaveText(
    [6, 5, 4, 3, 2, 1].map((number) => `Peel course, session ${number} of 6`),
  );
  await expect(app.getText('Unrelated to the course')).toBeHidden();
  await app.pressControl('tab', 'Progress');
  await expect(app.getControl('img', /^(Before|After)$/)).toHaveCount(2);
});

test('a treatment chip raises the caution from the home routine', async ({ sampleApp: app }) => {
  await app.openClient('Ana Ruiz');
  await app.pressButton('New consultation');
  await app.pressButton('Brow wax');
  await expect(app.page.getByRole('alert')).toContainText('Home routine: Retinol 0.3%');
});

test('a history older than six months asks for a review, which one tap settles', async ({
  sampleApp: app,
}) => {
  await app.openClient('Carmen Álvarez');
  await app.pressButton('New consultation');
  await app.pressButton('Still correct');
  await expect(app.getText('Time to review the medical history')).toBeHidden();
  await app.pressButton('Back');
  await expect(app.getText('Reviewed today')).toBeVisible();
});
