import { z } from 'zod';

import type { Instant } from '~/models/dates';
import type { JsonObject } from '~/models/json';
import { RECORD_TYPES, type RecordKey } from '~/models/records';
import { defaultToNull, instant, recordId } from '~/models/records/fields';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

/** A pull page covers at most this many versions. */
export const PULL_PAGE_VERSIONS = 1000;

const PAGE_TARGET_BYTES = 512 * 1024;

/** Returns how many leading records fit a push batch or a pull page, given their body sizes. One always fits. */
export function countPageItems(bodySizes: number[]): number {
  let totalSize = 0;
  for (const [index, size] of bodySizes.entries()) {
    totalSize += size;
    if (totalSize >= PAGE_TARGET_BYTES) return index + 1;
  }
  return bodySizes.length;
}

export interface SyncRecord extends RecordKey {
  clientId: string | null;
  updatedAt: Instant;
  /** 0 for a record that the server has not stored. */
  remoteVersion: number;
  /** In a server reply, when the server received the deletion. */
  deletedAt: Instant | null;
  /** Marks a tombstone: the retention period has passed and `data` is empty. */
  purged?: boolean;
  data: JsonObject;
}

export interface PushedRecord extends SyncRecord {
  /** The last synced values of the fields that this push changes. Without it, the record is compared whole. */
  base?: JsonObject;
  /** Set when the record was last synced in an earlier epoch, so that its base is unknown. */
  reoffered?: boolean;
}

const jsonObject = z.custom<JsonObject>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  'Invalid input: expected object',
);

export const pushedRecordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: recordId,
  clientId: defaultToNull(recordId),
  updatedAt: instant,
  remoteVersion: z.int().min(0),
  deletedAt: defaultToNull(instant),
  data: jsonObject,
  base: jsonObject.optional(),
  reoffered: z.boolean().optional(),
}) satisfies z.ZodType<PushedRecord>;

/** Records are validated one by one, so that an invalid record does not block the others. */
export const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(MAX_PUSH_RECORDS),
  /** Idempotency key. The server applies a push once and answers a repeat with the current state. */
  pushId: recordId.optional(),
  /** A pull with the same `writerId` omits the records that this push writes. */
  writerId: recordId.optional(),
  /** The epoch that the versions and bases belong to. If it is outdated, the server applies nothing. */
  epoch: recordId.optional(),
  /** The device's pull cursor. With it, the reply says whether a pull would return anything. */
  since: z.int().min(0).optional(),
});

export const pullRequestSchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  writerId: recordId.optional(),
});

export type UnvalidatedPushRequest = z.output<typeof pushRequestSchema>;
export type PushRequest = Omit<UnvalidatedPushRequest, 'records'> & { records: PushedRecord[] };
export type PullRequest = z.output<typeof pullRequestSchema>;

export interface PushResult {
  type: string;
  id: string;
  /** `accepted` when every pushed change is now stored. */
  status: 'accepted' | 'conflict';
  remoteVersion: number;
  /** The stored record, when it differs from the pushed one. */
  record?: SyncRecord;
  /** Consent forms that preserve a signature of the losing copy. */
  copies?: SyncRecord[];
  /** Why the record was refused, as "<field path>: <issue>". */
  reason?: string;
}

interface SyncResponse {
  /** Changes when the server's database is restored from a backup. */
  epoch: string;
  serverTime: Instant;
}

export interface PushResponse extends SyncResponse {
  /** In the order of the pushed records. */
  results: PushResult[];
  /** True when a pull from `since` would return no record, so that the device can omit it. */
  isUpToDate?: boolean;
}

export interface PullResponse extends SyncResponse {
  records: SyncRecord[];
  /** The `since` value for the next request. */
  version: number;
  /** The account's highest version, for progress. */
  latestVersion: number;
  hasMore: boolean;
}
