import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { JsonObject } from '~/models/json';
import type { RecordType } from '~/models/records';

const defineTimestamp = () => timestamp({ withTimezone: true });
const defineAccountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: defineTimestamp().notNull(),
  trialEndsAt: defineTimestamp().notNull(),
  lastVersion: bigint({ mode: 'number' }).notNull(),
  epoch: uuid().notNull(),
  resetCodeHash: text(),
  resetCodeExpiresAt: defineTimestamp(),
  resetAttemptCount: integer().notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    refreshHash: text().primaryKey(),
    accessHash: text().notNull().unique('tokens_access_hash_unique'),
    accountId: defineAccountReference(),
    sessionId: uuid().notNull(),
    generation: integer().notNull(),
    issuedAt: defineTimestamp().notNull(),
  },
  (table) => [index('tokens_by_account').on(table.accountId)],
);

export const records = pgTable(
  'records',
  {
    // No foreign key: every write holds the account's row lock, and a per-row check would slow large pushes.
    accountId: uuid().notNull(),
    id: uuid().notNull(),
    type: text().$type<RecordType>().notNull(),
    clientId: uuid(),
    version: bigint({ mode: 'number' }).notNull(),
    writerId: uuid(),
    // ISO 8601 text, returned exactly as it was stored. deletedAt is always UTC, so it compares as text.
    updatedAt: text().notNull(),
    deletedAt: text(),
    purged: boolean().notNull(),
    data: json().$type<JsonObject>().notNull(),
    byteCount: integer().notNull(),
    mediaIds: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.accountId, table.type] }),
    index('records_by_version').on(table.accountId, table.version),
    index('deleted_records')
      .on(table.accountId, table.purged)
      .where(sql`deleted_at IS NOT NULL`),
    index('records_with_media')
      .on(table.accountId)
      .where(sql`media_ids IS NOT NULL`),
  ],
);

export const media = pgTable(
  'media',
  {
    accountId: defineAccountReference(),
    id: text().notNull(),
    contentType: text().notNull(),
    sha256: text().notNull(),
    byteCount: integer().notNull(),
    keepUntil: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const appliedPushes = pgTable(
  'applied_pushes',
  {
    accountId: defineAccountReference(),
    pushId: uuid().notNull(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.pushId] })],
);

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const deletedAccountTokens = pgTable('deleted_account_tokens', { refreshHash: text().primaryKey() });

export const queuedFileDeletions = pgTable('queued_file_deletions', { accountId: uuid().primaryKey() });
