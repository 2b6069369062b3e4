import type { AppRecord } from '~/models/records';
import type { SyncRecord } from '~/models/sync/wire';
import type { SqlExecutor } from '~/services/db/database';
import { CONTENT_COLUMNS, SET_CONTENT_COLUMNS, toContentValues } from '~/services/db/record-rows';

import type { SyncContext } from './sync-context';

const ROW_PLACEHOLDERS = `(${CONTENT_COLUMNS.map(() => '?').join(', ')}, ?, ?)`;

function parseMediaIds(rows: { media_ids: string | null }[]): string[] {
  return rows.flatMap((row) => JSON.parse(row.media_ids ?? '[]') as string[]);
}

/** Deletes what belongs to a purged record, unsent edits included. Returns the media ids that it referred to. */
async function deletePurgedContent(transaction: SqlExecutor, { type, id }: SyncRecord): Promise<string[]> {
  const [recordColumn, draftColumn] = type === 'client' ? ['client_id', 'client_id'] : ['id', 'record_id'];
  const matchesType = "? IN ('client', type)";
  return parseMediaIds([
    ...(await transaction.query<{ media_ids: string | null }>(
      `DELETE FROM records WHERE ${recordColumn} = ? AND ${matchesType} RETURNING media_ids`,
      [id, type],
    )),
    ...(await transaction.query<{ media_ids: string | null }>(
      `DELETE FROM drafts WHERE ${draftColumn} = ? AND ${matchesType} RETURNING media_ids`,
      [id, type],
    )),
  ]);
}

/**
 * Stores records from the server and returns the media ids that the replaced rows referred to. A dirty row is
 * left as it is: the server merges it when it is pushed, and the reply brings the result.
 */
async function storeRemoteRecords(transaction: SqlExecutor, records: SyncRecord[]): Promise<string[]> {
  if (records.length === 0) return [];
  const previousMediaIds = parseMediaIds(
    await transaction.query<{ media_ids: string }>(
      'SELECT media_ids FROM json_each(?) AS ids CROSS JOIN records ON records.id = ids.value WHERE media_ids IS NOT NULL',
      [JSON.stringify(records.map((record) => record.id))],
    ),
  );
  for (const tombstone of records.filter((record) => record.purged)) {
    previousMediaIds.push(...(await deletePurgedContent(transaction, tombstone)));
  }

  await transaction.execute(
    `INSERT INTO records (${CONTENT_COLUMNS.join(', ')}, remote_version, purged)
     VALUES ${records.map(() => ROW_PLACEHOLDERS).join(', ')}
     ON CONFLICT (id, type) DO UPDATE
     SET ${SET_CONTENT_COLUMNS}, remote_version = excluded.remote_version, purged = excluded.purged
     WHERE dirty = 0`,
    records.flatMap((record) => [
      ...toContentValues(record as SyncRecord & AppRecord),
      record.remoteVersion,
      record.purged ? 1 : 0,
    ]),
  );
  return previousMediaIds;
}

/** Runs `task`, stores the records that it returns in the same transaction, and announces them after the commit. */
export async function commitRemoteRecords(
  { database, changes }: SyncContext,
  task: (transaction: SqlExecutor) => Promise<SyncRecord[]>,
): Promise<void> {
  const { recordCount, previousMediaIds } = await database.runTransaction(async (transaction) => {
    const records = await task(transaction);
    return { recordCount: records.length, previousMediaIds: await storeRemoteRecords(transaction, records) };
  });
  if (recordCount > 0) changes.emit({ origin: 'remote', previousMediaIds });
}
