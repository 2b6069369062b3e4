import { z } from 'zod';

import { defaultToBlank, defineRecordData, instant, longText } from './fields';

export const APPOINTMENT_TYPES = ['consultation', 'follow_up'] as const;
const APPOINTMENT_STATUSES = ['scheduled', 'done', 'cancelled', 'no_show'] as const;
export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 480;

export const appointmentSchema = defineRecordData({
  startAt: instant,
  durationMin: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  type: z.enum(APPOINTMENT_TYPES),
  status: z.enum(APPOINTMENT_STATUSES).default('scheduled'),
  notes: defaultToBlank(longText),
});
