import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '~/models/dates';

/** How long a deleted record stays restorable, counted from when the server received the deletion. */
export const RETENTION_DAYS = 30;

/** Records deleted at or before the returned time are due for purging. */
export function getPurgeCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_DAYS * millisecondsInDay);
}

export function getRetentionDaysLeft(deletedAt: Instant, now: Date): number {
  const daysLeft = Math.ceil((Date.parse(deletedAt) - getPurgeCutoff(now).getTime()) / millisecondsInDay);
  return Math.min(RETENTION_DAYS, Math.max(0, daysLeft));
}
