import type { Instant } from '~/models/dates';
import { isJsonEqual, type JsonObject } from '~/models/json';
import type { RecordType } from '~/models/records';
import { isBlankValue } from '~/models/records/blank-data';
import type { FieldConflict } from '~/models/records/fields';

/** Lists whose items merge one by one. Any other list is a single value. */
const SET_FIELDS = new Set(['conditions', 'lesions', 'lesionMarks', 'photoIds', 'conflicts']);

/** The sets that still merge when the base is unknown. In the others, a missing item may be a removal. */
const UNION_FIELDS = new Set(['photoIds', 'conflicts']);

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
  /** The previous values are unknown, so every difference from the stored body is a conflict. */
  reoffered?: boolean;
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

/** Items are compared as JSON. Validation gives equal items the same key order. */
function indexItems(list: unknown): Map<string, unknown> {
  return new Map(toList(list).map((item) => [JSON.stringify(item), item]));
}

/** Applies to `stored` the additions and removals that lead from `base` to `edited`. */
export function mergeSet(stored: unknown, base: unknown, edited: unknown): unknown[] {
  const [items, baseItems, editedItems] = [indexItems(stored), indexItems(base), indexItems(edited)];
  for (const key of baseItems.keys()) if (!editedItems.has(key)) items.delete(key);
  for (const [key, item] of editedItems) if (!baseItems.has(key)) items.set(key, item);
  return [...items.values()];
}

/** Adds losing values to `data.conflicts`, except blanks, repeats and values that the field now holds. */
export function addConflicts(type: RecordType, data: JsonObject, losingValues: FieldConflict[]): JsonObject {
  const conflicts = new Map<string, FieldConflict>();
  for (const conflict of [...(toList(data.conflicts) as FieldConflict[]), ...losingValues]) {
    const { field, value } = conflict;
    const key = JSON.stringify([field, value]);
    const isWorthKeeping =
      !BOOKKEEPING_FIELDS.has(field) && !isBlankValue(type, field, value) && !isJsonEqual(value, data[field]);
    if (isWorthKeeping && !conflicts.has(key)) conflicts.set(key, conflict);
  }
  return { ...data, conflicts: [...conflicts.values()] };
}

/** Three-way merge of an edit into the stored body. Where both changed one field, the newer `updatedAt` wins. */
export function mergeFields(type: RecordType, stored: Revision, edit: Edit): MergeResult {
  const data = { ...stored.data };
  const [winner, loser] = isNewerThanStored(edit, stored) ? [edit, stored] : [stored, edit];
  const losingValues: FieldConflict[] = [];

  for (const [field, baseValue] of Object.entries(edit.base)) {
    const isSameValue = (first: unknown, second: unknown) =>
      isJsonEqual(first, second) || (isBlankValue(type, field, first) && isBlankValue(type, field, second));
    const isUnchanged = (value: unknown) => !edit.reoffered && isSameValue(value, baseValue);
    const storedValue = stored.data[field];
    const editedValue = edit.data[field];

    if (isUnchanged(editedValue) || isSameValue(editedValue, storedValue)) continue;
    if (isUnchanged(storedValue)) {
      data[field] = editedValue;
    } else if ((edit.reoffered ? UNION_FIELDS : SET_FIELDS).has(field)) {
      data[field] = mergeSet(storedValue, baseValue, editedValue);
    } else {
      data[field] = winner.data[field];
      losingValues.push({ field, value: loser.data[field], updatedAt: loser.updatedAt });
    }
  }

  const hasLostContent = loser === edit && losingValues.some(({ field }) => !BOOKKEEPING_FIELDS.has(field));
  return { data: addConflicts(type, data, losingValues), isAccepted: !hasLostContent };
}
