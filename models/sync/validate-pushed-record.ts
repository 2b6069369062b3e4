import { millisecondsInDay } from 'date-fns/constants';

import { isValidClientId } from '~/models/records';
import { validateRecordData, type ValidationIssue } from '~/models/records/validation';
import { isStorableText } from '~/models/text';

import { isBodilessDeletion } from './resolve-record';
import { type PushedRecord, pushedRecordSchema } from './wire';

const MAX_NESTING_DEPTH = 8;

export type PushValidation = { record: PushedRecord } | { reason: string };

export function formatIssues(issues: ValidationIssue[]): string {
  const [issue] = issues;
  return `${issue?.path.join('.') || 'body'}: ${issue?.message}`;
}

/** Covers the fields that the schema preserves without knowing them. */
function isStorableJson(value: unknown, depth = 0): boolean {
  if (typeof value === 'string') return isStorableText(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_NESTING_DEPTH) return false;
  return Object.entries(value).every(([key, item]) => isStorableText(key) && isStorableJson(item, depth + 1));
}

/** Returns a function that validates and normalizes one pushed record, and clamps its `updatedAt` to `now`. */
export function createPushValidator(now: Date): (input: unknown) => PushValidation {
  // The device's calendar day can be one ahead of UTC.
  const latestToday = new Date(now.getTime() + millisecondsInDay).toISOString().slice(0, 10);

  return (input) => {
    const envelope = pushedRecordSchema.safeParse(input);
    if (!envelope.success) return { reason: formatIssues(envelope.error.issues) };

    const record = envelope.data;
    if (!isValidClientId(record, record.clientId))
      return { reason: `clientId: does not fit type ${record.type}` };
    if (Date.parse(record.updatedAt) > now.getTime()) record.updatedAt = now.toISOString();
    if (isBodilessDeletion(record)) return { record };

    const body = validateRecordData(record.type, record.data, latestToday);
    if (!body.success) return { reason: formatIssues(body.issues) };
    if (!isStorableJson(body.data))
      return { reason: `data: unstorableCharacter, or nested deeper than ${MAX_NESTING_DEPTH}` };
    record.data = body.data;
    return { record };
  };
}
