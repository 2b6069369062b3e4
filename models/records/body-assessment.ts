import { z } from 'zod';

import {
  dateString,
  defaultToBlank,
  defaultToNull,
  defineList,
  defineObject,
  defineRecordData,
  longText,
  mediaId,
  requireText,
  shortText,
} from './fields';

export const CELLULITE_GRADES = [0, 1, 2, 3, 4] as const;
export const FLACCIDITY_LEVELS = ['none', 'mild', 'moderate', 'severe'] as const;
export const MEASUREMENT_SITES = [
  'chest',
  'abdomen',
  'left_arm',
  'right_arm',
  'left_thigh',
  'right_thigh',
  'left_calf',
  'right_calf',
] as const;

const measurementCm = z.number().min(1).max(300);

export const bodyAssessmentSchema = defineRecordData({
  date: dateString,
  weightKg: defaultToNull(z.number().min(20).max(300)),
  heightCm: defaultToNull(z.number().min(80).max(250)),
  waistCm: defaultToNull(measurementCm),
  hipCm: defaultToNull(measurementCm),
  /** `label` is a value of MEASUREMENT_SITES, or free text. */
  otherMeasures: defineList(defineObject({ label: requireText(shortText), cm: measurementCm })),
  celluliteGrade: defaultToNull(z.literal(CELLULITE_GRADES)),
  flaccidity: defaultToNull(z.enum(FLACCIDITY_LEVELS)),
  photoIds: defineList(mediaId),
  notes: defaultToBlank(longText),
});
