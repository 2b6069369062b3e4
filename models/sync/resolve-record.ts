import type { Instant } from '~/models/dates';
import { isJsonEqual, type JsonObject, pickFields } from '~/models/json';

import { isNewerThanStored, mergeFields, type MergeResult } from './merge-fields';
import type { PushedRecord, SyncRecord } from './wire';

export interface Resolution {
  /** The state to store. It is the stored object itself when nothing changes. */
  record: SyncRecord;
  isAccepted: boolean;
}

/** A deletion can come without a body, as when a device offers a tombstone again. */
export function isBodilessDeletion(record: SyncRecord): boolean {
  return record.deletedAt !== null && Object.keys(record.data).length === 0;
}

export function createTombstone(
  { type, id, clientId, remoteVersion }: SyncRecord,
  purgedAt: Instant,
): SyncRecord {
  return {
    type,
    id,
    clientId,
    remoteVersion,
    updatedAt: purgedAt,
    deletedAt: purgedAt,
    purged: true,
    data: {},
  };
}

/** Resolves a push for which nothing is stored. */
export function resolveNewRecord(pushed: SyncRecord, receivedAt: Instant): Resolution {
  if (isBodilessDeletion(pushed)) return { record: createTombstone(pushed, receivedAt), isAccepted: true };
  const { type, id, clientId, updatedAt, data } = pushed;
  const deletedAt = pushed.deletedAt === null ? null : receivedAt;
  return { record: { type, id, clientId, updatedAt, remoteVersion: 0, deletedAt, data }, isAccepted: true };
}

/** Returns `stored` itself when the content is the same, so that a repeated push creates no version. */
export function updateContent(
  stored: SyncRecord,
  pushed: SyncRecord,
  content: Pick<SyncRecord, 'data' | 'deletedAt'>,
): SyncRecord {
  if (content.deletedAt === stored.deletedAt && isJsonEqual(content.data, stored.data)) return stored;
  return {
    ...stored,
    ...content,
    updatedAt: isNewerThanStored(pushed, stored) ? pushed.updatedAt : stored.updatedAt,
  };
}

function compareWhole(stored: SyncRecord, pushed: SyncRecord): MergeResult {
  const data = { ...stored.data, ...pushed.data };
  const isAccepted = isNewerThanStored(pushed, stored) || isJsonEqual(data, stored.data);
  return { data: isAccepted ? data : stored.data, isAccepted };
}

function mergeData(stored: SyncRecord, pushed: PushedRecord): MergeResult {
  if (isBodilessDeletion(pushed)) return { data: stored.data, isAccepted: true };
  if (!pushed.base) return compareWhole(stored, pushed);
  // A new record with an empty base was written from a blank form.
  const isWrittenFromBlank = pushed.remoteVersion === 0 && Object.keys(pushed.base).length === 0;
  const base = isWrittenFromBlank ? pickFields({}, Object.keys(pushed.data)) : pushed.base;
  return mergeFields(stored.type, stored, { ...pushed, base });
}

function getRestoreCount(data: JsonObject): number {
  return typeof data.restoreCount === 'number' ? data.restoreCount : 0;
}

/** The copy that has seen more restores decides. Between equals, a deletion wins. */
function resolveDeletedAt(stored: SyncRecord, pushed: SyncRecord, receivedAt: Instant): Instant | null {
  const pushedDeletedAt = pushed.deletedAt === null ? null : receivedAt;
  const isRestorable = stored.type === 'client' && !isBodilessDeletion(pushed);
  const restoreLead = isRestorable ? getRestoreCount(pushed.data) - getRestoreCount(stored.data) : 0;
  if (restoreLead === 0) return stored.deletedAt ?? pushedDeletedAt;
  return restoreLead > 0 ? pushedDeletedAt : stored.deletedAt;
}

/** Resolves a push against the stored record, for every type but consent forms. */
export function resolveRecord(stored: SyncRecord, pushed: PushedRecord, receivedAt: Instant): Resolution {
  const merged = mergeData(stored, pushed);
  const deletedAt = resolveDeletedAt(stored, pushed, receivedAt);
  const restoreCount = Math.max(getRestoreCount(stored.data), getRestoreCount(pushed.data));
  const data = stored.type === 'client' ? { ...merged.data, restoreCount } : merged.data;
  return {
    record: updateContent(stored, pushed, { data, deletedAt }),
    isAccepted: merged.isAccepted && (deletedAt === null) === (pushed.deletedAt === null),
  };
}
