import { z } from 'zod';

import {
  dateString,
  defaultToBlank,
  defaultToNull,
  defineRecordData,
  isEmailAddress,
  longText,
  requireText,
  shortText,
  withIssueCode,
} from './fields';

export const SEXES = ['female', 'male', 'other'] as const;

const MIN_BIRTH_DATE = '1900-01-01';

export const clientSchema = defineRecordData({
  firstName: requireText(shortText),
  lastName: requireText(shortText),
  birthDate: defaultToNull(
    dateString.refine((date) => date >= MIN_BIRTH_DATE, withIssueCode('implausibleDate')),
  ),
  sex: defaultToNull(z.enum(SEXES)),
  phone: defaultToBlank(shortText),
  email: defaultToBlank(
    shortText
      .toLowerCase()
      .refine((text) => text === '' || isEmailAddress(text), withIssueCode('invalidEmail')),
  ),
  occupation: defaultToBlank(shortText),
  referral: defaultToBlank(shortText),
  notes: defaultToBlank(longText),
  /** Each restore increments it. That is how sync tells a restore from an edit made before the deletion. */
  restoreCount: z.int().min(0).default(0),
});

export interface PersonName {
  firstName: string;
  lastName: string;
}

export function getFullName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`;
}
