import type { z } from 'zod';

import type { Instant } from '~/models/dates';

import { aestheticProfileSchema } from './aesthetic-profile';
import { appointmentSchema } from './appointment';
import { bodyAssessmentSchema } from './body-assessment';
import { clientSchema } from './client';
import { consentFormSchema } from './consent-form';
import { consentTemplateSchema } from './consent-template';
import { consultationSchema } from './consultation';
import { facialAssessmentSchema } from './facial-assessment';
import { medicalHistorySchema } from './medical-history';
import { professionalSchema } from './professional';
import { progressNoteSchema } from './progress-note';
import { skincareRoutineSchema } from './skincare-routine';

export const recordSchemas = {
  professional: professionalSchema,
  client: clientSchema,
  medicalHistory: medicalHistorySchema,
  aestheticProfile: aestheticProfileSchema,
  facialAssessment: facialAssessmentSchema,
  skincareRoutine: skincareRoutineSchema,
  bodyAssessment: bodyAssessmentSchema,
  consultation: consultationSchema,
  progressNote: progressNoteSchema,
  consentTemplate: consentTemplateSchema,
  consentForm: consentFormSchema,
  appointment: appointmentSchema,
};

export type RecordType = keyof typeof recordSchemas;
export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

type RecordDataByType = { [Type in RecordType]: z.output<(typeof recordSchemas)[Type]> };
export type RecordData<Type extends RecordType> = RecordDataByType[Type];

export interface RecordKey<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
}

export function serializeRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** A record body with its type. Checking `type` narrows `data`. */
export type TypedData<Type extends RecordType = RecordType> = {
  [Each in Type]: { type: Each; data: RecordData<Each> };
}[Type];

/** A record as the app reads it. Checking `type` narrows `data`. */
export type AppRecord<Type extends RecordType = RecordType> = {
  [Each in Type]: {
    type: Each;
    id: string;
    /** Null for account-level types. A client's is its own id. */
    clientId: string | null;
    updatedAt: Instant;
    deletedAt: Instant | null;
    data: RecordData<Each>;
  };
}[Type];

/** Types that belong to the account and to no client. */
export function isAccountLevelType(type: RecordType): boolean {
  return type === 'professional' || type === 'consentTemplate';
}

/** Types whose record id is the client's id, so that two devices cannot create two. */
export function isKeyedByClientId(type: RecordType): boolean {
  return (
    type === 'client' ||
    type === 'medicalHistory' ||
    type === 'aestheticProfile' ||
    type === 'skincareRoutine'
  );
}

/** Checks that `clientId` is what a record of this type and id must carry. */
export function isValidClientId({ type, id }: RecordKey, clientId: string | null): boolean {
  if (isAccountLevelType(type)) return clientId === null;
  return isKeyedByClientId(type) ? clientId === id : clientId !== null;
}

/** Types of which a client has many, each with a date. */
export const ENTRY_TYPES = [
  'facialAssessment',
  'bodyAssessment',
  'consultation',
  'progressNote',
  'consentForm',
  'appointment',
] as const satisfies RecordType[];
export type EntryType = (typeof ENTRY_TYPES)[number];

/** The sections of a client's file, in display order. */
export const SECTION_TYPES = [
  'client',
  'medicalHistory',
  'aestheticProfile',
  'facialAssessment',
  'skincareRoutine',
  'bodyAssessment',
  'consultation',
  'progressNote',
  'consentForm',
  'appointment',
] as const satisfies RecordType[];
export type SectionType = (typeof SECTION_TYPES)[number];

export function filterByType<Type extends RecordType>(records: AppRecord[], type: Type): AppRecord<Type>[] {
  return records.filter((record) => record.type === type) as AppRecord<Type>[];
}

export function isEntryType(type: RecordType): type is EntryType {
  return ENTRY_TYPES.some((entryType) => entryType === type);
}
