import { millisecondsInHour } from 'date-fns/constants';

import { REFRESH_TOKEN_TTL_MS } from './auth/sessions';
import type { ServerContext } from './context';
import { deleteAccountFiles } from './media/media-files';
import { purgeAccountData } from './sync/deletion';

interface MaintenanceOptions {
  /** Receives the failure of one account, after which the others are still processed. */
  onError: (error: unknown) => void;
  signal?: AbortSignal;
}

/** Every step is idempotent and holds the account's lock, so several server processes can run it at once. */
export async function runMaintenance(
  context: ServerContext,
  { onError, signal }: MaintenanceOptions,
): Promise<void> {
  const { store, mediaStorage, clock } = context;
  for (const accountId of await store.listQueuedFileDeletions())
    await deleteAccountFiles(context, accountId).catch(onError);
  for (const accountId of await store.listAccountIds()) {
    if (signal?.aborted) return;
    await purgeAccountData(context, accountId).catch(onError);
  }
  const now = clock.now();
  await store.deleteExpiredRows({ now, tokensIssuedBefore: new Date(now.getTime() - REFRESH_TOKEN_TTL_MS) });
  await mediaStorage.deleteStaleStagedFiles();
}

/** Runs maintenance now and then hourly. The returned function stops it and waits for the current run. */
export function scheduleMaintenance(
  context: ServerContext,
  onError: MaintenanceOptions['onError'],
): () => Promise<void> {
  const controller = new AbortController();
  const startRun = () => runMaintenance(context, { onError, signal: controller.signal }).catch(onError);
  let currentRun = startRun();
  const timer = setInterval(() => {
    currentRun = currentRun.then(startRun);
  }, millisecondsInHour);

  return () => {
    clearInterval(timer);
    controller.abort();
    return currentRun;
  };
}
