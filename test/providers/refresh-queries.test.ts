import { setTimeout as sleep } from 'node:timers/promises';

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from '~/providers/refresh-queries';

/** An observed query whose reads see the version at their start, and end when the test says so. */
function observeSlowQuery() {
  const queryClient = new QueryClient();
  const pendingReads: (() => void)[] = [];
  let storedVersion = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: ['records'],
    staleTime: Infinity,
    queryFn() {
      const version = storedVersion;
      return new Promise((resolve) => pendingReads.push(() => resolve(version)));
    },
  });
  observer.subscribe(() => undefined);
  return {
    pendingReads,
    getShownVersion: () => observer.getCurrentResult().data,
    async storeNextVersion() {
      storedVersion++;
      void refreshQueries(queryClient, ['records']);
      await sleep();
    },
    async finishRead() {
      pendingReads.shift()();
      await sleep();
    },
  };
}

test('a read is shown even though a change arrives before it ends', async () => {
  const query = observeSlowQuery();
  await query.storeNextVersion();
  await query.finishRead();
  expect(query.getShownVersion()).toBe(0);
});

test('changes during a read cause exactly one more read, which shows the last of them', async () => {
  const query = observeSlowQuery();
  await query.storeNextVersion();
  await query.storeNextVersion();
  await query.finishRead();
  await query.finishRead();
  expect(query.getShownVersion()).toBe(2);
  expect(query.pendingReads).toEqual([]);
});
