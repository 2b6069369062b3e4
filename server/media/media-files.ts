import { rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../context';
import { HttpError } from '../http-error';
import { receiveImage } from './receive-image';

/** How long an upload may wait for a record that refers to it. */
const UNREFERENCED_GRACE_HOURS = 7 * 24;

interface Upload {
  id: string;
  contentType: string;
  body: Readable;
}

/** Repeatable with the same bytes, which also replaces a file missing after a restore. Other bytes are refused. */
export async function storeMedia(
  { store, mediaStorage, clock }: ServerContext,
  accountId: string,
  { id, contentType, body }: Upload,
): Promise<void> {
  const stagingPath = mediaStorage.createStagingPath();
  try {
    const image = await receiveImage(body, stagingPath, contentType);
    await store.withAccountLock(accountId, async (transaction) => {
      const existing = await transaction.findMedia(id);
      if (existing && existing.sha256 !== image.sha256) {
        throw new HttpError('media_conflict', `Media ${id} exists with different content`);
      }
      await mediaStorage.commitFile(stagingPath, accountId, id);
      if (existing) return;
      await transaction.insertMedia({
        id,
        contentType,
        ...image,
        keepUntil: addHours(clock.now(), UNREFERENCED_GRACE_HOURS),
      });
    });
  } finally {
    await rm(stagingPath, { force: true });
  }
}

export async function openMedia({ store, mediaStorage }: ServerContext, accountId: string, id: string) {
  const entry = await store.withAccountLock(accountId, (transaction) => transaction.findMedia(id));
  const stream = entry && (await mediaStorage.openFile(accountId, id));
  if (!entry || !stream) throw new HttpError('not_found', `No media with id ${id}`);
  return { entry, stream };
}

/** Completes a queued deletion. Maintenance repeats it if the process stops first. */
export async function deleteAccountFiles(
  { store, mediaStorage }: ServerContext,
  accountId: string,
): Promise<void> {
  await mediaStorage.deleteAccountFiles(accountId);
  await store.completeFileDeletion(accountId);
}
