import { z } from 'zod';

import {
  defaultToBlank,
  defaultToNull,
  defineList,
  defineRecordData,
  instant,
  longText,
  requireText,
  shortText,
} from './fields';

export const CONDITIONS = [
  'diabetes',
  'hypertension',
  'heart_disease',
  'pacemaker',
  'metal_implants',
  'epilepsy',
  'thyroid',
  'autoimmune',
  'cancer_treatment',
  'bleeding_disorder',
  'thrombosis',
  'kidney_or_liver_disease',
  'cold_sores',
  'keloids',
  'eczema',
  'psoriasis',
] as const;

export const PREGNANCY_STATUSES = ['none', 'pregnant', 'breastfeeding', 'unknown'] as const;

/** Blank text means "not asked". The `no…` flags record the answer "none", and text overrides them. */
export const medicalHistorySchema = defineRecordData({
  allergies: defaultToBlank(longText),
  noKnownAllergies: z.boolean().default(false),
  medications: defaultToBlank(longText),
  noMedications: z.boolean().default(false),
  /** Values of CONDITIONS, or free text. */
  conditions: defineList(requireText(shortText)),
  otherConditions: defaultToBlank(longText),
  noKnownConditions: z.boolean().default(false),
  surgeries: defaultToBlank(longText),
  pregnancy: z.enum(PREGNANCY_STATUSES).default('unknown'),
  notes: defaultToBlank(longText),
  reviewedAt: defaultToNull(instant),
});

type MedicalHistory = z.output<typeof medicalHistorySchema>;

/** The questions that can be answered with "none", and the flag that records that answer. */
export const NONE_FLAGS = {
  allergies: 'noKnownAllergies',
  medications: 'noMedications',
  conditions: 'noKnownConditions',
} as const;
export type MedicalQuestion = keyof typeof NONE_FLAGS;

export function isAnswerBlank(history: MedicalHistory, question: MedicalQuestion): boolean {
  return history[question].length === 0 && (question !== 'conditions' || history.otherConditions === '');
}

export function isAnsweredNone(history: MedicalHistory, question: MedicalQuestion): boolean {
  return history[NONE_FLAGS[question]] && isAnswerBlank(history, question);
}
