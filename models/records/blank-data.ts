import type { z } from 'zod';

import { isJsonEqual, type JsonObject } from '~/models/json';

import { RECORD_TYPES, type RecordData, recordSchemas, type RecordType } from './index';

function buildBlankData(type: RecordType): JsonObject {
  const fields = Object.entries<z.ZodType>(recordSchemas[type].shape).map(([name, schema]) => {
    const result = schema.safeParse(undefined);
    return [name, result.success ? result.data : ''] as const;
  });
  return Object.fromEntries(fields);
}

const BLANK_DATA = new Map(RECORD_TYPES.map((type) => [type, buildBlankData(type)]));

/** Returns a body in which nothing is filled in: each field's default, or blank text for a required field. */
export function getBlankData<Type extends RecordType>(type: Type): Readonly<RecordData<Type>> {
  return BLANK_DATA.get(type) as RecordData<Type>;
}

export function isBlankValue(type: RecordType, field: string, value: unknown): boolean {
  return value === undefined || value === null || isJsonEqual(value, BLANK_DATA.get(type)?.[field]);
}

/** Fields that a form fills in by itself. */
const AUTOMATIC_FIELDS = new Set(['date', 'at', 'createdAt']);

export function hasContent(type: RecordType, data: JsonObject): boolean {
  return Object.entries(data).some(
    ([field, value]) => !AUTOMATIC_FIELDS.has(field) && !isBlankValue(type, field, value),
  );
}
