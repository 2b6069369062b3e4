import type { FileDirectory, FileStorage } from '~/services/platform';

function ignoreMissingEntry(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function openDirectory(directoryName: string): FileDirectory {
  const directory = navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(directoryName, { create: true }));
  const urisByName = new Map<string, string>();
  const findFile = async (name: string) =>
    (await directory).getFileHandle(name).then((handle) => handle.getFile(), ignoreMissingEntry);

  return {
    async writeFile(name, bytes) {
      const stream = await (await (await directory).getFileHandle(name, { create: true })).createWritable();
      await stream.write(new Uint8Array(bytes));
      await stream.close();
    },
    async readFile(name) {
      const file = await findFile(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    async getFileUri(name) {
      const file = await findFile(name);
      // A file is empty until its first write has completed.
      if (!file?.size) return null;
      if (!urisByName.has(name)) urisByName.set(name, URL.createObjectURL(file));
      return urisByName.get(name) ?? null;
    },
    listFiles: async () =>
      Array.fromAsync(((await directory) as unknown as { keys(): AsyncIterable<string> }).keys()),
    deleteFile: async (name) => void (await (await directory).removeEntry(name).catch(ignoreMissingEntry)),
  };
}

/** Files in the origin private file system. Temporary files are object URLs, which end with the page. */
export const browserFileStorage: FileStorage = {
  openDirectory,
  async deleteDirectory(name) {
    await (
      await navigator.storage.getDirectory()
    )
      .removeEntry(name, { recursive: true })
      .catch(ignoreMissingEntry);
  },
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  clearTemporaryFiles: async () => undefined,
};
