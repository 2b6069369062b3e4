import { randomUUID } from 'node:crypto';

import type { RecordType } from '~/models/records';
import type { PushedRecord } from '~/models/sync/wire';

/** An instant on the morning before the test clock starts. */
export function buildInstant(minute: number): string {
  return new Date(Date.UTC(2027, 0, 7, 8, minute)).toISOString();
}

export function buildRecord(
  type: RecordType,
  clientId: string,
  data: object,
  overrides: Partial<PushedRecord> = {},
): PushedRecord {
  return {
    type,
    id: randomUUID(),
    clientId,
    updatedAt: buildInstant(0),
    remoteVersion: 0,
    deletedAt: null,
    data: { ...data },
    base: {},
    ...overrides,
  };
}

export function buildClient(data: object = {}): PushedRecord {
  const id = randomUUID();
  return buildRecord('client', id, { firstName: 'Ana', lastName: 'Ruiz', ...data }, { id });
}

export function buildNote(clientId: string, text = 'Redness settled.'): PushedRecord {
  return buildRecord('progressNote', clientId, { date: '2027-01-07', text });
}

/** An edit of a synced record, with the base that the app would send. */
export function buildEdit(record: PushedRecord, changes: object, minute: number): PushedRecord {
  const base = Object.fromEntries(Object.keys(changes).map((field) => [field, record.data[field] ?? null]));
  return {
    ...record,
    remoteVersion: 1,
    updatedAt: buildInstant(minute),
    data: { ...record.data, ...changes },
    base,
  };
}
