import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { millisecondsInHour } from 'date-fns/constants';

import type { MediaStorage } from './media-storage';

const PRIVATE_DIRECTORY = { recursive: true, mode: 0o700 };

/** Makes a rename inside `directory` survive a power loss. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Stores each file as `<rootDirectory>/<account id>/<media id>`. */
export async function openDirectoryStorage(rootDirectory: string): Promise<MediaStorage> {
  const stagingDirectory = join(rootDirectory, 'staging');
  await mkdir(stagingDirectory, PRIVATE_DIRECTORY);

  return {
    createStagingPath: () => join(stagingDirectory, `${Date.now()}_${randomUUID()}`),

    async deleteStaleStagedFiles() {
      for (const fileName of await readdir(stagingDirectory)) {
        const ageMs = Date.now() - Number.parseInt(fileName, 10);
        if (ageMs > millisecondsInHour) await rm(join(stagingDirectory, fileName), { force: true });
      }
    },

    async commitFile(stagingPath, accountId, mediaId) {
      const accountDirectory = join(rootDirectory, accountId);
      await mkdir(accountDirectory, PRIVATE_DIRECTORY);
      await rename(stagingPath, join(accountDirectory, mediaId));
      await flushDirectory(accountDirectory);
    },

    async openFile(accountId, mediaId) {
      try {
        return (await open(join(rootDirectory, accountId, mediaId))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deleteFile: (accountId, mediaId) => rm(join(rootDirectory, accountId, mediaId), { force: true }),
    deleteAccountFiles: (accountId) => rm(join(rootDirectory, accountId), { recursive: true, force: true }),
  };
}
