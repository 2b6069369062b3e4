import type { RecordKey } from '~/models/records';
import type { SyncRecord } from '~/models/sync/wire';

export interface Account {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  createdAt: Date;
  trialEndsAt: Date;
  /** The version of the account's most recently written record. */
  lastVersion: number;
  epoch: string;
  resetCodeHash: string | null;
  resetCodeExpiresAt: Date | null;
  resetAttemptCount: number;
}

/** The hashes of an access token and its refresh token. Each refresh adds a generation to the session. */
export interface Token {
  refreshHash: string;
  accessHash: string;
  accountId: string;
  sessionId: string;
  generation: number;
  issuedAt: Date;
}

export interface MediaEntry {
  id: string;
  contentType: string;
  sha256: string;
  byteCount: number;
  /** Until this time, the file is kept even if no record refers to it. */
  keepUntil: Date;
}

export interface VersionRange {
  after: number;
  through: number;
  excludedWriterId?: string;
}

/** Reads and writes one account's rows while holding that account's lock. */
export interface AccountTransaction {
  /** The account as it was when the lock was taken. */
  account: Account;
  updateAccount(changes: Partial<Account>): Promise<void>;
  /** Deletes all rows of the account, keeps its refresh hashes and queues the deletion of its files. */
  deleteAccount(): Promise<void>;

  listTokens(): Promise<Token[]>;
  insertToken(token: Token): Promise<void>;
  deleteTokens(tokens: Token[]): Promise<void>;

  /** Returns false when `pushId` was already registered. */
  registerPush(pushId: string, expiresAt: Date): Promise<boolean>;
  findRecords(keys: RecordKey[]): Promise<SyncRecord[]>;
  listPurgedClientIds(): Promise<string[]>;
  /** Lists records that are not yet purged and were deleted at or before `cutoff`. */
  listDeletedRecords(cutoff: Date): Promise<SyncRecord[]>;
  putRecords(records: SyncRecord[], writerId?: string): Promise<void>;
  /** Deletes a client's records, except the client record itself, and returns the media ids they referred to. */
  deleteClientRecords(clientId: string): Promise<string[]>;

  findMedia(id: string): Promise<MediaEntry | null>;
  insertMedia(entry: MediaEntry): Promise<void>;
  setMediaKeepUntil(ids: string[], keepUntil: Date): Promise<void>;
  /** Deletes the entries past `keepUntil` that no record refers to, and returns their ids. */
  deleteUnreferencedMedia(now: Date): Promise<string[]>;
}

/** Persistence without rules. The rules are in auth/, sync/ and media/, so every implementation shares them. */
export interface Store {
  /** Runs `task` atomically, after any other task of that account. Throws HttpError if the account is missing. */
  withAccountLock<Result>(
    accountId: string,
    task: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result>;

  /** Returns false when the e-mail address is taken. */
  insertAccount(account: Account): Promise<boolean>;
  findAccount(field: 'id' | 'email', value: string): Promise<Account | null>;
  listAccountIds(): Promise<string[]>;
  findToken(field: 'accessHash' | 'refreshHash', hash: string): Promise<Token | null>;
  isDeletedAccountToken(refreshHash: string): Promise<boolean>;

  /** Counts an attempt and returns the total. A counter that has expired restarts with `expiresAt`. */
  incrementAttemptCount(key: string, window: { now: Date; expiresAt: Date }): Promise<number>;
  clearAttemptCount(key: string): Promise<void>;

  /** Lists the versions in a range, in order, with the size of each record's body. */
  listRecordSizes(accountId: string, range: VersionRange): Promise<{ version: number; byteCount: number }[]>;
  /** Lists the records in a range, in version order. */
  listRecords(accountId: string, range: VersionRange): Promise<SyncRecord[]>;

  /** Lists the deleted accounts whose files may still exist. */
  listQueuedFileDeletions(): Promise<string[]>;
  completeFileDeletion(accountId: string): Promise<void>;
  deleteExpiredRows(cutoffs: { now: Date; tokensIssuedBefore: Date }): Promise<void>;

  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
