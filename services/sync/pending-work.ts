import type { MediaAsset } from '~/models/media';
import type { RecordKey } from '~/models/records';
import type { SqlExecutor, SqlReader } from '~/services/db/database';

const MEDIA_REFERENCES = 'records CROSS JOIN json_each(records.media_ids) AS reference';

export type MediaReference = Pick<MediaAsset, 'id' | 'clientId' | 'kind'>;

export interface UnsentMedia extends MediaReference {
  refusalReason: string | null;
  /** 1 once the server has a record that refers to the file, and therefore keeps the file. */
  isRecordSynced: 0 | 1;
}

export interface DirtyRecord extends RecordKey {
  clientId: string | null;
  refusalReason: string | null;
}

/** Lists the files to upload. A file that only a draft refers to stays on the device. */
export function listUnsentMedia(reader: SqlReader): Promise<UnsentMedia[]> {
  return reader.query(
    `SELECT media.id, media.client_id AS clientId, kind, media.refusal_reason AS refusalReason,
       max(NOT records.dirty) AS isRecordSynced
     FROM media INDEXED BY unsent_media CROSS JOIN ${MEDIA_REFERENCES}
     WHERE upload_state <> 'uploaded' AND records.client_id = media.client_id AND reference.value = media.id
     GROUP BY media.id ORDER BY media.refusal_reason IS NULL, upload_state = 'failed'`,
  );
}

/** Lists the files that records refer to and that are not on this device. */
export function listMissingMedia(reader: SqlReader): Promise<MediaReference[]> {
  return reader.query(
    `SELECT DISTINCT reference.value AS id, records.client_id AS clientId,
       iif(records.type = 'consentForm', 'signature', 'photo') AS kind
     FROM ${MEDIA_REFERENCES}
     WHERE records.media_ids IS NOT NULL AND reference.value NOT IN (SELECT id FROM media)`,
  );
}

export async function countDirtyRecords(
  reader: SqlReader,
): Promise<{ totalCount: number; refusedCount: number }> {
  const [counts] = await reader.query<{ totalCount: number; refusedCount: number }>(
    'SELECT count(*) AS totalCount, count(refusal_reason) AS refusedCount FROM records WHERE dirty = 1',
  );
  return counts ?? { totalCount: 0, refusedCount: 0 };
}

/** Lists dirty records, refused ones first. */
export function listDirtyRecords(reader: SqlReader, limit: number): Promise<DirtyRecord[]> {
  return reader.query(
    `SELECT type, id, client_id AS clientId, refusal_reason AS refusalReason FROM records
     WHERE dirty = 1 ORDER BY refusal_reason IS NULL, updated_at DESC LIMIT ?`,
    [limit],
  );
}

/** Makes the next sync offer refused records and files again. */
export async function clearRefusals(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    'UPDATE records SET refusal_reason = NULL WHERE dirty = 1 AND refusal_reason IS NOT NULL',
  );
  await executor.execute(
    "UPDATE media SET refusal_reason = NULL WHERE upload_state <> 'uploaded' AND refusal_reason IS NOT NULL",
  );
}
