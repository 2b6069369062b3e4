import type { PullResponse } from '~/models/sync/wire';

import { pushDirtyRecords } from './push';
import { commitRemoteRecords } from './remote-records';
import type { SyncContext } from './sync-context';
import { adoptEpoch, readSyncState, updateSyncState } from './sync-state';

/** Commits a page together with its cursor. Returns false, storing nothing, if the epoch has changed. */
async function commitPage(context: SyncContext, page: PullResponse): Promise<boolean> {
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
  return !hasEpochChanged;
}

/** Pulls up to the server's latest version. Returns false if it stopped because the epoch has changed. */
async function pullRecords(context: SyncContext, onProgress: (fraction: number) => void): Promise<boolean> {
  const { api, database, clock, writerId } = context;
  let since = (await readSyncState(database)).cursor;
  for (;;) {
    const page = await clock.calibrateWith(api.pullRecords({ since, writerId }));
    if (!(await commitPage(context, page))) return false;
    if (!page.hasMore) return true;
    onProgress(page.version / page.latestVersion);
    since = page.version;
  }
}

/** Pushes, then pulls. A new epoch makes every record dirty, so both are then repeated. */
export async function syncRecords(
  context: SyncContext,
  onPullProgress: (fraction: number) => void,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    await pushDirtyRecords(context);
    isComplete = await pullRecords(context, onPullProgress);
  }
}
