import { type DateString, type Instant, toDateString, toLocalDate } from '~/models/dates';

import type { AppRecord, EntryType } from './index';

/** Returns when an entry took place: a calendar day for assessments and notes, an instant for the others. */
export function getEntryDate(entry: AppRecord<EntryType>): DateString | Instant {
  switch (entry.type) {
    case 'consultation':
      return entry.data.at;
    case 'appointment':
      return entry.data.startAt;
    case 'consentForm':
      return entry.data.clientSignedAt ?? entry.data.createdAt ?? entry.updatedAt;
    default:
      return entry.data.date;
  }
}

/** Returns the local calendar day of an entry. */
export function getEntryDay(entry: AppRecord<EntryType>): DateString {
  return toDateString(toLocalDate(getEntryDate(entry)));
}

/** Returns a key that sorts, as text, entries without a time of day: by date and then by creation. */
export function getChronologyKey({
  date,
  createdAt,
}: {
  date: DateString;
  createdAt: Instant | null;
}): string {
  return `${date} ${createdAt ?? ''}`;
}
