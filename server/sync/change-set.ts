import { type RecordKey, serializeRecordKey } from '~/models/records';
import type { SyncRecord } from '~/models/sync/wire';

import type { AccountTransaction } from '../store/store';

/** Buffers one transaction's record writes and numbers them from the account's locked version counter. */
export interface ChangeSet {
  /** Loads records so that `getRecord` can return them. */
  loadRecords(keys: RecordKey[]): Promise<void>;
  getRecord(key: RecordKey): SyncRecord | undefined;
  /** Returns the record with its new version. */
  stageRecord(record: SyncRecord): SyncRecord;
  /** Writes the staged records. A client's tombstone also deletes her other records and releases their files. */
  commit(writerId?: string): Promise<void>;
}

export function createChangeSet(transaction: AccountTransaction, now: Date): ChangeSet {
  const loaded = new Map<string, SyncRecord>();
  const staged = new Map<string, SyncRecord>();
  let lastVersion = transaction.account.lastVersion;

  return {
    async loadRecords(keys) {
      for (const record of await transaction.findRecords(keys))
        loaded.set(serializeRecordKey(record), record);
    },

    getRecord(key) {
      const serializedKey = serializeRecordKey(key);
      return staged.get(serializedKey) ?? loaded.get(serializedKey);
    },

    stageRecord(record) {
      lastVersion += 1;
      const versioned = { ...record, remoteVersion: lastVersion };
      staged.set(serializeRecordKey(record), versioned);
      return versioned;
    },

    async commit(writerId) {
      const records = [...staged.values()];
      if (records.length === 0) return;
      await transaction.putRecords(records, writerId);
      await transaction.updateAccount({ lastVersion });
      for (const client of records.filter((record) => record.type === 'client' && record.purged)) {
        await transaction.setMediaKeepUntil(await transaction.deleteClientRecords(client.id), now);
      }
    },
  };
}
