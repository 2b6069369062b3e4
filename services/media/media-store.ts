import type { MediaAsset, MediaKind, UploadState } from '~/models/media';
import type { Database } from '~/services/db/database';
import { createEmitter, type Emitter } from '~/services/emitter';
import type { FileDirectory } from '~/services/platform';

const FILE_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', signature: 'png' };

/**
 * The files that a record or a draft refers to. A signature that is not uploaded also counts until its client is
 * purged: if its form lost a conflict, the server holds a copy of that form which this device has yet to pull.
 */
const REFERENCED_MEDIA_IDS = `
  SELECT ids.value FROM records, json_each(records.media_ids) AS ids WHERE records.media_ids IS NOT NULL
  UNION ALL
  SELECT ids.value FROM drafts, json_each(drafts.media_ids) AS ids WHERE drafts.media_ids IS NOT NULL
  UNION ALL
  SELECT media.id FROM media CROSS JOIN records ON records.id = media.client_id AND records.type = 'client'
  WHERE upload_state <> 'uploaded' AND kind = 'signature' AND NOT records.purged`;

export interface NewMedia extends Pick<MediaAsset, 'id' | 'clientId' | 'kind'> {
  bytes: Uint8Array;
  /** 'uploaded' for a file that came from the server. Defaults to 'pending'. */
  uploadState?: UploadState;
}

/** The account's photos and signatures on this device. */
export interface MediaStore {
  /** Holds the originals. A derived file named `<media id>.<suffix>` is deleted with its original. */
  directory: FileDirectory;
  /** Emits the id of each file that arrives on this device. */
  additions: Emitter<string>;
  addMedia(media: NewMedia): Promise<void>;
  /** Returns null when the file is not on this device. */
  getMediaUri(id: string): Promise<string | null>;
  /** Returns null when the file is not on this device. */
  readMedia(id: string): Promise<Uint8Array | null>;
  /** Deletes those of `candidateIds` that no record or draft refers to. */
  deleteUnreferenced(candidateIds: string[]): Promise<void>;
  /** Deletes every unreferenced file, except those added since launch, which an open form may still hold. */
  collectGarbage(): Promise<void>;
}

function getMediaIdOfFile(fileName: string): string {
  return fileName.split('.')[0] ?? fileName;
}

export function createMediaStore(database: Database, directory: FileDirectory): MediaStore {
  const addedIds = new Set<string>();
  const additions = createEmitter<string>();

  async function findLocalPath(id: string): Promise<string | null> {
    const [row] = await database.query<{ local_path: string }>('SELECT local_path FROM media WHERE id = ?', [
      id,
    ]);
    return row?.local_path ?? null;
  }

  async function deleteUnreferenced(candidateIds: string[]): Promise<void> {
    if (candidateIds.length === 0) return;
    const unreferencedIds = await database.runTransaction(async (transaction) => {
      const rows = await transaction.query<{ id: string }>(
        `SELECT value AS id FROM json_each(?) WHERE value NOT IN (${REFERENCED_MEDIA_IDS})`,
        [JSON.stringify(candidateIds)],
      );
      const ids = rows.map((row) => row.id);
      await transaction.execute('DELETE FROM media WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]);
      return new Set(ids);
    });
    if (unreferencedIds.size === 0) return;
    for (const fileName of await directory.listFiles()) {
      if (unreferencedIds.has(getMediaIdOfFile(fileName))) await directory.deleteFile(fileName);
    }
  }

  return {
    directory,
    additions,
    deleteUnreferenced,
    async addMedia({ id, clientId, kind, bytes, uploadState = 'pending' }) {
      const localPath = `${id}.${FILE_EXTENSIONS[kind]}`;
      addedIds.add(id);
      // The file comes first: a crash in between leaves an orphan for collectGarbage, never a row without a file.
      await directory.writeFile(localPath, bytes);
      await database.execute(
        'INSERT OR REPLACE INTO media (id, client_id, kind, local_path, upload_state) VALUES (?, ?, ?, ?, ?)',
        [id, clientId, kind, localPath, uploadState],
      );
      additions.emit(id);
    },
    async getMediaUri(id) {
      const localPath = await findLocalPath(id);
      return localPath === null ? null : directory.getFileUri(localPath);
    },
    async readMedia(id) {
      const localPath = await findLocalPath(id);
      return localPath === null ? null : directory.readFile(localPath);
    },
    async collectGarbage() {
      const storedIds = new Set((await directory.listFiles()).map(getMediaIdOfFile));
      await deleteUnreferenced([...storedIds].filter((id) => !addedIds.has(id)));
    },
  };
}
