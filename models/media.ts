import type { JsonObject } from '~/models/json';

/** Applies when adding a photo. A sync merge keeps every photo, so a record can hold more. */
export const MAX_PHOTOS_PER_ASSESSMENT = 6;
export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

export type MediaKind = 'photo' | 'signature';
export type UploadState = 'pending' | 'uploaded' | 'failed';

export const MEDIA_CONTENT_TYPES = { photo: 'image/jpeg', signature: 'image/png' } as const;

/** A file on this device. Records refer to it by `id`, which is also its id on the server. */
export interface MediaAsset {
  id: string;
  clientId: string;
  kind: MediaKind;
  /** Relative to the account's media directory, whose absolute path changes when iOS updates the app. */
  localPath: string;
  uploadState: UploadState;
}

/** Returns the ids of the files that a record body or a form draft refers to. */
export function getMediaIds({ photoIds, clientSignatureId, proSignatureId }: JsonObject): string[] {
  const candidates: unknown[] = [photoIds, clientSignatureId, proSignatureId].flat();
  return candidates.filter((id) => typeof id === 'string');
}
