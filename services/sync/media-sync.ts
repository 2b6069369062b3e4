import type { UploadState } from '~/models/media';
import { hasErrorCode } from '~/services/api/api-error';

import type { MediaReference } from './pending-work';
import type { SyncContext } from './sync-context';

/** Uploads one file. Returns false for a refusal, which is stored with its reason. Any other failure is thrown. */
export async function uploadFile(
  { api, database, media }: SyncContext,
  { id, kind }: MediaReference,
): Promise<boolean> {
  async function setUploadState(state: UploadState, refusalReason: string | null = null): Promise<boolean> {
    await database.execute('UPDATE media SET upload_state = ?, refusal_reason = ? WHERE id = ?', [
      state,
      refusalReason,
      id,
    ]);
    return state === 'uploaded';
  }

  const bytes = await media.readMedia(id);
  if (!bytes) return setUploadState('failed', 'file_missing');
  try {
    await api.uploadMedia(id, kind, bytes);
  } catch (error) {
    if (hasErrorCode(error, 'too_large', 'unsupported_media', 'media_conflict'))
      return setUploadState('failed', error.code);
    await setUploadState('failed');
    throw error;
  }
  return setUploadState('uploaded');
}

/** Downloads one file. Returns false when the device that created it has not uploaded it yet. */
export async function downloadFile({ api, media }: SyncContext, reference: MediaReference): Promise<boolean> {
  try {
    await media.addMedia({
      ...reference,
      bytes: await api.downloadMedia(reference.id),
      uploadState: 'uploaded',
    });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return false;
    throw error;
  }
}
