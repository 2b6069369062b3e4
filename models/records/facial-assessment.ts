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
} from './fields';

export const SKIN_TYPES = ['normal', 'dry', 'oily', 'combination'] as const;
export const PHOTOTYPES = [1, 2, 3, 4, 5, 6] as const;
export const HYDRATION_LEVELS = ['low', 'normal', 'high'] as const;
export const SENSITIVITY_LEVELS = ['low', 'moderate', 'high'] as const;
export const LESIONS = ['acne', 'spots', 'wrinkles', 'rosacea', 'scars', 'other'] as const;

/** Left and right are the client's own. */
export const FACE_ZONES = [
  'forehead',
  'eye_area',
  'nose',
  'left_cheek',
  'right_cheek',
  'mouth_area',
  'chin',
  'jawline',
  'neck',
] as const;

export type Phototype = (typeof PHOTOTYPES)[number];
export type Lesion = (typeof LESIONS)[number];
export type FaceZone = (typeof FACE_ZONES)[number];

export const facialAssessmentSchema = defineRecordData({
  date: dateString,
  skinType: defaultToNull(z.enum(SKIN_TYPES)),
  phototype: defaultToNull(z.literal(PHOTOTYPES)),
  hydration: defaultToNull(z.enum(HYDRATION_LEVELS)),
  sensitivity: defaultToNull(z.enum(SENSITIVITY_LEVELS)),
  lesions: defineList(z.enum(LESIONS)),
  lesionMarks: defineList(defineObject({ zone: z.enum(FACE_ZONES), lesion: z.enum(LESIONS) })),
  photoIds: defineList(mediaId),
  notes: defaultToBlank(longText),
});

export interface LesionMark {
  zone: FaceZone;
  lesion: Lesion;
}

export function listZoneLesions(marks: LesionMark[], zone: FaceZone): Lesion[] {
  return marks.filter((mark) => mark.zone === zone).map((mark) => mark.lesion);
}
