import { act, screen } from '@testing-library/react-native';

import type { Account } from '~/services/account/account';
import { fillField, pressButton, renderClientFile } from '~/test/support/render-app';

const SEARCH_LABEL = 'Search by name or phone';

/** Runs `task` while a transaction makes every read wait, as a page of a download does. */
async function runWithBusyDatabase({ database }: Account, task: () => Promise<void>): Promise<void> {
  let endTransaction;
  const transactionEnd = new Promise((resolve) => (endTransaction = resolve));
  void database.runTransaction(() => transactionEnd);
  try {
    await task();
  } finally {
    await act(async () => {
      endTransaction();
      await database.execute('SELECT 1');
    });
  }
}

test('a new search on Home never shows the results of the previous one', async () => {
  const { account } = await renderClientFile();
  await pressButton('Back');
  await fillField(SEARCH_LABEL, 'ruiz');
  await screen.findByText('Ana Ruiz');
  await pressButton('Clear search');
  await runWithBusyDatabase(account, async () => {
    await fillField(SEARCH_LABEL, 'b');
    expect(screen.queryByText('Ana Ruiz')).toBeNull();
  });
});

test('a file opens without waiting for a busy database', async () => {
  const { account } = await renderClientFile();
  await pressButton('Back');
  await pressButton(/Clients/);
  await screen.findByText('Ana Ruiz');
  await runWithBusyDatabase(account, async () => {
    await pressButton(/Ana Ruiz/);
    expect(await screen.findByRole('heading', { name: 'Client file' })).toBeOnTheScreen();
  });
});
