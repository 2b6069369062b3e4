import type { Database } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';
import type { Platform } from '~/services/platform';
import { createTaskQueue } from '~/services/task-queue';

import type { MediaStore } from './media-store';

const PHOTO_ENCODING = { maxEdge: 2000, quality: 0.8 };
const THUMBNAIL_ENCODING = { maxEdge: 480, quality: 0.7 };
const PICKER_FORM_KEY = 'photoPickerForm';

export interface JpegEncoding {
  maxEdge: number;
  quality: number;
}

export interface ImageEncoder {
  /** Re-encodes any image as an upright JPEG without metadata. It shrinks to `maxEdge` and never enlarges. */
  encodeJpeg(uri: string, encoding: JpegEncoding): Promise<Uint8Array>;
}

export interface PhotoSources {
  requestCameraPermission(): Promise<boolean>;
  /** Returns temporary files. The system picker needs no permission. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Returns what was picked if Android ended the app while the picker was open. */
  takeInterruptedPicks(): Promise<string[]>;
  openSystemSettings(): Promise<void>;
}

interface PhotoLibraryOptions extends Pick<Platform, 'createId' | 'files'> {
  database: Database;
  media: MediaStore;
  imageEncoder: ImageEncoder;
  photoSources: PhotoSources;
}

/** Shared by all callers, so that only one full-size photo is decoded at a time. */
const enqueueEncoding = createTaskQueue();

export function createPhotoLibrary({
  database,
  media,
  imageEncoder,
  photoSources,
  files,
  createId,
}: PhotoLibraryOptions) {
  async function createThumbnail(id: string, fileName: string): Promise<string | null> {
    // An earlier task in the queue may have written the same thumbnail.
    const existingUri = await media.directory.getFileUri(fileName);
    if (existingUri) return existingUri;
    const photoUri = await media.getMediaUri(id);
    if (!photoUri) return null;
    await media.directory.writeFile(fileName, await imageEncoder.encodeJpeg(photoUri, THUMBNAIL_ENCODING));
    // The photo may have been deleted during the encoding.
    if (!(await media.getMediaUri(id))) await media.directory.deleteFile(fileName);
    return media.directory.getFileUri(fileName);
  }

  return {
    /** Stores a camera or library file as a photo of the client, deletes that file and returns the photo's id. */
    async importPhoto(temporaryUri: string, clientId: string): Promise<string> {
      const id = createId();
      try {
        const bytes = await enqueueEncoding(() => imageEncoder.encodeJpeg(temporaryUri, PHOTO_ENCODING));
        await media.addMedia({ id, clientId, kind: 'photo', bytes });
      } finally {
        files.deleteTemporaryFile(temporaryUri);
      }
      return id;
    },

    /** Creates the thumbnail on first use. Returns null when the photo is not on this device. */
    async getThumbnailUri(id: string): Promise<string | null> {
      const fileName = `${id}.thumbnail.jpg`;
      return (
        (await media.directory.getFileUri(fileName)) ?? enqueueEncoding(() => createThumbnail(id, fileName))
      );
    },

    /** `formKey` is stored first, so that an interrupted pick can only return to the form that started it. */
    async pickFromLibrary(formKey: string, maxCount: number): Promise<string[]> {
      await writeMetadata(database, PICKER_FORM_KEY, formKey);
      return photoSources.pickFromLibrary(maxCount);
    },

    async takeInterruptedPicks(formKey: string): Promise<string[]> {
      return (await readMetadata(database, PICKER_FORM_KEY)) === formKey
        ? photoSources.takeInterruptedPicks()
        : [];
    },
  };
}
