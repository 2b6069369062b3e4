import type { Instant } from '~/models/dates';
import type { SqlExecutor, SqlReader } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';

import { clearOutbox } from './outbox';

const METADATA_KEY = 'syncState';

export interface SyncState {
  /** The version through which this device has pulled. */
  cursor: number;
  epoch?: string;
  /** When a pull last reached the server's latest version. Null until the first download is complete. */
  lastPulledAt: Instant | null;
}

export async function readSyncState(reader: SqlReader): Promise<SyncState> {
  return (await readMetadata<SyncState>(reader, METADATA_KEY)) ?? { cursor: 0, lastPulledAt: null };
}

export async function updateSyncState(transaction: SqlExecutor, changes: Partial<SyncState>): Promise<void> {
  await writeMetadata(transaction, METADATA_KEY, { ...(await readSyncState(transaction)), ...changes });
}

/**
 * Stores the epoch of a reply and returns true if it replaces another one. The server was then restored from a
 * backup: the device's versions and bases are void, so every record and file is marked to be offered again.
 */
export async function adoptEpoch(transaction: SqlExecutor, epoch: string): Promise<boolean> {
  const previousEpoch = (await readSyncState(transaction)).epoch;
  if (previousEpoch === epoch) return false;
  await updateSyncState(transaction, { epoch, cursor: 0 });
  if (previousEpoch === undefined) return false;

  await clearOutbox(transaction);
  await transaction.execute(
    `UPDATE records SET reoffered = reoffered OR remote_version > 0,
       dirty = 1, remote_version = 0, synced_data = NULL, refusal_reason = NULL`,
  );
  await transaction.execute("UPDATE media SET upload_state = 'pending', refusal_reason = NULL");
  return true;
}
