import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileDirectory, FileStorage } from '~/services/platform';

/** Where expo-camera, expo-image-manipulator and expo-print write. The picker's files can await recovery. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'Print'];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });

  function findFile(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }

  return {
    async writeFile(name, bytes) {
      // The final name appears only once the content is complete.
      const partialFile = new File(directory, `${name}.partial`);
      partialFile.write(bytes);
      await partialFile.move(new File(directory, name), { overwrite: true });
    },
    readFile: async (name) => findFile(name)?.bytes() ?? null,
    getFileUri: async (name) => findFile(name)?.uri ?? null,
    // Directory's own listing is synchronous, and would block the interface on a large directory.
    listFiles: () => readDirectoryAsync(directory.uri),
    deleteFile: async (name) => findFile(name)?.delete(),
  };
}

export const fileStorage: FileStorage = {
  openDirectory,
  deleteDirectory: async (name) => deleteIfExists(new Directory(Paths.document, name)),
  deleteTemporaryFile(uri) {
    // Never an original in the phone's library.
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
