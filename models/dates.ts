import { addDays } from 'date-fns/addDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day without a time zone, as YYYY-MM-DD. */
export type DateString = string;

/** A point in time, as an ISO 8601 string. */
export type Instant = string;

/** Returns the calendar day of `date` in the local time zone. */
export function toDateString(date: Date): DateString {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Parses an instant, or a calendar day as local midnight. `new Date('2027-01-07')` would be midnight UTC. */
export function toLocalDate(value: DateString | Instant): Date {
  return parseISO(value);
}

export function calculateAge(birthDate: DateString, now: Date): number {
  return differenceInYears(now, toLocalDate(birthDate));
}

/** Returns the same local time of day on another day, also across a daylight-saving change. */
export function moveToDay(time: Date, day: Date): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
}

export function addCalendarDays(day: DateString, dayCount: number): DateString {
  return toDateString(addDays(toLocalDate(day), dayCount));
}
