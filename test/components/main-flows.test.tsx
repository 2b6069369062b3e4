import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp, renderClientFile } from '~/test/support/render-app';

test('a first visit passes through its four forms and raises the medical alert', async () => {
  await renderClientFile();
  await pressButton('Start first visit');
  await fillField('Allergies', 'latex');
  await pressButton('Save and continue');
  await fillField('Water per day', '1,5');
  await pressButton('Save and continue');
  await pressButton(/^Forehead/);
  await pressButton('Skip');
  await pressButton('Add morning step');
  await fillField('Product', 'Sunscreen');
  await pressButton('Save and finish');
  expect(await screen.findByText('Allergies: latex')).toBeOnTheScreen();
  expect(await screen.findByText('1.5 L water')).toBeOnTheScreen();
});

test('a consultation offers a follow-up, which appears on the timeline', async () => {
  await renderClientFile();
  await pressButton('New consultation');
  await fillField('Treatment performed', 'Hydrating facial');
  await pressButton('Save');
  await pressButton('2 weeks');
  await pressButton(/^Day:/);
  await pressControl('radio', /22 January/);
  await pressButton('Save');
  await pressButton('Open client file');
  await pressControl('tab', 'Timeline');
  expect(await screen.findByText('22 Jan')).toBeOnTheScreen();
});

test('a body assessment shows its BMI in Progress', async () => {
  await renderClientFile();
  await pressButton(/Body assessment/);
  await fillField('Weight', '80');
  await fillField('Height', '160');
  await pressButton('Save');
  await pressControl('tab', 'Progress');
  expect(await screen.findByText('31.3')).toBeOnTheScreen();
});

test('a consent form is handed over, signed twice and completed', async () => {
  await renderClientFile();
  await pressButton(/Consent forms/);
  await pressButton('Consent to a facial');
  await fillField('Procedure and area', 'Facial');
  for (const name of [
    'Save and review',
    'Hand to client to sign',
    'I have read it. Sign',
    'Save signature',
    'Unlock to continue',
    'Sign as professional',
    'Save signature',
  ])
    await pressButton(name);
  expect(await screen.findByText('This form is read-only.')).toBeOnTheScreen();
});

test('an export opens the share sheet with a named file', async () => {
  const { documents } = await renderClientFile();
  await pressButton(/Export PDF/);
  await pressButton('Generate');
  await waitFor(() =>
    expect(documents.sharePdf).toHaveBeenCalledWith('file:///printed.pdf', 'Ruiz-Ana-2027-01-07.pdf'),
  );
});

test("a denied camera leads to the phone's settings", async () => {
  const { photoSources } = await renderClientFile();
  await pressButton(/Facial assessment/);
  await pressButton('Camera');
  await pressButton('Open settings');
  expect(photoSources.openSystemSettings).toHaveBeenCalled();
});

test('a photo picked while the app was ended returns to the form that asked for it', async () => {
  const { photoSources } = await renderClientFile();
  await pressButton(/Facial assessment/);
  await pressButton('Library');
  await pressButton('Back');
  photoSources.takeInterruptedPicks.mockResolvedValueOnce(['file:///picked.heic']);
  await pressButton(/^Facial assessment/);
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('the library opens while the check for an interrupted pick is pending', async () => {
  const { photoSources } = await renderClientFile();
  photoSources.takeInterruptedPicks.mockReturnValue(new Promise(() => undefined));
  await pressButton(/Facial assessment/);
  await pressButton('Library');
  await pressButton('Back');
  await pressButton(/^Facial assessment/);
  await waitFor(() => expect(photoSources.takeInterruptedPicks).toHaveBeenCalled());
  await pressButton('Library');
  expect(photoSources.pickFromLibrary).toHaveBeenCalledTimes(2);
});

test('typed text is stored as a draft while the form is still open', async () => {
  const { account } = await renderClientFile();
  await pressButton(/Progress notes/);
  await fillField('Note', 'Half a');
  await waitFor(async () =>
    expect(await account.database.query("SELECT changes ->> 'text' AS text FROM drafts")).toEqual([
      { text: 'Half a' },
    ]),
  );
});

test('a build without a store adapter says that purchases are unavailable', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Subscription/);
  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
