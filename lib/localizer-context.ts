import type { Localizer } from './localizer';
import { createRequiredContext } from './required-context';

export const [LocalizerContext, useLocalizer] = createRequiredContext<Localizer>('Localizer');
