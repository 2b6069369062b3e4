import { z } from 'zod';

import { defaultToBlank, defaultToNull, defineRecordData, longText } from './fields';

export const SUN_EXPOSURES = ['low', 'moderate', 'high'] as const;
export const ALCOHOL_FREQUENCIES = ['none', 'occasional', 'frequent'] as const;

export const aestheticProfileSchema = defineRecordData({
  previousTreatments: defaultToBlank(longText),
  sunExposure: defaultToNull(z.enum(SUN_EXPOSURES)),
  smoker: defaultToNull(z.boolean()),
  alcohol: defaultToNull(z.enum(ALCOHOL_FREQUENCIES)),
  waterLitres: defaultToNull(z.number().min(0).max(15)),
  sleepHours: defaultToNull(z.number().min(0).max(24)),
  diet: defaultToBlank(longText),
  exercise: defaultToBlank(longText),
  observations: defaultToBlank(longText),
});
