import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp, renderClientFile } from '~/test/support/render-app';

afterEach(() => jest.restoreAllMocks());

test('a failed write says so and keeps the form', async () => {
  const { account } = await renderClientFile();
  await pressButton(/Progress notes/);
  await fillField('Note', 'Do not lose this');
  await account.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON records BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await pressButton('Save');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Do not lose this');
});

test('an autocorrection that arrives during the save is saved too', async () => {
  const { account } = await renderClientFile();
  await pressButton(/Progress notes/);
  await fillField('Note', 'rednes');
  const unsubscribe = account.changes.subscribe(() => {
    unsubscribe();
    fireEvent.changeText(screen.getByLabelText('Note'), 'redness');
  });
  await pressButton('Save');
  await pressControl('tab', 'Timeline');
  expect(await screen.findByText('redness')).toBeOnTheScreen();
  expect(await account.database.query('SELECT key FROM drafts')).toEqual([]);
});

test('a crash shows a screen that leads back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { account } = await renderClientFile();
  await account.database.execute("UPDATE records SET data = json_set(data, '$.birthDate', 1958)");
  await pressButton('Edit client');
  await pressButton('Back to Home');
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a build without an https server address says so and does not start', async () => {
  await renderApp({ apiUrl: null });
  expect(await screen.findByText('This copy of Lozana has no secure server')).toBeOnTheScreen();
});

test('a save that ends after she has gone back does not close the next screen', async () => {
  let finishEncoding;
  const imageEncoder = { encodeJpeg: () => new Promise((resolve) => (finishEncoding = resolve)) };
  const { photoSources } = await renderClientFile({ imageEncoder });
  photoSources.pickFromLibrary.mockResolvedValue(['file:///picked.heic']);
  await pressButton(/Facial assessment/);
  await pressButton('Library');
  await pressButton('Save');
  await pressButton('Back');
  await act(async () => finishEncoding(new Uint8Array([1])));
  await screen.findByText('Saved');
  expect(screen.getByRole('heading', { name: 'Client file' })).toBeOnTheScreen();
});
