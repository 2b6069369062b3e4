import { createLocalizer, type Localizer } from '~/lib/localizer';

export function createTestLocalizer(): Localizer {
  return createLocalizer('en', { regionCode: 'GB', uses24HourClock: null, firstWeekday: 1 }, '2027-01-07');
}
