import type { DateString } from '~/models/dates';

export interface BirthDateParts {
  day: string;
  month: string;
  year: string;
}

/** Reads a two-digit year as the latest year with those digits that is not in the future: "58" is 1958. */
function expandYear(year: string, today: DateString): string {
  if (year.length !== 2) return year;
  const century = Number(today.slice(0, 2));
  return `${year <= today.slice(2, 4) ? century : century - 1}${year}`;
}

/** Returns null when all parts are blank. Incomplete parts give a string that fails date validation. */
export function joinBirthDate({ day, month, year }: BirthDateParts, today: DateString): string | null {
  if (day + month + year === '') return null;
  return [expandYear(year, today), month && month.padStart(2, '0'), day && day.padStart(2, '0')].join('-');
}

export function splitBirthDate(value: string | null): BirthDateParts {
  const [year = '', month = '', day = ''] = (value ?? '').split('-');
  return { day, month, year };
}
