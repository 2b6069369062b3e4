import { createMissingAccountError } from '~/server/http-error';
import type { AccountTransaction, Store, VersionRange } from '~/server/store/store';
import { createTaskQueue } from '~/services/task-queue';

import type { MemoryState } from './memory-state';
import { createMemoryTransaction } from './memory-transaction';

/** The Store of the stand-in server. `onChange` is called after each change that should outlive the process. */
export function createMemoryStore(state: MemoryState, onChange: () => void = () => undefined): Store {
  const enqueueTask = createTaskQueue();
  const listAccounts = () => [...state.accounts.values()].map((entry) => entry.account);

  async function runTransaction<Result>(
    accountId: string,
    task: (transaction: AccountTransaction) => Promise<Result>,
  ) {
    const current = state.accounts.get(accountId);
    if (!current) throw createMissingAccountError();
    const next = {
      ...current,
      records: new Map(current.records),
      media: new Map(current.media),
      pushExpiryById: new Map(current.pushExpiryById),
    };
    let isDeleted = false;
    const result = await task(createMemoryTransaction(next, () => (isDeleted = true)));

    if (isDeleted) {
      state.accounts.delete(accountId);
      state.queuedFileDeletions.add(accountId);
      for (const token of next.tokens) state.deletedAccountTokens.add(token.refreshHash);
    } else {
      state.accounts.set(accountId, next);
    }
    onChange();
    return result;
  }

  function listRecords(accountId: string, { after, through, excludedWriterId }: VersionRange) {
    return [...(state.accounts.get(accountId)?.records.values() ?? [])]
      .filter(({ writerId }) => excludedWriterId === undefined || writerId !== excludedWriterId)
      .map((entry) => entry.record)
      .filter((record) => record.remoteVersion > after && record.remoteVersion <= through)
      .sort((first, second) => first.remoteVersion - second.remoteVersion);
  }

  return {
    withAccountLock: (accountId, task) => enqueueTask(() => runTransaction(accountId, task)),

    async insertAccount(account) {
      if (listAccounts().some((other) => other.email === account.email)) return false;
      state.accounts.set(account.id, {
        account,
        tokens: [],
        records: new Map(),
        media: new Map(),
        pushExpiryById: new Map(),
      });
      return true;
    },
    findAccount: async (field, value) => listAccounts().find((account) => account[field] === value) ?? null,
    listAccountIds: async () => [...state.accounts.keys()],
    findToken: async (field, hash) =>
      [...state.accounts.values()].flatMap((entry) => entry.tokens).find((token) => token[field] === hash) ??
      null,
    isDeletedAccountToken: async (refreshHash) => state.deletedAccountTokens.has(refreshHash),

    async incrementAttemptCount(key, { now, expiresAt }) {
      const previous = state.attemptCounters.get(key);
      const counter =
        previous && previous.expiresAt > now
          ? { ...previous, count: previous.count + 1 }
          : { count: 1, expiresAt };
      state.attemptCounters.set(key, counter);
      return counter.count;
    },
    clearAttemptCount: async (key) => void state.attemptCounters.delete(key),

    listRecordSizes: async (accountId, range) =>
      listRecords(accountId, range).map((record) => ({
        version: record.remoteVersion,
        byteCount: Buffer.byteLength(JSON.stringify(record.data)),
      })),
    listRecords: async (accountId, range) => listRecords(accountId, range),

    listQueuedFileDeletions: async () => [...state.queuedFileDeletions],
    async completeFileDeletion(accountId) {
      state.queuedFileDeletions.delete(accountId);
      onChange();
    },
    deleteExpiredRows: ({ now, tokensIssuedBefore }) =>
      enqueueTask(async () => {
        state.attemptCounters = new Map(
          [...state.attemptCounters].filter(([, counter]) => counter.expiresAt > now),
        );
        for (const entry of state.accounts.values()) {
          entry.tokens = entry.tokens.filter((token) => token.issuedAt > tokensIssuedBefore);
          entry.pushExpiryById = new Map(
            [...entry.pushExpiryById].filter(([, expiresAt]) => expiresAt > now),
          );
        }
      }),

    checkConnection: async () => undefined,
    close: () => enqueueTask(async () => onChange()),
  };
}
