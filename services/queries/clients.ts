import { buildClientSortKey, getPhoneSuffix, parseSearchTerms } from '~/models/client-search';
import type { Instant } from '~/models/dates';
import { listAlertItems } from '~/models/medical-alert';
import type { AppRecord } from '~/models/records';
import type { PersonName } from '~/models/records/client';
import type { SqlReader } from '~/services/db/database';
import { selectRecords } from '~/services/db/record-queries';
import { parseRecordData } from '~/services/db/record-rows';

/** The client row is aliased `client`. Parameter ?1 is the current time. */
const VISIT_COLUMNS = `
  (SELECT max(sort_key) FROM records WHERE client_id = client.id AND sort_key <= ?1
     AND type IN ('consultation', 'appointment') AND (type = 'consultation' OR data ->> 'status' = 'done')) AS lastVisitAt,
  (SELECT min(sort_key) FROM records WHERE client_id = client.id AND sort_key > ?1
     AND type = 'appointment' AND data ->> 'status' = 'scheduled') AS nextAppointmentAt`;

/** Selects what `toClientIdentity` reads. The client row is aliased `client`. */
export const IDENTITY_COLUMNS = `
  client.data ->> 'firstName' AS firstName, client.data ->> 'lastName' AS lastName,
  (SELECT data FROM records WHERE id = client.id AND type = 'medicalHistory') AS historyData`;

export interface IdentityRow extends PersonName {
  historyData: string | null;
}

export interface ClientIdentity extends PersonName {
  id: string;
  hasMedicalAlert: boolean;
}

export interface ClientVisits {
  /** The latest past consultation or done appointment. */
  lastVisitAt: Instant | null;
  nextAppointmentAt: Instant | null;
}

export type ClientSummary = ClientIdentity & ClientVisits;

export function toClientIdentity(
  id: string,
  { firstName, lastName, historyData }: IdentityRow,
): ClientIdentity {
  const hasMedicalAlert =
    historyData !== null && listAlertItems(parseRecordData('medicalHistory', historyData)).length > 0;
  return { id, firstName, lastName, hasMedicalAlert };
}

/** Lists one page of clients by last name. A blank query matches all of them. */
export async function searchClients(
  reader: SqlReader,
  { query, offset, limit, now }: { query: string; offset: number; limit: number; now: Date },
): Promise<ClientSummary[]> {
  const terms = parseSearchTerms(query);
  // The inner query reads only the index. instr, unlike LIKE, gives "%" and "_" no meaning.
  const rows = await reader.query<IdentityRow & ClientVisits & { id: string }>(
    `SELECT client.id, ${IDENTITY_COLUMNS}, ${VISIT_COLUMNS}
     FROM (
       SELECT rowid AS row_id FROM records INDEXED BY active_clients
       WHERE type = 'client' AND deleted_at IS NULL ${terms.map((_, index) => `AND instr(search_key, ?${index + 4})`).join(' ')}
       ORDER BY sort_key, id LIMIT ?2 OFFSET ?3
     ) AS page CROSS JOIN records AS client ON client.rowid = page.row_id
     ORDER BY client.sort_key, client.id`,
    [now.toISOString(), limit, offset, ...terms],
  );
  return rows.map((row) => ({
    ...toClientIdentity(row.id, row),
    lastVisitAt: row.lastVisitAt,
    nextAppointmentAt: row.nextAppointmentAt,
  }));
}

export async function readClientVisits(
  reader: SqlReader,
  clientId: string,
  now: Date,
): Promise<ClientVisits> {
  const [visits] = await reader.query<ClientVisits>(
    `SELECT ${VISIT_COLUMNS} FROM records AS client WHERE client.id = ?2 AND client.type = 'client'`,
    [now.toISOString(), clientId],
  );
  return visits ?? { lastVisitAt: null, nextAppointmentAt: null };
}

export async function countClients(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    "SELECT count(*) AS count FROM records INDEXED BY active_clients WHERE type = 'client' AND deleted_at IS NULL",
  );
  return row?.count ?? 0;
}

/** Finds other clients with the same name or the same phone line. */
export function findSimilarClients(
  reader: SqlReader,
  client: PersonName & { id: string; phone: string },
): Promise<AppRecord<'client'>[]> {
  const phoneSuffix = getPhoneSuffix(client.phone);
  return selectRecords<'client'>(
    reader,
    `INDEXED BY active_clients WHERE type = 'client' AND deleted_at IS NULL AND id <> ?
     AND (sort_key = ? OR search_key GLOB ?) LIMIT 3`,
    [client.id, buildClientSortKey(client), phoneSuffix && `*${phoneSuffix}`],
  );
}

export function listDeletedClients(reader: SqlReader): Promise<AppRecord<'client'>[]> {
  return selectRecords<'client'>(
    reader,
    "WHERE type = 'client' AND deleted_at IS NOT NULL AND NOT purged ORDER BY deleted_at DESC",
  );
}
