import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '~/models/dates';

export type Entitlement = 'trial' | 'active' | 'expired';

/** How long the store's last "active" answer counts when it cannot be asked again. */
const STORE_GRACE_MS = 3 * millisecondsInDay;

/** Home mentions the trial when this many days or fewer are left. */
export const TRIAL_NOTICE_DAYS = 3;

export interface EntitlementInputs {
  trialEndsAt: Instant;
  /** When the store last answered, if that answer was "active". Otherwise null. */
  subscriptionConfirmedAt: Instant | null;
  /** True while the store is being asked. The grace period applies only once that has failed. */
  isAwaitingStore: boolean;
}

/** A started day counts as a day. */
export function getTrialDaysLeft(trialEndsAt: Instant, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / millisecondsInDay));
}

export function resolveEntitlement(
  { trialEndsAt, subscriptionConfirmedAt, isAwaitingStore }: EntitlementInputs,
  now: Date,
): Entitlement {
  if (subscriptionConfirmedAt !== null) {
    const answerAgeMs = now.getTime() - Date.parse(subscriptionConfirmedAt);
    if (isAwaitingStore || answerAgeMs <= STORE_GRACE_MS) return 'active';
  }
  return getTrialDaysLeft(trialEndsAt, now) > 0 ? 'trial' : 'expired';
}
