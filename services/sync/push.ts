import { MAX_PUSH_RECORDS, type PushResponse } from '~/models/sync/wire';
import { hasErrorCode } from '~/services/api/api-error';
import type { SqlExecutor } from '~/services/db/database';
import { waitForAll } from '~/services/promises';

import { acknowledgeBatch } from './acknowledge-batch';
import { clearOutbox, prepareBatch, type PushBatch } from './outbox';
import { commitRemoteRecords } from './remote-records';
import type { SyncContext } from './sync-context';
import { adoptEpoch, readSyncState, type SyncState, updateSyncState } from './sync-state';

/** After a save, asking whether anything is new spares a round trip. During a bulk upload it would only cost time. */
const SMALL_BATCH_MAX_RECORDS = 20;

interface AnsweredBatch {
  batch: PushBatch;
  response: PushResponse;
}

/** Returns the error code instead of a reply when the batch was refused whole. */
async function sendBatch(
  { api, clock, writerId }: SyncContext,
  { pushId, records }: PushBatch,
  { epoch, cursor }: SyncState,
) {
  const since = records.length <= SMALL_BATCH_MAX_RECORDS ? cursor : undefined;
  try {
    return await clock.calibrateWith(api.pushRecords({ pushId, records, epoch, writerId, since }));
  } catch (error) {
    if (hasErrorCode(error, 'too_large', 'invalid_request')) return error.code;
    throw error;
  }
}

function commitAnswer(context: SyncContext, { batch, response }: AnsweredBatch): Promise<void> {
  return commitRemoteRecords(context, async (transaction) => {
    if (response.isUpToDate) await updateSyncState(transaction, { lastPulledAt: response.serverTime });
    return acknowledgeBatch(transaction, batch, response.results);
  });
}

/** Empties the outbox after a batch was refused whole. If it holds a single record, that record is marked as refused. */
async function discardRefusedBatch(
  transaction: SqlExecutor,
  batch: PushBatch,
  errorCode: string,
): Promise<void> {
  if (batch.records.length === 1) {
    await acknowledgeBatch(
      transaction,
      batch,
      batch.records.map((record) => ({ ...record, status: 'conflict', reason: `data: ${errorCode}` })),
    );
  }
  await clearOutbox(transaction);
}

/**
 * Pushes batches until only refused records are dirty. Returns true if the server said that there is nothing to
 * pull. While the server works on one batch, the previous answer is committed and the next batch is prepared.
 */
export async function pushDirtyRecords(context: SyncContext): Promise<boolean> {
  const { database, createId } = context;
  let maxRecordCount = context.maxPushRecords ?? MAX_PUSH_RECORDS;
  let uncommittedAnswer: AnsweredBatch | null = null;
  let isUpToDate = false;

  async function commitAndPrepare(afterRowId: number): Promise<PushBatch | null> {
    if (uncommittedAnswer) await commitAnswer(context, uncommittedAnswer);
    uncommittedAnswer = null;
    return database.runTransaction((transaction) =>
      prepareBatch(transaction, { afterRowId, maxRecordCount, pushId: createId() }),
    );
  }

  /** Returns the batch that follows, or null when the search must start again from the first row. */
  async function pushBatch(batch: PushBatch): Promise<PushBatch | null> {
    const state = await readSyncState(database);
    const [response, nextBatch] = await waitForAll([
      sendBatch(context, batch, state),
      commitAndPrepare(batch.lastRowId),
    ]);
    if (typeof response === 'string') {
      // A proxy can have a lower limit than the server. Halving isolates the record that exceeds it.
      await database.runTransaction((transaction) => discardRefusedBatch(transaction, batch, response));
      maxRecordCount = Math.ceil(batch.records.length / 2);
      return null;
    }
    if (await database.runTransaction((transaction) => adoptEpoch(transaction, response.epoch))) return null;
    uncommittedAnswer = { batch, response };
    isUpToDate = response.isUpToDate === true;
    return nextBatch;
  }

  let batch = await commitAndPrepare(0);
  while (batch) batch = (await pushBatch(batch)) ?? (await commitAndPrepare(0));
  return isUpToDate;
}
