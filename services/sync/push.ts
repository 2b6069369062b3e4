import { MAX_PUSH_RECORDS } from '~/models/sync/wire';
import { hasErrorCode } from '~/services/api/api-error';
import type { SqlExecutor } from '~/services/db/database';

import { acknowledgeBatch } from './acknowledge-batch';
import { clearOutbox, prepareOutbox, type PushBatch } from './outbox';
import { commitRemoteRecords } from './remote-records';
import type { SyncContext } from './sync-context';
import { adoptEpoch, readSyncState } from './sync-state';

async function sendBatch(context: SyncContext, batch: PushBatch): Promise<void> {
  const { api, database, clock, writerId } = context;
  const { epoch } = await readSyncState(database);
  const response = await clock.calibrateWith(api.pushRecords({ ...batch, epoch, writerId }));
  await commitRemoteRecords(context, async (transaction) => {
    const hasEpochChanged = await adoptEpoch(transaction, response.epoch);
    return hasEpochChanged ? [] : acknowledgeBatch(transaction, batch, response.results);
  });
}

/** Discards a batch that was refused whole. If it holds a single record, that record is marked as refused. */
async function discardRefusedBatch(
  transaction: SqlExecutor,
  batch: PushBatch,
  errorCode: string,
): Promise<void> {
  if (batch.records.length > 1) return clearOutbox(transaction);
  await acknowledgeBatch(
    transaction,
    batch,
    batch.records.map((record) => ({ ...record, status: 'conflict', reason: `data: ${errorCode}` })),
  );
}

/** Pushes batches until only refused records are dirty. */
export async function pushDirtyRecords(context: SyncContext): Promise<void> {
  const { database, createId } = context;
  let maxRecordCount = MAX_PUSH_RECORDS;
  for (;;) {
    const batch = await database.runTransaction((transaction) =>
      prepareOutbox(transaction, createId, maxRecordCount),
    );
    if (!batch) return;
    try {
      await sendBatch(context, batch);
    } catch (error) {
      // A proxy can have a lower limit than the server. Halving isolates the record that exceeds it.
      if (!hasErrorCode(error, 'too_large', 'invalid_request')) throw error;
      await database.runTransaction((transaction) => discardRefusedBatch(transaction, batch, error.code));
      maxRecordCount = Math.ceil(batch.records.length / 2);
    }
  }
}
