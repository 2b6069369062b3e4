import { createLocalizer, type Localizer } from '~/lib/localizer';
import type { Language } from '~/models/auth';

export function createTestLocalizer(language: Language = 'en', regionCode = 'GB'): Localizer {
  return createLocalizer(language, { regionCode, uses24HourClock: null, firstWeekday: 1 }, '2027-01-07');
}
