import { serializeRecordKey } from '~/models/records';
import type { PushedRecord, PushResult, SyncRecord } from '~/models/sync/wire';
import type { SqlExecutor } from '~/services/db/database';

import { type PushBatch, removeBatch } from './outbox';
import { rescueLosingContent } from './rescue-edits';

interface Acknowledgement {
  sent: PushedRecord;
  result: PushResult;
}

/** Clears the dirty flag of the rows that were not edited during the push, and returns their keys. */
async function markUneditedRowsClean(
  transaction: SqlExecutor,
  acknowledgements: Acknowledgement[],
): Promise<Set<string>> {
  const values = acknowledgements.map(({ sent, result }) => [
    sent.id,
    sent.type,
    sent.updatedAt,
    result.remoteVersion,
  ]);
  const keys = await transaction.query<Pick<SyncRecord, 'type' | 'id'>>(
    `UPDATE records SET dirty = 0, reoffered = 0, synced_data = NULL, remote_version = sent.value ->> 3
     FROM json_each(?) AS sent
     WHERE records.id = sent.value ->> 0 AND records.type = sent.value ->> 1 AND updated_at = sent.value ->> 2
     RETURNING type, id`,
    [JSON.stringify(values)],
  );
  return new Set(keys.map(serializeRecordKey));
}

/** Applies a push reply to the sync state of its rows. Returns the server's records that should replace rows. */
export async function acknowledgeBatch(
  transaction: SqlExecutor,
  batch: PushBatch,
  results: PushResult[],
): Promise<SyncRecord[]> {
  const acknowledgements: Acknowledgement[] = [];
  for (const [index, sent] of batch.records.entries()) {
    const result = results[index];
    if (result?.id !== sent.id) throw new Error(`The push reply has no result for ${sent.type} ${sent.id}`);
    if (result.reason === undefined) {
      acknowledgements.push({ sent, result });
    } else {
      await transaction.execute(
        'UPDATE records SET refusal_reason = ? WHERE id = ? AND type = ? AND updated_at = ?',
        [result.reason, sent.id, sent.type, sent.updatedAt],
      );
    }
  }

  const cleanKeys = await markUneditedRowsClean(transaction, acknowledgements);
  for (const { sent, result } of acknowledgements) {
    if (result.record || result.copies) await rescueLosingContent(transaction, sent, result);
    if (cleanKeys.has(serializeRecordKey(sent))) continue;
    // Edited during the push: the row stays dirty, and what was sent becomes the base of its next push.
    await transaction.execute(
      'UPDATE records SET reoffered = 0, synced_data = ?, remote_version = ? WHERE id = ? AND type = ?',
      [JSON.stringify(sent.data), result.remoteVersion, sent.id, sent.type],
    );
  }

  await removeBatch(transaction, batch);
  return results.flatMap(({ record, copies = [] }) => (record ? [record, ...copies] : copies));
}
