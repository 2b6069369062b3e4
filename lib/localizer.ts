import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { Language } from '~/models/auth';
import { type DateString, type Instant, toLocalDate } from '~/models/dates';

import { i18n, TRANSLATIONS } from './i18n';

type DateValue = DateString | Instant | Date;

export interface RegionalSettings {
  regionCode: string | null;
  uses24HourClock: boolean | null;
  /** 0 for Sunday. */
  firstWeekday: number;
}

/** In January, "12 Dec" can only mean last month. */
const MAX_DAYS_WITHOUT_YEAR = 150;

const RELATIVE_DAY_KEYS = new Map<number, `common.${'yesterday' | 'today' | 'tomorrow'}`>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? toLocalDate(value) : value;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts of a summary line, skipping empty ones. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export type Localizer = ReturnType<typeof createLocalizer>;

/** Translates text and formats dates and numbers for one language and region. Relative days count from `today`. */
export function createLocalizer(language: Language, settings: RegionalSettings, today: DateString) {
  const t = i18n.getFixedT(language);
  const locale = settings.regionCode ? `${language}-${settings.regionCode}` : language;

  /**
   * Constructing an Intl format is slow, so each is built on first use. It formats in UTC with Date's own offset,
   * because after a time-zone change Hermes updates the zone of Intl but not that of Date.
   */
  function defineDateFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (value: DateValue) => {
      const date = toDate(value);
      format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return format.format(
        Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes()),
      );
    };
  }

  const clockOptions: Intl.DateTimeFormatOptions =
    settings.uses24HourClock === null ? {} : { hourCycle: settings.uses24HourClock ? 'h23' : 'h12' };
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const tenthsFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 });
  const formatDayAndMonth = defineDateFormat({ day: 'numeric', month: 'short' });
  const formatDate = defineDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekdayDate = defineDateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatWeekday = defineDateFormat({ weekday: 'short' });
  const formatMonthAndYear = defineDateFormat({ month: 'long', year: 'numeric' });
  const formatTime = defineDateFormat({ hour: 'numeric', minute: '2-digit', ...clockOptions });

  const startOfToday = toLocalDate(today);
  const countDaysFromToday = (value: DateValue) => differenceInCalendarDays(toDate(value), startOfToday);

  function findRelativeDay(value: DateValue): string | undefined {
    const key = RELATIVE_DAY_KEYS.get(countDaysFromToday(value));
    return key && t(key);
  }

  function formatShortDate(value: DateValue): string {
    const date = toDate(value);
    const isYearObvious =
      isSameYear(date, startOfToday) || Math.abs(countDaysFromToday(date)) <= MAX_DAYS_WITHOUT_YEAR;
    return isYearObvious ? formatDayAndMonth(date) : formatDate(date);
  }

  const formatRelativeDate = (value: DateValue) => findRelativeDay(value) ?? formatShortDate(value);
  const formatRelativeDateTime = (value: DateValue) => `${formatRelativeDate(value)}, ${formatTime(value)}`;

  return {
    ...settings,
    t,
    language,
    locale,
    today,
    messages: TRANSLATIONS[language],
    /** "12 Dec 2026" */
    formatDate,
    /** "12 Dec", with the year unless it is obvious. */
    formatShortDate,
    /** "today" or "12 Dec" */
    formatRelativeDate,
    formatTime,
    /** True where times end in AM or PM, and so need more width. */
    showsDayPeriod: () => !formatTime(new Date(2001, 0, 15, 23)).includes('23'),
    formatHour: defineDateFormat({ hour: 'numeric', ...clockOptions }),
    /** 0 for the first day of the week in her region. */
    getWeekdayIndex: (value: DateValue) =>
      (toDate(value).getDay() - settings.firstWeekday + daysInWeek) % daysInWeek,
    formatWeekdayInitial: defineDateFormat({ weekday: 'narrow' }),
    /** "12 Dec 2026, 11:30" */
    formatDateTime: (value: DateValue) => `${formatDate(value)}, ${formatTime(value)}`,
    /** "today, 11:30" or "12 Dec, 11:30" */
    formatRelativeDateTime,
    /** "tomorrow, 10:00" or "19 Jan" */
    formatUpcomingDate: (value: DateValue) =>
      findRelativeDay(value) ? formatRelativeDateTime(value) : formatShortDate(value),
    /** "Today" or "Fri 5 Feb" */
    formatDayWithWeekday: (value: DateValue) =>
      capitalizeText(findRelativeDay(value) ?? `${formatWeekday(value)} ${formatShortDate(value)}`),
    /** "Thursday 7 January" */
    formatLongDate: (value: DateValue) => capitalizeText(formatWeekdayDate(value)),
    /** "Today" or "Thursday 7 January" */
    formatDayHeading: (value: DateValue) =>
      capitalizeText(findRelativeDay(value) ?? formatWeekdayDate(value)),
    /** "Today, 7 Jan 2027" or "12 Dec 2026" */
    formatFieldDate: (value: DateValue) =>
      capitalizeText([findRelativeDay(value), formatDate(value)].filter(Boolean).join(', ')),
    formatMonth: (value: DateValue) => capitalizeText(formatMonthAndYear(value)),
    formatNumber: (value: number) => numberFormat.format(value),
    /** "26.0" */
    formatTenths: (value: number) => tenthsFormat.format(value),
    /** "+1.5" or "−4" */
    formatChange: (value: number) =>
      (value === 0 ? '' : value > 0 ? '+' : '−') + numberFormat.format(Math.abs(value)),
  };
}
