import { and, eq, gt, isNotNull, lte, ne, type SQL, sql } from 'drizzle-orm';

import { getMediaIds } from '~/models/media';
import type { SyncRecord } from '~/models/sync/wire';

import type { AccountTransaction, VersionRange } from '../store';
import type { PostgresDatabase } from './connection';
import { records } from './schema';

/** The driver's rows are used as they are: mapping them column by column costs more than reading them. */
async function selectRecords(database: PostgresDatabase, source: SQL): Promise<SyncRecord[]> {
  const { rows } = await database.execute<SyncRecord & Record<string, unknown>>(sql`
    SELECT type, id, client_id AS "clientId", updated_at AS "updatedAt", version::float8 AS "remoteVersion",
      deleted_at AS "deletedAt", purged, data
    FROM ${source}`);
  return rows;
}

function matchRange(accountId: string, { after, through, excludedWriterId }: VersionRange): SQL | undefined {
  return and(
    eq(records.accountId, accountId),
    gt(records.version, after),
    lte(records.version, through),
    excludedWriterId ? sql`${records.writerId} IS DISTINCT FROM ${excludedWriterId}` : undefined,
  );
}

export function listRecordSizes(database: PostgresDatabase, accountId: string, range: VersionRange) {
  return database
    .select({ version: records.version, byteCount: records.byteCount })
    .from(records)
    .where(matchRange(accountId, range))
    .orderBy(records.version);
}

export function listRecords(database: PostgresDatabase, accountId: string, range: VersionRange) {
  return selectRecords(database, sql`${records} WHERE ${matchRange(accountId, range)} ORDER BY version`);
}

function serializeRecords(changedRecords: SyncRecord[]): string {
  return JSON.stringify(
    changedRecords.map((record) => {
      const mediaIds = getMediaIds(record.data);
      return mediaIds.length > 0 ? { ...record, mediaIds } : record;
    }),
  );
}

export function createRecordQueries(transaction: PostgresDatabase, accountId: string) {
  const isOwned = eq(records.accountId, accountId);

  return {
    findRecords(keys) {
      // LATERAL with LIMIT forces one primary key lookup per key, also on a table without statistics.
      return selectRecords(
        transaction,
        sql`unnest(${sql.param(keys.map((key) => key.id))}::uuid[], ${sql.param(keys.map((key) => key.type))}::text[])
              AS keys (key_id, key_type),
            LATERAL (SELECT * FROM ${records} WHERE ${isOwned} AND id = key_id AND type = key_type LIMIT 1) AS found`,
      );
    },

    async listPurgedClientIds() {
      const rows = await transaction
        .select({ id: records.id })
        .from(records)
        .where(
          and(isOwned, isNotNull(records.deletedAt), eq(records.purged, true), eq(records.type, 'client')),
        );
      return rows.map((row) => row.id);
    },

    listDeletedRecords(cutoff) {
      return selectRecords(
        transaction,
        sql`${records} WHERE ${isOwned} AND NOT purged AND deleted_at IS NOT NULL
              AND deleted_at COLLATE "C" <= ${cutoff.toISOString()}`,
      );
    },

    async putRecords(changedRecords, writerId) {
      await transaction.execute(sql`
        INSERT INTO ${records}
          (account_id, writer_id, id, type, client_id, version, updated_at, deleted_at, purged, data, byte_count, media_ids)
        SELECT ${accountId}, ${writerId ?? null}, id, type, "clientId", "remoteVersion", "updatedAt", "deletedAt",
          coalesce(purged, false), data, octet_length(data::text), "mediaIds"
        FROM json_to_recordset(${serializeRecords(changedRecords)}) AS changed (
          id uuid, type text, "clientId" uuid, "remoteVersion" bigint, "updatedAt" text, "deletedAt" text,
          purged boolean, data json, "mediaIds" text[])
        ON CONFLICT (id, account_id, type) DO UPDATE SET
          writer_id = excluded.writer_id, version = excluded.version, updated_at = excluded.updated_at,
          deleted_at = excluded.deleted_at, purged = excluded.purged, data = excluded.data,
          byte_count = excluded.byte_count, media_ids = excluded.media_ids`);
    },

    async deleteClientRecords(clientId) {
      const rows = await transaction
        .delete(records)
        .where(and(isOwned, eq(records.clientId, clientId), ne(records.type, 'client')))
        .returning({ mediaIds: records.mediaIds });
      return rows.flatMap((row) => row.mediaIds ?? []);
    },
  } satisfies Partial<AccountTransaction>;
}
