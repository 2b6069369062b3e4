import type { Instant } from '~/models/dates';
import type { SqlReader } from '~/services/db/database';

import { countDirtyRecords, listUnsentMedia } from './pending-work';

export interface SyncStatus {
  hasNetwork: boolean;
  /** True while a call is overdue. */
  isSlow: boolean;
  hasLastRunFailed: boolean;
  /** True from the moment a run is requested until no run is left to do. */
  isSyncing: boolean;
  lastPulledAt: Instant | null;
  /** Dirty records, refused ones included. */
  pendingRecordCount: number;
  /** Files not uploaded, refused ones included. */
  pendingUploadCount: number;
  pendingDownloadCount: number;
  refusedCount: number;
  /** From 0 to 1. It has a meaning only until the first download is complete. */
  pullProgress: number;
}

export type SyncSummary = 'refused' | 'offline' | 'syncing' | 'waiting' | 'synced';

export async function readPendingCounts(reader: SqlReader) {
  const records = await countDirtyRecords(reader);
  const files = await listUnsentMedia(reader);
  return {
    pendingRecordCount: records.totalCount,
    pendingUploadCount: files.length,
    refusedCount: records.refusedCount + files.filter((file) => file.refusalReason !== null).length,
  };
}

export function countUnsentChanges(status: SyncStatus): number {
  return status.pendingRecordCount + status.pendingUploadCount;
}

export function isFirstDownloadPending(status: SyncStatus): boolean {
  return status.lastPulledAt === null;
}

export function isDisconnected(status: SyncStatus): boolean {
  return !status.hasNetwork || status.isSlow || status.hasLastRunFailed;
}

export function summarizeSync(status: SyncStatus): SyncSummary {
  if (status.refusedCount > 0) return 'refused';
  if (isDisconnected(status)) return 'offline';
  if (status.isSyncing) return 'syncing';
  return countUnsentChanges(status) + status.pendingDownloadCount > 0 ? 'waiting' : 'synced';
}
