import { type JsonObject, listChangedFields, pickFields } from '~/models/json';
import { countPageItems, type PushedRecord } from '~/models/sync/wire';
import type { SqlExecutor } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';
import { RECORD_COLUMNS, type RecordRow } from '~/services/db/record-rows';

const METADATA_KEY = 'outbox';

export interface PushBatch {
  pushId: string;
  records: PushedRecord[];
}

interface DirtyRow extends RecordRow {
  remote_version: number;
  synced_data: string | null;
  reoffered: 0 | 1;
}

function toPushedRecord(row: DirtyRow): PushedRecord {
  const data = JSON.parse(row.data) as JsonObject;
  const syncedData = row.synced_data === null ? null : (JSON.parse(row.synced_data) as JsonObject);
  return {
    type: row.type,
    id: row.id,
    clientId: row.client_id,
    updatedAt: row.updated_at,
    remoteVersion: row.remote_version,
    deletedAt: row.deleted_at,
    data,
    base: syncedData ? pickFields(syncedData, listChangedFields(syncedData, data)) : {},
    reoffered: row.reoffered ? true : undefined,
  };
}

/**
 * Returns the batch to push next, or null when nothing is waiting. A batch is stored before it is sent and is
 * sent unchanged until a reply arrives, so the server recognizes a repeat even after a crash or further edits.
 */
export async function prepareOutbox(
  transaction: SqlExecutor,
  createId: () => string,
  maxRecordCount: number,
): Promise<PushBatch | null> {
  const unansweredBatch = await readMetadata<PushBatch>(transaction, METADATA_KEY);
  if (unansweredBatch) return unansweredBatch;

  const rows = await transaction.query<DirtyRow>(
    `SELECT ${RECORD_COLUMNS}, remote_version, synced_data, reoffered FROM records
     WHERE dirty = 1 AND refusal_reason IS NULL LIMIT ?`,
    [maxRecordCount],
  );
  if (rows.length === 0) return null;

  const rowCount = countPageItems(rows.map((row) => row.data.length + (row.synced_data?.length ?? 0)));
  const batch = { pushId: createId(), records: rows.slice(0, rowCount).map(toPushedRecord) };
  await writeMetadata(transaction, METADATA_KEY, batch);
  return batch;
}

export function clearOutbox(transaction: SqlExecutor): Promise<void> {
  return writeMetadata(transaction, METADATA_KEY, null);
}
