import type { Instant } from '~/models/dates';
import { isJsonEqual, type JsonObject } from '~/models/json';
import type { RecordType } from '~/models/records';
import { isBlankValue } from '~/models/records/blank-data';
import type { FieldConflict } from '~/models/records/fields';

/** Lists whose items merge one by one. Any other list is a single value. */
const SET_FIELDS = new Set(['conditions', 'lesions', 'lesionMarks', 'photoIds', 'conflicts']);

/** Fields whose losing value is discarded. Every other losing value is kept as a FieldConflict. */
const BOOKKEEPING_FIELDS = new Set([
  'createdAt',
  'reviewedAt',
  'restoreCount',
  'consultationId',
  'noKnownAllergies',
  'noMedications',
  'noKnownConditions',
]);

interface Revision {
  data: JsonObject;
  updatedAt: Instant;
}

interface Edit extends Revision {
  /** The previous values of the edited fields. Its keys say which fields the edit changes. */
  base: JsonObject;
}

export interface MergeResult {
  data: JsonObject;
  /** False when some edited value lost to the stored one. */
  isAccepted: boolean;
}

/** A tie goes to the stored copy. */
export function isNewerThanStored(incoming: Revision, stored: Revision): boolean {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
}

function toList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function includesItem(list: unknown[], item: unknown): boolean {
  return list.some((candidate) => isJsonEqual(candidate, item));
}

function mergeSet(stored: unknown[], base: unknown[], edited: unknown[]): unknown[] {
  const keptItems = stored.filter((item) => includesItem(edited, item) || !includesItem(base, item));
  const addedItems = edited.filter((item) => !includesItem(base, item) && !includesItem(stored, item));
  return [...keptItems, ...addedItems];
}

/** Adds losing values to `data.conflicts`, except blanks, repeats and values that the field now holds. */
export function addConflicts(type: RecordType, data: JsonObject, losingValues: FieldConflict[]): JsonObject {
  const candidates = [...(toList(data.conflicts) as FieldConflict[]), ...losingValues];
  const conflicts = candidates.filter(({ field, value }, index) => {
    const firstIndex = candidates.findIndex(
      (other) => other.field === field && isJsonEqual(other.value, value),
    );
    return (
      index === firstIndex &&
      !BOOKKEEPING_FIELDS.has(field) &&
      !isBlankValue(type, field, value) &&
      !isJsonEqual(value, data[field])
    );
  });
  return { ...data, conflicts };
}

/** Three-way merge of an edit into the stored body. Where both changed one field, the newer `updatedAt` wins. */
export function mergeFields(type: RecordType, stored: Revision, edit: Edit): MergeResult {
  const data = { ...stored.data };
  const [winner, loser] = isNewerThanStored(edit, stored) ? [edit, stored] : [stored, edit];
  const losingValues: FieldConflict[] = [];

  for (const [field, baseValue] of Object.entries(edit.base)) {
    const isSameValue = (first: unknown, second: unknown) =>
      isJsonEqual(first, second) || (isBlankValue(type, field, first) && isBlankValue(type, field, second));
    const storedValue = stored.data[field];
    const editedValue = edit.data[field];

    if (isSameValue(editedValue, baseValue) || isSameValue(editedValue, storedValue)) continue;
    if (isSameValue(storedValue, baseValue)) {
      data[field] = editedValue;
    } else if (SET_FIELDS.has(field)) {
      data[field] = mergeSet(toList(storedValue), toList(baseValue), toList(editedValue));
    } else {
      data[field] = winner.data[field];
      losingValues.push({ field, value: loser.data[field], updatedAt: loser.updatedAt });
    }
  }

  const hasLostContent = loser === edit && losingValues.some(({ field }) => !BOOKKEEPING_FIELDS.has(field));
  return { data: addConflicts(type, data, losingValues), isAccepted: !hasLostContent };
}
