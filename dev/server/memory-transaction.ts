import { getMediaIds } from '~/models/media';
import { serializeRecordKey } from '~/models/records';
import type { AccountTransaction } from '~/server/store/store';

import type { AccountState } from './memory-state';

export function createMemoryTransaction(state: AccountState, deleteAccount: () => void): AccountTransaction {
  const listRecords = () => [...state.records.values()].map((entry) => entry.record);

  return {
    account: state.account,
    async updateAccount(changes) {
      state.account = { ...state.account, ...changes };
    },
    deleteAccount: async () => deleteAccount(),

    listTokens: async () => state.tokens,
    async insertToken(token) {
      state.tokens = [...state.tokens, token];
    },
    async deleteTokens(revokedTokens) {
      state.tokens = state.tokens.filter((token) => !revokedTokens.includes(token));
    },

    async registerPush(pushId, expiresAt) {
      if (state.pushExpiryById.has(pushId)) return false;
      state.pushExpiryById.set(pushId, expiresAt);
      return true;
    },
    findRecords: async (keys) =>
      keys.flatMap((key) => state.records.get(serializeRecordKey(key))?.record ?? []),
    listPurgedClientIds: async () =>
      listRecords()
        .filter((record) => record.type === 'client' && record.purged)
        .map((record) => record.id),
    listDeletedRecords: async (cutoff) =>
      listRecords().filter(
        (record) => !record.purged && record.deletedAt !== null && new Date(record.deletedAt) <= cutoff,
      ),
    async putRecords(records, writerId) {
      for (const record of records)
        state.records.set(serializeRecordKey(record), { record: { purged: false, ...record }, writerId });
    },
    async deleteClientRecords(clientId) {
      const records = listRecords().filter(
        (record) => record.clientId === clientId && record.type !== 'client',
      );
      for (const record of records) state.records.delete(serializeRecordKey(record));
      return records.flatMap((record) => getMediaIds(record.data));
    },

    findMedia: async (id) => state.media.get(id) ?? null,
    async insertMedia(entry) {
      state.media.set(entry.id, entry);
    },
    async setMediaKeepUntil(ids, keepUntil) {
      for (const entry of ids.flatMap((id) => state.media.get(id) ?? []))
        state.media.set(entry.id, { ...entry, keepUntil });
    },
    async deleteUnreferencedMedia(now) {
      const referencedIds = new Set(listRecords().flatMap((record) => getMediaIds(record.data)));
      const entries = [...state.media.values()].filter(
        (entry) => entry.keepUntil <= now && !referencedIds.has(entry.id),
      );
      for (const entry of entries) state.media.delete(entry.id);
      return entries.map((entry) => entry.id);
    },
  };
}
