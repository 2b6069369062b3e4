import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform, Unsubscribe } from '~/services/platform';

import { clearRefusals } from './pending-work';
import { monitorSlowCalls } from './slow-call-monitor';
import type { SyncContext } from './sync-context';
import { runSync } from './sync-run';
import { readSyncState, updateSyncState } from './sync-state';
import { readPendingCounts, type SyncStatus } from './sync-status';

/** Lets the screen read and draw a save before sync uses the database. */
const SAVE_DELAY_MS = 600;
const FIRST_RETRY_DELAY_MS = 2000;
/** The longest retry delay, and the interval at which an idle app looks for changes from other devices. */
const MAX_DELAY_MS = 120_000;

export interface SyncService {
  status: StoreApi<SyncStatus>;
  /** Syncs at once, and from then on after each save, on resume, on reconnect and after a failure. */
  start(): void;
  /** Also offers refused items again. Resolves when sync is idle; failures are reported through `status`. */
  syncNow(): Promise<void>;
  /** Downloads this file before the others. */
  prioritizeMedia(id: string): void;
  /** Resolves once sync no longer uses the database. */
  stop(): Promise<void>;
}

interface SyncServiceOptions extends Omit<SyncContext, 'writerId'>, Pick<Platform, 'network' | 'lifecycle'> {
  /** True right after sign-up, when there is nothing to download. */
  isNewAccount: boolean;
}

/** Doubles with each attempt. The jitter spreads the retries of many devices after an outage. */
function getRetryDelayMs(attemptIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS) * (0.75 + Math.random() / 4);
}

async function readInitialStatus({ database, clock, isNewAccount }: SyncServiceOptions): Promise<SyncStatus> {
  if (isNewAccount) await updateSyncState(database, { lastPulledAt: clock.now().toISOString() });
  return {
    hasNetwork: true,
    isSlow: false,
    hasLastRunFailed: false,
    isSyncing: false,
    lastPulledAt: (await readSyncState(database)).lastPulledAt,
    pullProgress: 0,
    pendingDownloadCount: 0,
    ...(await readPendingCounts(database)),
  };
}

/** Decides when sync runs, and runs one sync at a time. */
export async function createSyncService(options: SyncServiceOptions): Promise<SyncService> {
  const { database, changes, network, lifecycle } = options;
  const initialStatus = await readInitialStatus(options);
  const status = createStore(() => initialStatus);
  const api = monitorSlowCalls(options.api, (isSlow) => status.setState({ isSlow }));
  const context: SyncContext = { ...options, api, writerId: options.createId() };
  const priorityMediaIds = new Set<string>();

  let subscriptions: Unsubscribe[] = [];
  let activeLoop: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunRequested = false;
  let isStopped = false;
  let retryCount = 0;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (subscriptions.length > 0) timer = setTimeout(() => void requestRun(), delayMs);
  }

  async function runUntilIdle(): Promise<void> {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      await runSync(context, {
        status,
        priorityMediaIds,
        shouldYield: () => isRunRequested || isStopped,
      }).catch(() => status.setState({ hasLastRunFailed: true }));
    }
    activeLoop = null;
    status.setState({ isSyncing: false });

    const { hasLastRunFailed, pendingDownloadCount } = status.getState();
    const needsRetry = hasLastRunFailed || pendingDownloadCount > 0;
    scheduleRun(needsRetry ? getRetryDelayMs(retryCount) : MAX_DELAY_MS);
    retryCount = needsRetry ? retryCount + 1 : 0;
  }

  async function requestRun(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    isRunRequested = true;
    status.setState({ isSyncing: true });
    activeLoop ??= runUntilIdle();
    await activeLoop;
  }

  async function syncNow(): Promise<void> {
    status.setState({ isSyncing: true });
    // If the database is failing, the run fails too and reports it.
    await clearRefusals(database).catch(() => undefined);
    await requestRun();
  }

  function handleLocalChange(): void {
    status.setState({ isSyncing: true });
    readPendingCounts(database).then(status.setState, () => undefined);
    if (activeLoop) isRunRequested = true;
    else scheduleRun(SAVE_DELAY_MS);
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    const hasReconnected = hasNetwork && !status.getState().hasNetwork;
    status.setState({ hasNetwork });
    if (hasReconnected) restartBackoff();
  }

  function restartBackoff(): void {
    retryCount = 0;
    void requestRun();
  }

  return {
    status,
    syncNow,
    prioritizeMedia: (id) => void priorityMediaIds.add(id),
    start() {
      subscriptions = [
        changes.subscribe(({ origin }) => origin === 'local' && handleLocalChange()),
        network.subscribe(handleNetworkChange),
        lifecycle.subscribeToResume(restartBackoff),
      ];
      void syncNow();
    },
    async stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      clearTimeout(timer);
      await activeLoop;
    },
  };
}
