import type { AppRecord, RecordKey, RecordType } from '~/models/records';

import type { SqlReader, SqlValue } from './database';
import { parseRecordRow, RECORD_COLUMNS, type RecordRow } from './record-rows';

/** Runs `SELECT … FROM records <clauses>`. `clauses` is program text; user input goes in `parameters`. */
export async function selectRecords<Type extends RecordType>(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<AppRecord<Type>[]> {
  const rows = await reader.query<RecordRow>(`SELECT ${RECORD_COLUMNS} FROM records ${clauses}`, parameters);
  return rows.map((row) => parseRecordRow<Type>(row));
}

export async function findRecordIncludingDeleted<Type extends RecordType>(
  reader: SqlReader,
  { type, id }: RecordKey<Type>,
): Promise<AppRecord<Type> | null> {
  const [record] = await selectRecords<Type>(reader, 'WHERE id = ? AND type = ?', [id, type]);
  return record ?? null;
}

export async function findRecord<Type extends RecordType>(
  reader: SqlReader,
  key: RecordKey<Type>,
): Promise<AppRecord<Type> | null> {
  const record = await findRecordIncludingDeleted(reader, key);
  return record?.deletedAt === null ? record : null;
}

/** Lists a client's records of one type, newest first. Without `limit`, lists all. */
export function listClientRecords<Type extends RecordType>(
  reader: SqlReader,
  { clientId, type, limit = -1 }: { clientId: string; type: Type; limit?: number },
): Promise<AppRecord<Type>[]> {
  return selectRecords<Type>(
    reader,
    'WHERE client_id = ? AND type = ? AND deleted_at IS NULL ORDER BY sort_key DESC LIMIT ?',
    [clientId, type, limit],
  );
}

/** Lists the records with unresolved conflicts: a client's, or the account's own when `clientId` is null. */
export function listConflictedRecords(reader: SqlReader, clientId: string | null): Promise<AppRecord[]> {
  // Quotes inside JSON strings are escaped, so only a non-empty list can contain this text.
  return selectRecords(
    reader,
    `WHERE client_id IS ? AND deleted_at IS NULL AND instr(data, '"conflicts":[{')`,
    [clientId],
  );
}
