import type { z } from 'zod';

import type { DateString } from '~/models/dates';

import type { CustomIssueCode } from './fields';
import { type RecordData, recordSchemas, type RecordType, type TypedData } from './index';

export type ValidationIssue = z.core.$ZodIssue;

export type ValidationResult<Data> =
  { success: true; data: Data } | { success: false; issues: ValidationIssue[] };

function findDateIssues(record: TypedData, today: DateString): ValidationIssue[] {
  if (record.type !== 'client' || record.data.birthDate === null || record.data.birthDate <= today) return [];
  return [{ code: 'custom', path: ['birthDate'], message: 'futureDate' satisfies CustomIssueCode }];
}

/** Validates and normalizes a record body. Forms, the write path and the server all call this function. */
export function validateRecordData<Type extends RecordType>(
  type: Type,
  input: unknown,
  today: DateString,
): ValidationResult<RecordData<Type>> {
  const result = recordSchemas[type].safeParse(input);
  if (!result.success) return { success: false, issues: result.error.issues };
  const issues = findDateIssues({ type, data: result.data } as TypedData, today);
  return issues.length > 0
    ? { success: false, issues }
    : { success: true, data: result.data as RecordData<Type> };
}
