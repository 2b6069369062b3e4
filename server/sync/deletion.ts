import { getMediaIds } from '~/models/media';
import { getPurgeCutoff } from '~/models/retention';
import { createTombstone } from '~/models/sync/resolve-record';

import type { ServerContext } from '../context';
import { HttpError } from '../http-error';
import { applyRecord } from './apply-record';
import { createChangeSet } from './change-set';

export function softDeleteClient(
  { store, clock }: ServerContext,
  accountId: string,
  clientId: string,
): Promise<void> {
  return store.withAccountLock(accountId, async (transaction) => {
    const receivedAt = clock.now().toISOString();
    const key = { type: 'client', id: clientId } as const;
    const changeSet = createChangeSet(transaction, clock.now());
    await changeSet.loadRecords([key]);
    const client = changeSet.getRecord(key);
    if (!client) throw new HttpError('not_found', `No client with id ${clientId}`);
    applyRecord(
      changeSet,
      { ...client, updatedAt: receivedAt, deletedAt: receivedAt, data: {} },
      { receivedAt },
    );
    await changeSet.commit();
  });
}

/** Replaces the records whose retention has ended with tombstones, then deletes the files that nothing refers to. */
export async function purgeAccountData(
  { store, mediaStorage, clock }: ServerContext,
  accountId: string,
): Promise<void> {
  const now = clock.now();
  await store.withAccountLock(accountId, async (transaction) => {
    const changeSet = createChangeSet(transaction, now);
    for (const record of await transaction.listDeletedRecords(getPurgeCutoff(now))) {
      changeSet.stageRecord(createTombstone(record, now.toISOString()));
      await transaction.setMediaKeepUntil(getMediaIds(record.data), now);
    }
    await changeSet.commit();
  });
  // A separate transaction: files go only after the purge has committed, and their rows only after the files.
  await store.withAccountLock(accountId, async (transaction) => {
    for (const mediaId of await transaction.deleteUnreferencedMedia(now))
      await mediaStorage.deleteFile(accountId, mediaId);
  });
}
