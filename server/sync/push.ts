import { addDays } from 'date-fns/addDays';

import { isJsonEqual } from '~/models/json';
import { createTombstone } from '~/models/sync/resolve-record';
import { createPushValidator } from '~/models/sync/validate-pushed-record';
import type {
  PushedRecord,
  PushResponse,
  PushResult,
  SyncRecord,
  UnvalidatedPushRequest,
} from '~/models/sync/wire';

import type { ServerContext } from '../context';
import type { AccountTransaction } from '../store/store';
import { applyRecord, preserveSignedCopy } from './apply-record';
import { createChangeSet } from './change-set';
import { isCursorUpToDate } from './pull';

/** A push repeated later than this is merged again, which at worst reports a conflict with itself. */
const PUSH_ID_RETENTION_DAYS = 90;

function buildRefusal(input: unknown, reason: string): PushResult {
  const { type, id } = (input ?? {}) as { type?: unknown; id?: unknown };
  return {
    type: typeof type === 'string' ? type : '',
    id: typeof id === 'string' ? id : '',
    status: 'conflict',
    remoteVersion: 0,
    reason,
  };
}

/** Compares with the record as it was sent, so that the device also learns of normalization and clamping. */
function differsFromSent(stored: SyncRecord, sent: PushedRecord): boolean {
  return (
    stored.updatedAt !== sent.updatedAt ||
    stored.deletedAt !== (sent.deletedAt ?? null) ||
    !isJsonEqual(stored.data, sent.data)
  );
}

async function applyPush(
  transaction: AccountTransaction,
  request: UnvalidatedPushRequest,
  now: Date,
): Promise<PushResult[]> {
  const receivedAt = now.toISOString();
  const validations = request.records.map(createPushValidator(now));
  const isReplay =
    request.pushId !== undefined &&
    !(await transaction.registerPush(request.pushId, addDays(now, PUSH_ID_RETENTION_DAYS)));
  const purgedClientIds = new Set<string | null>(await transaction.listPurgedClientIds());
  const changeSet = createChangeSet(transaction, now);
  await changeSet.loadRecords(
    validations.flatMap((validation) => ('record' in validation ? validation.record : [])),
  );

  const results: PushResult[] = [];
  for (const [index, validation] of validations.entries()) {
    const sent = request.records[index];
    if ('reason' in validation) {
      results.push(buildRefusal(sent, validation.reason));
      continue;
    }

    const pushed = validation.record;
    const { type, id } = pushed;
    const stored = changeSet.getRecord(pushed);
    if (stored && stored.clientId !== pushed.clientId) {
      results.push(buildRefusal(sent, 'clientId: differs from the stored record'));
    } else if (!stored && purgedClientIds.has(pushed.clientId)) {
      results.push({
        type,
        id,
        status: 'conflict',
        remoteVersion: 0,
        record: createTombstone(pushed, receivedAt),
      });
    } else {
      const { record, isAccepted, signedLoser } = applyRecord(changeSet, pushed, { receivedAt, isReplay });
      results.push({
        type,
        id,
        status: isAccepted ? 'accepted' : 'conflict',
        remoteVersion: record.remoteVersion,
        record: differsFromSent(record, sent as PushedRecord) ? record : undefined,
        copies: signedLoser && (await preserveSignedCopy(changeSet, signedLoser, receivedAt)),
      });
    }
  }

  // The reply to a replay cannot list a copy made of the stored form, so copies must also reach this device by pull.
  await changeSet.commit(results.some((result) => result.copies) ? undefined : request.writerId);
  return results;
}

/** Applies a batch in one transaction. The reply is sent only after the commit. */
export async function pushRecords(
  context: ServerContext,
  accountId: string,
  request: UnvalidatedPushRequest,
): Promise<PushResponse> {
  const { store, clock } = context;
  const response = await store.withAccountLock(accountId, async (transaction) => {
    const { epoch } = transaction.account;
    const isEpochOutdated = request.epoch !== undefined && request.epoch !== epoch;
    const results = isEpochOutdated ? [] : await applyPush(transaction, request, clock.now());
    return { results, epoch, serverTime: clock.now().toISOString() };
  });
  if (request.since === undefined) return response;
  const { since, writerId } = request;
  return { ...response, isUpToDate: await isCursorUpToDate(context, accountId, { since, writerId }) };
}
