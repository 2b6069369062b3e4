import { buildClientSearchKey, buildClientSortKey } from '~/models/client-search';
import type { JsonObject } from '~/models/json';
import { getMediaIds } from '~/models/media';
import type { AppRecord, RecordData, RecordType } from '~/models/records';
import { getBlankData } from '~/models/records/blank-data';
import { getChronologyKey, getEntryDate } from '~/models/records/entry-date';
import { foldText } from '~/models/text';

import type { SqlValue } from './database';

/** The select list that `parseRecordRow` reads. */
export const RECORD_COLUMNS = 'type, id, client_id, data, updated_at, deleted_at';

export interface RecordRow {
  type: RecordType;
  id: string;
  client_id: string | null;
  data: string;
  updated_at: string;
  deleted_at: string | null;
}

/** A field that was added after the row was written reads as blank. */
export function parseRecordData<Type extends RecordType>(type: Type, json: string): RecordData<Type> {
  return { ...getBlankData(type), ...(JSON.parse(json) as RecordData<Type>) };
}

export function parseRecordRow<Type extends RecordType>(row: RecordRow): AppRecord<Type> {
  return {
    type: row.type,
    id: row.id,
    clientId: row.client_id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    data: parseRecordData(row.type, row.data),
  } as AppRecord<Type>;
}

/** Instants are stored in UTC so that they compare as text. */
function buildSortKey(record: AppRecord): string | null {
  switch (record.type) {
    case 'client':
      return buildClientSortKey(record.data);
    case 'consentTemplate':
      return foldText(record.data.title);
    case 'facialAssessment':
    case 'bodyAssessment':
    case 'progressNote':
      return getChronologyKey(record.data);
    case 'consultation':
    case 'appointment':
    case 'consentForm':
      return new Date(getEntryDate(record)).toISOString();
    default:
      return null;
  }
}

/** Returns the value of a `media_ids` column: a JSON array, or null when `data` refers to no file. */
export function serializeMediaIds(data: JsonObject): string | null {
  const mediaIds = getMediaIds(data);
  return mediaIds.length > 0 ? JSON.stringify(mediaIds) : null;
}

export const CONTENT_COLUMNS = [
  'type',
  'id',
  'client_id',
  'data',
  'updated_at',
  'deleted_at',
  'sort_key',
  'search_key',
  'media_ids',
];

/** The assignments of an upsert that replaces a row's content. */
export const SET_CONTENT_COLUMNS = CONTENT_COLUMNS.map((name) => `${name} = excluded.${name}`).join(', ');

/** Returns the values of CONTENT_COLUMNS. Local writes and sync both store records through it. */
export function toContentValues(record: AppRecord): SqlValue[] {
  const isLive = record.deletedAt === null;
  return [
    record.type,
    record.id,
    record.clientId,
    JSON.stringify(record.data),
    record.updatedAt,
    record.deletedAt,
    isLive ? buildSortKey(record) : null,
    isLive && record.type === 'client' ? buildClientSearchKey(record.data) : null,
    // A deleted form keeps its signature until the purge, because another device may have countersigned it.
    isLive || record.type === 'consentForm' ? serializeMediaIds(record.data) : null,
  ];
}
