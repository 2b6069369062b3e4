import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant } from '~/models/dates';
import { type Entitlement, getTrialDaysLeft, resolveEntitlement } from '~/models/entitlement';
import type { Billing } from '~/services/billing';
import type { Platform, Unsubscribe } from '~/services/platform';
import { rejectAfterTimeout } from '~/services/promises';
import { createTaskQueue } from '~/services/task-queue';

const STORE_TIMEOUT_MS = 15_000;

export interface EntitlementStatus {
  entitlement: Entitlement;
  trialDaysLeft: number;
  trialEndsAt: Instant;
}

export interface EntitlementMonitor {
  status: StoreApi<EntitlementStatus>;
  canEdit: () => boolean;
  /** Asks the store. If it does not answer, its last answer stays in force for the grace period. */
  checkSubscription(): Promise<Entitlement>;
  /** Checks the store and the server now and on every resume. Returns the function that stops it. */
  start(): Unsubscribe;
}

interface EntitlementMonitorOptions extends Pick<Platform, 'clock' | 'preferences' | 'lifecycle'> {
  billing: Billing | null;
  preferenceKey: string;
  trialEndsAt: Instant;
  fetchTrialEnd: () => Promise<Instant>;
}

export async function createEntitlementMonitor(
  options: EntitlementMonitorOptions,
): Promise<EntitlementMonitor> {
  const { clock, preferences, lifecycle, billing, preferenceKey, fetchTrialEnd } = options;
  const inputs = {
    trialEndsAt: options.trialEndsAt,
    isAwaitingStore: true,
    subscriptionConfirmedAt: await preferences.getItem(preferenceKey),
  };

  // Checks run one at a time, so that an older answer never replaces a newer one.
  const enqueueCheck = createTaskQueue();

  function computeStatus(): EntitlementStatus {
    const now = clock.now();
    const { trialEndsAt } = inputs;
    return {
      entitlement: resolveEntitlement(inputs, now),
      trialDaysLeft: getTrialDaysLeft(trialEndsAt, now),
      trialEndsAt,
    };
  }

  const status = createStore(computeStatus);

  function updateStatus(): Entitlement {
    status.setState(computeStatus());
    return status.getState().entitlement;
  }

  async function storeSubscriptionState(): Promise<void> {
    const isActive =
      billing !== null && (await rejectAfterTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS)) === 'active';
    const confirmedAt = isActive ? clock.now().toISOString() : null;
    inputs.subscriptionConfirmedAt = confirmedAt;
    await (confirmedAt
      ? preferences.setItem(preferenceKey, confirmedAt)
      : preferences.removeItem(preferenceKey));
  }

  function checkSubscription(): Promise<Entitlement> {
    return enqueueCheck(async () => {
      await storeSubscriptionState().catch(() => undefined);
      inputs.isAwaitingStore = false;
      return updateStatus();
    });
  }

  async function checkTrial(): Promise<void> {
    inputs.trialEndsAt = await fetchTrialEnd().catch(() => inputs.trialEndsAt);
    updateStatus();
  }

  function checkAll(): void {
    inputs.isAwaitingStore = status.getState().entitlement === 'active';
    void checkSubscription();
    void checkTrial();
  }

  return {
    status,
    checkSubscription,
    canEdit: () => updateStatus() !== 'expired',
    start() {
      checkAll();
      const unsubscribe = lifecycle.subscribeToResume(checkAll);
      const statusTimer = setInterval(updateStatus, millisecondsInMinute);
      // A tablet can stay in the foreground for longer than the grace period.
      const checkTimer = setInterval(checkAll, millisecondsInHour);
      return () => {
        unsubscribe();
        clearInterval(statusTimer);
        clearInterval(checkTimer);
      };
    },
  };
}
