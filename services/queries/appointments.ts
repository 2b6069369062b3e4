import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { type DateString, toDateString, toLocalDate } from '~/models/dates';
import type { RecordData } from '~/models/records';
import { MAX_DURATION_MINUTES } from '~/models/records/appointment';
import { areSlotsOverlapping, getEndTime, type TimeSlot } from '~/models/scheduling';
import type { SqlReader } from '~/services/db/database';
import { parseRecordData } from '~/services/db/record-rows';

import { type ClientIdentity, IDENTITY_COLUMNS, type IdentityRow, toClientIdentity } from './clients';

const IS_SCHEDULED = "appointment.data ->> 'status' = 'scheduled'";
const STARTS_BETWEEN = 'appointment.sort_key >= ? AND appointment.sort_key < ?';

export interface AgendaItem {
  id: string;
  data: RecordData<'appointment'>;
  /** The local day on which it starts. */
  day: DateString;
  client: ClientIdentity;
}

/** Lists appointments by start time, without those of deleted clients. */
async function selectAppointments(
  reader: SqlReader,
  condition: string,
  bounds: Date[],
): Promise<AgendaItem[]> {
  const rows = await reader.query<IdentityRow & { id: string; data: string; clientId: string }>(
    `SELECT appointment.id, appointment.data, client.id AS clientId, ${IDENTITY_COLUMNS}
     FROM records AS appointment CROSS JOIN records AS client ON client.id = appointment.client_id AND client.type = 'client'
     WHERE appointment.type = 'appointment' AND appointment.deleted_at IS NULL AND client.deleted_at IS NULL AND ${condition}
     ORDER BY appointment.sort_key`,
    bounds.map((bound) => bound.toISOString()),
  );
  return rows.map((row) => {
    const data = parseRecordData('appointment', row.data);
    return {
      id: row.id,
      data,
      day: toDateString(new Date(data.startAt)),
      client: toClientIdentity(row.clientId, row),
    };
  });
}

/** Lists the appointments of `dayCount` local days, beginning with `firstDay`. */
export function listAppointments(
  reader: SqlReader,
  firstDay: DateString,
  dayCount: number,
): Promise<AgendaItem[]> {
  const start = toLocalDate(firstDay);
  return selectAppointments(reader, STARTS_BETWEEN, [start, addDays(start, dayCount)]);
}

/** Lists the appointments from before `today` that are still scheduled. */
export function listUnsettledAppointments(reader: SqlReader, today: DateString): Promise<AgendaItem[]> {
  return selectAppointments(reader, `${IS_SCHEDULED} AND appointment.sort_key < ?`, [toLocalDate(today)]);
}

export async function findOverlaps(
  reader: SqlReader,
  slot: TimeSlot,
  ownId: string | null,
): Promise<AgendaItem[]> {
  const bounds = [addMinutes(slot.startAt, -MAX_DURATION_MINUTES), getEndTime(slot)];
  const candidates = await selectAppointments(reader, `${IS_SCHEDULED} AND ${STARTS_BETWEEN}`, bounds);
  return candidates.filter(({ id, data }) => id !== ownId && areSlotsOverlapping(slot, data));
}
