import type { Instant } from '~/models/dates';
import { type ConsentResolution, findSignedLoser, resolveConsent } from '~/models/sync/resolve-consent';
import { resolveNewRecord, resolveRecord } from '~/models/sync/resolve-record';
import type { PushedRecord, SyncRecord } from '~/models/sync/wire';

import { computeSha256 } from '../auth/secrets';
import type { ChangeSet } from './change-set';

interface Receipt {
  receivedAt: Instant;
  /** True when this push was applied before and only its reply was lost. */
  isReplay?: boolean;
}

function resolvePush(
  stored: SyncRecord | undefined,
  pushed: PushedRecord,
  { receivedAt, isReplay }: Receipt,
): ConsentResolution {
  const isConsent = pushed.type === 'consentForm';
  if (!stored) return resolveNewRecord(pushed, receivedAt);
  if (stored.purged || isReplay) {
    // A form completed offline outlives the purge of its unfinished copy.
    const mayHaveCopy = isConsent && (!stored.purged || pushed.data.status === 'completed');
    return {
      record: stored,
      isAccepted: !stored.purged,
      signedLoser: mayHaveCopy ? findSignedLoser(stored, pushed) : undefined,
    };
  }
  return isConsent ? resolveConsent(stored, pushed, receivedAt) : resolveRecord(stored, pushed, receivedAt);
}

/** Resolves one valid record against the loaded state and stages the outcome if it changed. */
export function applyRecord(changeSet: ChangeSet, pushed: PushedRecord, receipt: Receipt): ConsentResolution {
  const stored = changeSet.getRecord(pushed);
  const resolution = resolvePush(stored, pushed, receipt);
  return resolution.record === stored
    ? resolution
    : { ...resolution, record: changeSet.stageRecord(resolution.record) };
}

/** Derives a version 8 UUID from the form and its client signature, so that a copy is created only once. */
function deriveCopyId(form: SyncRecord): string {
  const hex = computeSha256(`${form.id}:${String(form.data.clientSignatureId)}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** Stores a signed consent form that lost a conflict as a form of its own. Returns the forms involved. */
export async function preserveSignedCopy(
  changeSet: ChangeSet,
  loser: SyncRecord,
  receivedAt: Instant,
): Promise<SyncRecord[]> {
  const copy = { ...loser, id: deriveCopyId(loser) };
  await changeSet.loadRecords([copy]);
  const { record, signedLoser } = applyRecord(changeSet, copy, { receivedAt });
  return signedLoser ? [record, ...(await preserveSignedCopy(changeSet, signedLoser, receivedAt))] : [record];
}
