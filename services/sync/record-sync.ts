import type { PullResponse } from '~/models/sync/wire';
import { waitForAll } from '~/services/promises';

import { pushDirtyRecords } from './push';
import { commitRemoteRecords } from './remote-records';
import type { SyncContext } from './sync-context';
import { adoptEpoch, readSyncState, updateSyncState } from './sync-state';

type ProgressListener = (fraction: number) => void;

/** Commits a page together with its cursor. Returns false, storing nothing, if the epoch has changed. */
async function commitPage(
  context: SyncContext,
  page: PullResponse,
  onProgress: ProgressListener,
): Promise<boolean> {
  let hasEpochChanged = false;
  await commitRemoteRecords(context, async (transaction) => {
    hasEpochChanged = await adoptEpoch(transaction, page.epoch);
    if (hasEpochChanged) return [];
    await updateSyncState(transaction, {
      cursor: page.version,
      ...(!page.hasMore && { lastPulledAt: page.serverTime }),
    });
    return page.records;
  });
  if (page.hasMore) onProgress(page.version / page.latestVersion);
  return !hasEpochChanged;
}

/** Pulls up to the server's latest version. Returns false if it stopped because the epoch has changed. */
async function pullRecords(context: SyncContext, onProgress: ProgressListener): Promise<boolean> {
  const { api, database, clock, writerId } = context;
  const fetchPage = (since: number) => clock.calibrateWith(api.pullRecords({ since, writerId }));
  let page = await fetchPage((await readSyncState(database)).cursor);
  while (page.hasMore) {
    // The next page downloads while this one is stored.
    const [nextPage, isCommitted] = await waitForAll([
      fetchPage(page.version),
      commitPage(context, page, onProgress),
    ]);
    if (!isCommitted) return false;
    page = nextPage;
  }
  return commitPage(context, page, onProgress);
}

/** Pushes, then pulls. A new epoch makes every record dirty, so both are then repeated. */
export async function syncRecords(context: SyncContext, onPullProgress: ProgressListener): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const isUpToDate = await pushDirtyRecords(context);
    isComplete = isUpToDate || (await pullRecords(context, onPullProgress));
  }
}
