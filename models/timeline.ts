import type { DateString } from '~/models/dates';
import type { AppRecord, EntryType } from '~/models/records';
import { getEntryDate, getEntryDay } from '~/models/records/entry-date';

type Entry = AppRecord<EntryType>;

export interface TimelineItem {
  entry: Entry;
  day: DateString;
  /** The notes that link to this consultation, oldest first. */
  linkedNotes: AppRecord<'progressNote'>[];
}

/** Within a day, an entry that has no time of its own is placed by when it was created. */
function getTimeWithinDay(entry: Entry): number {
  return Date.parse('date' in entry.data ? (entry.data.createdAt ?? entry.updatedAt) : getEntryDate(entry));
}

/** Orders entries newest first, and moves each linked note under its consultation if that is among them. */
export function buildTimeline(entries: Entry[]): TimelineItem[] {
  const items = entries
    .map((entry): TimelineItem => ({ entry, day: getEntryDay(entry), linkedNotes: [] }))
    .sort(
      (first, second) =>
        Date.parse(second.day) - Date.parse(first.day) ||
        getTimeWithinDay(second.entry) - getTimeWithinDay(first.entry),
    );
  const consultationItems = new Map(
    items.filter(({ entry }) => entry.type === 'consultation').map((item) => [item.entry.id, item]),
  );

  const timeline: TimelineItem[] = [];
  for (const item of items) {
    const { entry } = item;
    const consultationItem =
      entry.type === 'progressNote' && consultationItems.get(entry.data.consultationId ?? '');
    if (consultationItem) consultationItem.linkedNotes.unshift(entry);
    else timeline.push(item);
  }
  return timeline;
}

/** Keeps a course's consultations, and the assessments made on the days of its sessions. */
export function filterTimelineByCourse(items: TimelineItem[], courseId: string): TimelineItem[] {
  const isSession = ({ entry }: TimelineItem) =>
    entry.type === 'consultation' && entry.data.course?.id === courseId;
  const isAssessment = ({ entry }: TimelineItem) =>
    entry.type === 'facialAssessment' || entry.type === 'bodyAssessment';
  const sessionDays = new Set(items.filter(isSession).map((item) => item.day));
  return items.filter((item) => isSession(item) || (isAssessment(item) && sessionDays.has(item.day)));
}
