import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { createLocalizer } from '~/lib/localizer';
import { LocalizerContext } from '~/lib/localizer-context';
import { createRequiredContext } from '~/lib/required-context';
import { TEXT_SCALES, TextScaleContext, type TextSize } from '~/lib/text-size';
import { type Language, LANGUAGES } from '~/models/auth';
import { toDateString } from '~/models/dates';

import { useCurrentTime } from './current-time';
import { useDependencies } from './dependencies';

const STORAGE_KEY = 'preferences';

interface Preferences {
  language: Language | 'system';
  textSize: TextSize;
}

const DEFAULT_PREFERENCES: Preferences = { language: 'system', textSize: 'standard' };

const [PreferencesContext, usePreferences] = createRequiredContext<
  Preferences & { updatePreferences: (changes: Partial<Preferences>) => Promise<void> }
>('Preferences');
export { usePreferences };

function useDeviceLocalizer(preferredLanguage: Preferences['language']) {
  // Read on every render, and so on every resume, because the phone's settings can change meanwhile.
  const { languageCodes, regionCode, uses24HourClock, firstWeekday } = useDependencies().readLocale();
  const today = toDateString(useCurrentTime());
  const systemLanguage =
    languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
  const language = preferredLanguage === 'system' ? systemLanguage : preferredLanguage;

  return useMemo(
    () => createLocalizer(language, { regionCode, uses24HourClock, firstWeekday }, today),
    [language, regionCode, uses24HourClock, firstWeekday, today],
  );
}

/** Provides this device's language and text size, which apply before sign-in too. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const storage = useDependencies().preferences;
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const localizer = useDeviceLocalizer(preferences?.language ?? 'system');

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then((json) =>
        setPreferences({ ...DEFAULT_PREFERENCES, ...(JSON.parse(json ?? '{}') as Partial<Preferences>) }),
      )
      .catch(() => setPreferences(DEFAULT_PREFERENCES));
  }, [storage]);

  const value = useMemo(() => {
    if (!preferences) return null;
    const updatePreferences = (changes: Partial<Preferences>) => {
      setPreferences({ ...preferences, ...changes });
      return storage.setItem(STORAGE_KEY, JSON.stringify({ ...preferences, ...changes }));
    };
    return { ...preferences, updatePreferences };
  }, [preferences, storage]);

  if (!value) return null;
  return (
    <PreferencesContext value={value}>
      <LocalizerContext value={localizer}>
        <TextScaleContext value={TEXT_SCALES[value.textSize]}>{children}</TextScaleContext>
      </LocalizerContext>
    </PreferencesContext>
  );
}
