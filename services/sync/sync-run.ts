import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '~/services/api/api-error';

import { downloadFile, uploadFile } from './media-sync';
import { listMissingMedia, listUnsentMedia } from './pending-work';
import { syncRecords } from './record-sync';
import type { SyncContext } from './sync-context';
import { readSyncState } from './sync-state';
import { readPendingCounts, type SyncStatus } from './sync-status';

export interface RunControl {
  status: StoreApi<SyncStatus>;
  /** Files that a screen is waiting for. They are downloaded first. */
  priorityMediaIds: Set<string>;
  /** True when file transfers should stop, so that newly saved records need not wait behind photos. */
  shouldYield: () => boolean;
}

/** A file that fails does not block the others, unless the server is unreachable. Returns whether it was transferred. */
async function attemptTransfer(transfer: Promise<boolean>, status: RunControl['status']): Promise<boolean> {
  try {
    return await transfer;
  } catch (error) {
    if (hasErrorCode(error, 'unreachable', 'invalid_token', 'account_deleted')) throw error;
    status.setState({ hasLastRunFailed: true });
    return false;
  }
}

async function uploadFiles(context: SyncContext, { status, shouldYield }: RunControl): Promise<void> {
  const files = await listUnsentMedia(context.database);
  for (const file of files.filter(
    ({ isRecordSynced, refusalReason }) => isRecordSynced && refusalReason === null,
  )) {
    if (shouldYield()) return;
    if (!(await attemptTransfer(uploadFile(context, file), status))) continue;
    status.setState((current) => ({ pendingUploadCount: Math.max(0, current.pendingUploadCount - 1) }));
  }
}

async function downloadFiles(
  context: SyncContext,
  { status, priorityMediaIds, shouldYield }: RunControl,
): Promise<void> {
  const queue = await listMissingMedia(context.database);
  status.setState({ pendingDownloadCount: queue.length });
  while (!shouldYield()) {
    const priorityIndex = queue.findIndex((file) => priorityMediaIds.has(file.id));
    const [file] = queue.splice(Math.max(priorityIndex, 0), 1);
    if (!file) return;
    priorityMediaIds.delete(file.id);
    if (await attemptTransfer(downloadFile(context, file), status)) {
      status.setState((current) => ({ pendingDownloadCount: current.pendingDownloadCount - 1 }));
    }
  }
}

/** One sync: records in both directions, then files in both directions. */
export async function runSync(context: SyncContext, control: RunControl): Promise<void> {
  const { database } = context;
  const { status } = control;
  try {
    await syncRecords(context, (pullProgress) => status.setState({ pullProgress }));
    const { lastPulledAt } = await readSyncState(database);
    status.setState({ ...(await readPendingCounts(database)), lastPulledAt, hasLastRunFailed: false });
    await uploadFiles(context, control);
    await downloadFiles(context, control);
  } finally {
    // The next launch would have to replay a long log, and the log can still hold purged content.
    // `execute` runs alone, which a checkpoint needs: it fails while a read is open.
    await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    status.setState(await readPendingCounts(database));
  }
}
