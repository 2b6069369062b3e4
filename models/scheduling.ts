import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { closestIndexTo } from 'date-fns/closestIndexTo';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { type DateString, type Instant, moveToDay, toDateString, toLocalDate } from '~/models/dates';
import type { AppRecord, RecordData } from '~/models/records';

type Appointment = RecordData<'appointment'>;
export type TimeSlot = Pick<Appointment, 'startAt' | 'durationMin'>;

/** Home lists today and this many days after it. */
export const UPCOMING_DAYS = 7;
export const FOLLOW_UP_WEEKS = [2, 4, 6];

export function getEndTime({ startAt, durationMin }: TimeSlot): Date {
  return addMinutes(startAt, durationMin);
}

/** A slot that starts as another ends does not overlap it. */
export function areSlotsOverlapping(first: TimeSlot, second: TimeSlot): boolean {
  return new Date(first.startAt) < getEndTime(second) && new Date(second.startAt) < getEndTime(first);
}

export function needsStatus(appointment: Appointment, now: Date): boolean {
  return appointment.status === 'scheduled' && getEndTime(appointment) <= now;
}

/** The same weekday and local time some weeks later, to the nearest quarter of an hour. */
export function getFollowUpStart(consultationAt: Instant, weekCount: number): Instant {
  return roundToNearestMinutes(addWeeks(consultationAt, weekCount), { nearestTo: 15 }).toISOString();
}

/** The next half hour, on `day` if that is another day than today. */
export function suggestStart(now: Date, day: DateString = toDateString(now)): Instant {
  const nextHalfHour = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  return (day === toDateString(now) ? nextHalfHour : moveToDay(nextHalfHour, toLocalDate(day))).toISOString();
}

/** Returns the appointment that starts nearest to a consultation on its local day, ignoring cancelled ones. */
export function findConsultationAppointment(
  appointments: AppRecord<'appointment'>[],
  consultationAt: Instant,
): AppRecord<'appointment'> | undefined {
  const candidates = appointments.filter(
    ({ data }) => data.status !== 'cancelled' && isSameDay(data.startAt, consultationAt),
  );
  return candidates[
    closestIndexTo(
      consultationAt,
      candidates.map(({ data }) => data.startAt),
    ) ?? 0
  ];
}
