import { z } from 'zod';

import { collapseWhitespace, isStorableText } from '~/models/text';

const SHORT_TEXT_MAX_LENGTH = 200;
const LONG_TEXT_MAX_LENGTH = 20_000;
export const LIST_MAX_LENGTH = 100;

/** Messages of the custom checks. Forms translate them; the server reports them as they are. */
export const CUSTOM_ISSUE_CODES = [
  'required',
  'unstorableCharacter',
  'invalidEmail',
  'futureDate',
  'implausibleDate',
  'repeatedMeasurement',
  'signatureMismatch',
] as const;
export type CustomIssueCode = (typeof CUSTOM_ISSUE_CODES)[number];

export function withIssueCode(code: CustomIssueCode) {
  return { error: code };
}

const storableText = z.string().refine(isStorableText, withIssueCode('unstorableCharacter'));
export const shortText = storableText.overwrite(collapseWhitespace).max(SHORT_TEXT_MAX_LENGTH);
export const longText = storableText.trim().max(LONG_TEXT_MAX_LENGTH);

export const recordId = z.guid().lowercase();
export const mediaId = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);
export const dateString = z.iso.date();
export const instant = z.iso.datetime({ offset: true });

export function requireText(schema: z.ZodString) {
  return schema.refine((text) => text !== '', withIssueCode('required'));
}

/** Missing or null text reads as the empty string. */
export function defaultToBlank(schema: z.ZodString) {
  return schema.nullish().transform((text) => text ?? '');
}

export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function defineList<Schema extends z.ZodType>(item: Schema) {
  return z.array(item).max(LIST_MAX_LENGTH).default([]);
}

/** Keeps fields written by a later release when parsing, while the static type lists only the known ones. */
export function defineObject<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

export function isEmailAddress(text: string): boolean {
  return /^[^\s@,;<>()"]+@[^\s@,;<>()".]+(\.[^\s@,;<>()".]+)+$/.test(text);
}

const fieldConflictSchema = defineObject({ field: shortText, value: z.unknown(), updatedAt: instant });

/** A value that lost a sync conflict. It stays on the record until the professional keeps or dismisses it. */
export type FieldConflict = z.output<typeof fieldConflictSchema>;

/** Adds the fields that every record body has. */
export function defineRecordData<Shape extends z.ZodRawShape>(shape: Shape) {
  return defineObject({
    ...shape,
    createdAt: defaultToNull(instant),
    conflicts: z.array(fieldConflictSchema).default([]),
  });
}
