import { z } from 'zod';

import {
  defaultToBlank,
  defaultToNull,
  defineObject,
  defineRecordData,
  instant,
  longText,
  recordId,
  requireText,
  shortText,
} from './fields';

const courseSchema = defineObject({
  id: recordId,
  name: requireText(shortText),
  plannedSessions: z.int().min(1).max(99),
});

/** Consultations with the same course id form one course. Session numbers follow from their order in time. */
export type Course = z.output<typeof courseSchema>;

export const consultationSchema = defineRecordData({
  at: instant,
  reason: defaultToBlank(longText),
  treatment: defaultToBlank(longText),
  products: defaultToBlank(longText),
  plan: defaultToBlank(longText),
  course: defaultToNull(courseSchema),
});
