import { eq, lte, sql } from 'drizzle-orm';

import { createMissingAccountError } from '../../http-error';
import type { Store } from '../store';
import { createAccountTransaction } from './account-transaction';
import { openPool, wrapClient } from './connection';
import { listRecords, listRecordSizes } from './record-queries';
import {
  accounts,
  appliedPushes,
  attemptCounters,
  deletedAccountTokens,
  queuedFileDeletions,
  records,
  tokens,
} from './schema';

export interface PostgresStore extends Store {
  /** Gives every account a new epoch and ends all sessions. Run it after restoring a backup. */
  rotateEpochs(now: Date): Promise<void>;
}

export async function openPostgresStore(databaseUrl: string): Promise<PostgresStore> {
  const pool = await openPool(databaseUrl);
  const database = wrapClient(pool);

  return {
    async withAccountLock(accountId, task) {
      // Drizzle does not release a pooled connection whose BEGIN fails, as it can during a database restart.
      const client = await pool.connect();
      try {
        return await wrapClient(client).transaction(async (transaction) => {
          const [account] = await transaction
            .select()
            .from(accounts)
            .where(eq(accounts.id, accountId))
            .for('update');
          if (!account) throw createMissingAccountError();
          return task(createAccountTransaction(transaction, account));
        });
      } finally {
        client.release();
      }
    },

    async insertAccount(account) {
      const result = await database.insert(accounts).values(account).onConflictDoNothing();
      return result.rowCount === 1;
    },

    async findAccount(field, value) {
      const [account] = await database.select().from(accounts).where(eq(accounts[field], value));
      return account ?? null;
    },

    async listAccountIds() {
      const rows = await database.select({ id: accounts.id }).from(accounts);
      return rows.map((row) => row.id);
    },

    async findToken(field, hash) {
      const [token] = await database.select().from(tokens).where(eq(tokens[field], hash));
      return token ?? null;
    },

    async isDeletedAccountToken(refreshHash) {
      return (
        (await database.$count(deletedAccountTokens, eq(deletedAccountTokens.refreshHash, refreshHash))) > 0
      );
    },

    async incrementAttemptCount(key, { now, expiresAt }) {
      const hasExpired = lte(attemptCounters.expiresAt, now);
      const [counter] = await database
        .insert(attemptCounters)
        .values({ key, count: 1, expiresAt })
        .onConflictDoUpdate({
          target: attemptCounters.key,
          set: {
            count: sql`CASE WHEN ${hasExpired} THEN 1 ELSE ${attemptCounters.count} + 1 END`,
            expiresAt: sql`CASE WHEN ${hasExpired} THEN excluded.expires_at ELSE ${attemptCounters.expiresAt} END`,
          },
        })
        .returning();
      if (!counter) throw new Error('The attempt counter upsert returned no row');
      return counter.count;
    },

    async clearAttemptCount(key) {
      await database.delete(attemptCounters).where(eq(attemptCounters.key, key));
    },

    listRecordSizes: (accountId, range) => listRecordSizes(database, accountId, range),
    listRecords: (accountId, range) => listRecords(database, accountId, range),

    async listQueuedFileDeletions() {
      const rows = await database.select().from(queuedFileDeletions);
      return rows.map((row) => row.accountId);
    },

    async completeFileDeletion(accountId) {
      await database.delete(queuedFileDeletions).where(eq(queuedFileDeletions.accountId, accountId));
    },

    async deleteExpiredRows({ now, tokensIssuedBefore }) {
      await database.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
      await database.delete(appliedPushes).where(lte(appliedPushes.expiresAt, now));
      await database.delete(tokens).where(lte(tokens.issuedAt, tokensIssuedBefore));
    },

    rotateEpochs: (now) =>
      database.transaction(async (transaction) => {
        await transaction.update(accounts).set({ epoch: sql`gen_random_uuid()`, resetCodeHash: null });
        await transaction.delete(tokens);
        // Retention restarts, because a client deleted in the backup may have been restored since.
        await transaction
          .update(records)
          .set({ deletedAt: now.toISOString() })
          .where(sql`deleted_at IS NOT NULL AND NOT purged`);
      }),

    async checkConnection() {
      await pool.query('SELECT 1');
    },

    close: () => pool.end(),
  };
}
