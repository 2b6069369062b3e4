import type { Instant } from '~/models/dates';
import { isJsonEqual } from '~/models/json';
import { getMediaIds } from '~/models/media';
import { CONSENT_STATUSES, type ConsentStatus } from '~/models/records/consent-form';

import { addConflicts, isNewerThanStored, mergeSet } from './merge-fields';
import { isBodilessDeletion, type Resolution, updateContent } from './resolve-record';
import type { PushedRecord, SyncRecord } from './wire';

const TEXT_FIELDS = ['title', 'body', 'procedure', 'guardianName'];

export interface ConsentResolution extends Resolution {
  /** The losing copy, when it has a signature that the winner lacks. It must be kept as a form of its own. */
  signedLoser?: SyncRecord;
}

function getStatusRank(form: SyncRecord): number {
  return CONSENT_STATUSES.indexOf(form.data.status as ConsentStatus);
}

function hasSignatureMissingFrom(form: SyncRecord, other: SyncRecord): boolean {
  const otherSignatureIds = getMediaIds(other.data);
  return getMediaIds(form.data).some((id) => !otherSignatureIds.includes(id));
}

/** Returns `loser` if it must be kept: it is not deleted, and has a signature that `winner` lacks. */
export function findSignedLoser(winner: SyncRecord, loser: SyncRecord): SyncRecord | undefined {
  return loser.deletedAt === null && hasSignatureMissingFrom(loser, winner) ? loser : undefined;
}

/** A deletion never removes a completed form, or a signature that the deleting device had not seen. */
function resolveDeletion(stored: SyncRecord, pushed: SyncRecord, receivedAt: Instant): ConsentResolution {
  const hasUnseenSignature = !isBodilessDeletion(pushed) && hasSignatureMissingFrom(stored, pushed);
  const isDeletable = stored.data.status !== 'completed' && !hasUnseenSignature;
  const deletedAt = stored.deletedAt ?? (isDeletable ? receivedAt : null);
  return {
    record: updateContent(stored, pushed, { data: stored.data, deletedAt }),
    isAccepted: deletedAt !== null,
  };
}

/** One draft wins whole. If both were edited, the loser's text is kept as conflicts. */
function resolveDrafts(stored: SyncRecord, pushed: PushedRecord): ConsentResolution {
  const dataBeforeEdit = { ...pushed.data, ...pushed.base };
  const isStoredUnchanged = TEXT_FIELDS.every((field) => stored.data[field] === dataBeforeEdit[field]);
  const isAccepted = isStoredUnchanged || isNewerThanStored(pushed, stored);
  const [winner, loser] = isAccepted ? [pushed, stored] : [stored, pushed];
  const losingValues = TEXT_FIELDS.map((field) => ({
    field,
    value: loser.data[field],
    updatedAt: loser.updatedAt,
  }));
  const conflicts = mergeSet(stored.data.conflicts, dataBeforeEdit.conflicts, pushed.data.conflicts);
  const data = addConflicts(
    'consentForm',
    { ...winner.data, conflicts },
    isStoredUnchanged || !pushed.base ? [] : losingValues,
  );
  return { record: updateContent(stored, pushed, { data, deletedAt: null }), isAccepted };
}

function outranksStored(pushed: SyncRecord, stored: SyncRecord): boolean {
  if (stored.deletedAt !== null || stored.data.status === 'completed') return false;
  const rankLead = getStatusRank(pushed) - getStatusRank(stored);
  if (rankLead !== 0) return rankLead > 0;
  // Under the same signature the text is frozen, so only a different signature can replace it.
  return hasSignatureMissingFrom(pushed, stored) && isNewerThanStored(pushed, stored);
}

/** Consent forms never merge: completed beats client-signed, which beats draft, whatever the time. */
export function resolveConsent(
  stored: SyncRecord,
  pushed: PushedRecord,
  receivedAt: Instant,
): ConsentResolution {
  if (pushed.deletedAt !== null) return resolveDeletion(stored, pushed, receivedAt);
  if (stored.deletedAt === null && stored.data.status === 'draft' && pushed.data.status === 'draft') {
    return resolveDrafts(stored, pushed);
  }
  const [winner, loser] = outranksStored(pushed, stored) ? [pushed, stored] : [stored, pushed];
  return {
    record: updateContent(stored, pushed, { data: winner.data, deletedAt: stored.deletedAt }),
    isAccepted: stored.deletedAt === null && isJsonEqual(winner.data, pushed.data),
    signedLoser: findSignedLoser(winner, loser),
  };
}
