import type { DateString } from '~/models/dates';
import type { JsonObject } from '~/models/json';
import type { TypedData } from '~/models/records';
import type { FieldConflict } from '~/models/records/fields';
import { validateRecordData } from '~/models/records/validation';

export interface ConflictChoice {
  action: 'keepBoth' | 'replace' | 'dismiss';
  changes: JsonObject;
}

/** Lists the ways to settle a conflict. Two values can both be kept if their joined text is valid for the field. */
export function listConflictChoices(
  { type, data }: TypedData,
  conflict: FieldConflict,
  today: DateString,
): ConflictChoice[] {
  const { field, value } = conflict;
  const conflicts = data.conflicts.filter((other) => other !== conflict);
  const currentValue = (data as JsonObject)[field];
  const choices: ConflictChoice[] = [
    { action: 'replace', changes: { conflicts, [field]: value } },
    { action: 'dismiss', changes: { conflicts } },
  ];
  if (typeof currentValue === 'string' && currentValue !== '' && typeof value === 'string') {
    choices.unshift({ action: 'keepBoth', changes: { conflicts, [field]: `${currentValue}\n${value}` } });
  }
  return choices.filter(({ changes }) => validateRecordData(type, { ...data, ...changes }, today).success);
}
