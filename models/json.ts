import isJsonEqual from 'fast-deep-equal';

export { isJsonEqual };

export type JsonObject = Record<string, unknown>;

/** Lists the fields of `next` whose value differs in `previous`. */
export function listChangedFields(previous: JsonObject, next: JsonObject): string[] {
  return Object.keys(next).filter((field) => !isJsonEqual(previous[field], next[field]));
}

/** A missing field is picked as null, because JSON drops undefined. */
export function pickFields(object: JsonObject, fields: string[]): JsonObject {
  return Object.fromEntries(fields.map((field) => [field, object[field] ?? null]));
}
