import { z } from 'zod';

import { defaultToBlank, defineList, defineObject, defineRecordData, requireText, shortText } from './fields';

export const ROUTINE_PERIODS = ['am', 'pm'] as const;
export const PRODUCT_CATEGORIES = [
  'cleanser',
  'toner',
  'exfoliant',
  'serum',
  'retinoid',
  'eye_care',
  'spot_treatment',
  'moisturiser',
  'mask',
  'sunscreen',
  'other',
] as const;
export const STEP_FREQUENCIES = [
  'daily',
  'every_other_day',
  'several_times_a_week',
  'weekly',
  'as_needed',
] as const;

const routineStepSchema = defineObject({
  period: z.enum(ROUTINE_PERIODS),
  order: z.int().min(0),
  product: requireText(shortText),
  /** A value of PRODUCT_CATEGORIES, free text or blank. */
  category: defaultToBlank(shortText),
  /** A value of STEP_FREQUENCIES, free text or blank. */
  frequency: defaultToBlank(shortText),
});

export type RoutinePeriod = (typeof ROUTINE_PERIODS)[number];
export type RoutineStep = z.output<typeof routineStepSchema>;

export const skincareRoutineSchema = defineRecordData({ steps: defineList(routineStepSchema) });

export function getPeriodSteps(steps: RoutineStep[], period: RoutinePeriod): RoutineStep[] {
  return steps.filter((step) => step.period === period).sort((first, second) => first.order - second.order);
}
