import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { Account, AccountTransaction } from '../store';
import type { PostgresDatabase } from './connection';
import { createRecordQueries } from './record-queries';
import {
  accounts,
  appliedPushes,
  deletedAccountTokens,
  media,
  queuedFileDeletions,
  records,
  tokens,
} from './schema';

export function createAccountTransaction(
  transaction: PostgresDatabase,
  account: Account,
): AccountTransaction {
  const accountId = account.id;
  const isOwnedToken = eq(tokens.accountId, accountId);
  const isOwnedMedia = eq(media.accountId, accountId);

  return {
    account,
    ...createRecordQueries(transaction, accountId),

    async updateAccount(changes) {
      await transaction.update(accounts).set(changes).where(eq(accounts.id, accountId));
    },

    async deleteAccount() {
      const refreshHashes = transaction
        .select({ refreshHash: tokens.refreshHash })
        .from(tokens)
        .where(isOwnedToken);
      await transaction.insert(deletedAccountTokens).select(refreshHashes);
      await transaction.insert(queuedFileDeletions).values({ accountId });
      await transaction.delete(records).where(eq(records.accountId, accountId));
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
    },

    listTokens: () => transaction.select().from(tokens).where(isOwnedToken),

    async insertToken(token) {
      await transaction.insert(tokens).values(token);
    },

    async deleteTokens(revokedTokens) {
      const refreshHashes = revokedTokens.map((token) => token.refreshHash);
      await transaction.delete(tokens).where(and(isOwnedToken, inArray(tokens.refreshHash, refreshHashes)));
    },

    async registerPush(pushId, expiresAt) {
      const result = await transaction
        .insert(appliedPushes)
        .values({ accountId, pushId, expiresAt })
        .onConflictDoNothing();
      return result.rowCount === 1;
    },

    async findMedia(id) {
      const [entry] = await transaction
        .select()
        .from(media)
        .where(and(isOwnedMedia, eq(media.id, id)));
      return entry ?? null;
    },

    async insertMedia(entry) {
      await transaction.insert(media).values({ ...entry, accountId });
    },

    async setMediaKeepUntil(ids, keepUntil) {
      await transaction
        .update(media)
        .set({ keepUntil })
        .where(and(isOwnedMedia, inArray(media.id, ids)));
    },

    async deleteUnreferencedMedia(now) {
      const isUnreferenced = sql`${media.id} IN (
        SELECT id FROM ${media} WHERE account_id = ${accountId}
        EXCEPT SELECT unnest(media_ids) FROM ${records} WHERE account_id = ${accountId} AND media_ids IS NOT NULL)`;
      const rows = await transaction
        .delete(media)
        .where(and(isOwnedMedia, lte(media.keepUntil, now), isUnreferenced))
        .returning({ id: media.id });
      return rows.map((row) => row.id);
    },
  };
}
