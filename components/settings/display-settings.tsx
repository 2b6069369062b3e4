import { useAction } from '~/components/shell/use-action';
import { PillSwitch } from '~/components/ui/pill-switch';
import { Heading } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { TEXT_SCALES, type TextSize } from '~/lib/text-size';
import { LANGUAGES } from '~/models/auth';
import { usePreferences } from '~/providers/preferences';

export function DisplaySettings() {
  const { t } = useLocalizer();
  const { language, textSize, updatePreferences } = usePreferences();
  const { runAction } = useAction();
  return (
    <>
      <Heading variant="label" className="mt-1">
        {t('settings.language')}
      </Heading>
      <PillSwitch
        label={t('settings.language')}
        choices={(['system', ...LANGUAGES] as const).map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={language}
        onChange={(value) => void runAction(() => updatePreferences({ language: value }))}
      />
      <Heading variant="label" className="mt-1">
        {t('settings.textSize')}
      </Heading>
      <PillSwitch
        label={t('settings.textSize')}
        choices={(Object.keys(TEXT_SCALES) as TextSize[]).map((value) => ({
          value,
          label: t(`settings.textSizes.${value}`),
        }))}
        value={textSize}
        onChange={(value) => void runAction(() => updatePreferences({ textSize: value }))}
      />
    </>
  );
}
