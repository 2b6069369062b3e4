import type { SyncRecord } from '~/models/sync/wire';
import type { Account, MediaEntry, Token } from '~/server/store/store';

/** One account's rows. A transaction works on a shallow copy, so stored values are replaced and never mutated. */
export interface AccountState {
  account: Account;
  tokens: Token[];
  records: Map<string, { record: SyncRecord; writerId?: string }>;
  media: Map<string, MediaEntry>;
  pushExpiryById: Map<string, Date>;
}

export interface MemoryState {
  accounts: Map<string, AccountState>;
  attemptCounters: Map<string, { count: number; expiresAt: Date }>;
  deletedAccountTokens: Set<string>;
  queuedFileDeletions: Set<string>;
  /** Media bytes by account id and media id. */
  files: Map<string, Map<string, Buffer>>;
}

export function createMemoryState(): MemoryState {
  return {
    accounts: new Map(),
    attemptCounters: new Map(),
    deletedAccountTokens: new Set(),
    queuedFileDeletions: new Set(),
    files: new Map(),
  };
}
