import { router } from 'expo-router';
import { z } from 'zod';

import { ENTRY_TYPES, type EntryType, isKeyedByClientId, type SectionType } from '~/models/records';
import { dateString, instant, recordId } from '~/models/records/fields';

const SECTION_SEGMENTS: Record<SectionType, string> = {
  client: 'edit',
  medicalHistory: 'medical-history',
  aestheticProfile: 'habits',
  skincareRoutine: 'routine',
  facialAssessment: 'facial-assessments',
  bodyAssessment: 'body-assessments',
  consultation: 'consultations',
  progressNote: 'notes',
  consentForm: 'consents',
  appointment: 'appointments',
};

/** Prefills a new entry. Only ids and dates travel in a route, never her text. */
export const newEntryParamsSchema = z
  .object({ at: instant, day: dateString, followUpAt: instant, consultationId: recordId, sourceId: recordId })
  .partial();
export type NewEntryParams = z.output<typeof newEntryParamsSchema>;

export function findEntryType(segment: string): EntryType | undefined {
  return ENTRY_TYPES.find((type) => SECTION_SEGMENTS[type] === segment);
}

export function getClientPath(clientId: string): string {
  return `/clients/${clientId}`;
}

/** The form of a section that a client has once, or the list of a section with entries. */
export function getSectionPath(clientId: string, type: SectionType): string {
  return `${getClientPath(clientId)}/${SECTION_SEGMENTS[type]}`;
}

export function getEntryPath({
  clientId,
  type,
  id,
}: {
  clientId: string | null;
  type: SectionType;
  id: string;
}): string {
  return `${getSectionPath(clientId ?? '', type)}/${id}`;
}

/** The form that edits a record, or that creates an entry when `entryId` is null. */
export function getFormPath(clientId: string, type: SectionType, entryId: string | null = null): string {
  if (isKeyedByClientId(type)) return getSectionPath(clientId, type);
  return `${getSectionPath(clientId, type)}/${entryId === null ? 'new' : `${entryId}/edit`}`;
}

/** Unlike a push, a double tap opens the screen once. */
export function navigateTo(pathname: string, params?: NewEntryParams): void {
  router.navigate({ pathname, params });
}
