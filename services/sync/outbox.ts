import { type JsonObject, listChangedFields, pickFields } from '~/models/json';
import { countPageItems, type PushedRecord } from '~/models/sync/wire';
import type { SqlExecutor } from '~/services/db/database';
import { RECORD_COLUMNS, type RecordRow } from '~/services/db/record-rows';

export interface PushBatch {
  pushId: string;
  records: PushedRecord[];
  lastRowId: number;
}

interface DirtyRow extends RecordRow {
  rowid: number;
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
 * Returns the batch that follows `afterRowId`, or null when there is none. A batch is stored before it is sent and
 * is sent unchanged until a reply arrives, so the server recognizes a repeat even after a crash or further edits.
 */
export async function prepareBatch(
  transaction: SqlExecutor,
  { afterRowId, maxRecordCount, pushId }: { afterRowId: number; maxRecordCount: number; pushId: string },
): Promise<PushBatch | null> {
  const [unanswered] = await transaction.query<{ batch: string }>(
    'SELECT batch FROM outbox WHERE last_row_id > ? ORDER BY last_row_id LIMIT 1',
    [afterRowId],
  );
  if (unanswered) return JSON.parse(unanswered.batch) as PushBatch;

  const dirtyRows = await transaction.query<DirtyRow>(
    `SELECT rowid, ${RECORD_COLUMNS}, remote_version, synced_data, reoffered FROM records INDEXED BY dirty_records
     WHERE dirty = 1 AND refusal_reason IS NULL AND rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowId, maxRecordCount],
  );
  const rows = dirtyRows.slice(
    0,
    countPageItems(dirtyRows.map((row) => row.data.length + (row.synced_data?.length ?? 0))),
  );
  const lastRowId = rows.at(-1)?.rowid;
  if (lastRowId === undefined) return null;

  const batch = { pushId, records: rows.map(toPushedRecord), lastRowId };
  await transaction.execute('INSERT INTO outbox (last_row_id, batch) VALUES (?, ?)', [
    lastRowId,
    JSON.stringify(batch),
  ]);
  return batch;
}

export function removeBatch(transaction: SqlExecutor, { lastRowId }: PushBatch): Promise<void> {
  return transaction.execute('DELETE FROM outbox WHERE last_row_id = ?', [lastRowId]);
}

export function clearOutbox(transaction: SqlExecutor): Promise<void> {
  return transaction.execute('DELETE FROM outbox');
}
