import type { Readable } from 'node:stream';

/** Where the bytes of photos and signatures are kept. Ids are validated before they reach it. */
export interface MediaStorage {
  /** Returns a new local path at which an upload can be received and checked. */
  createStagingPath(): string;
  /** Deletes staged uploads that a crashed process left behind. */
  deleteStaleStagedFiles(): Promise<void>;
  /** Stores a staged file durably under its id. */
  commitFile(stagingPath: string, accountId: string, mediaId: string): Promise<void>;
  /** Returns null when the file does not exist. */
  openFile(accountId: string, mediaId: string): Promise<Readable | null>;
  deleteFile(accountId: string, mediaId: string): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
}
