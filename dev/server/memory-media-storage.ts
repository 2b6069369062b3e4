import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import type { MediaStorage } from '~/server/media/media-storage';

import type { MemoryState } from './memory-state';

export function createMemoryMediaStorage({ files }: MemoryState): MediaStorage {
  return {
    createStagingPath: () => join(tmpdir(), `lozana-upload-${randomUUID()}`),
    // The operating system clears its temporary directory.
    deleteStaleStagedFiles: async () => undefined,
    async commitFile(stagingPath, accountId, mediaId) {
      const bytes = await readFile(stagingPath);
      files.set(accountId, (files.get(accountId) ?? new Map<string, Buffer>()).set(mediaId, bytes));
    },
    async openFile(accountId, mediaId) {
      const bytes = files.get(accountId)?.get(mediaId);
      return bytes ? Readable.from(bytes) : null;
    },
    deleteFile: async (accountId, mediaId) => void files.get(accountId)?.delete(mediaId),
    deleteAccountFiles: async (accountId) => void files.delete(accountId),
  };
}
