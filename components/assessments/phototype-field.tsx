import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '~/components/form/field-frame';
import { useRecordFields } from '~/components/records/form-context';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { PHOTOTYPE_COLORS } from '~/lib/theme';
import { PHOTOTYPES } from '~/models/records/facial-assessment';

const FIRST_DARK_PHOTOTYPE = 5;

export function PhototypeField() {
  const { t } = useLocalizer();
  const { field } = useController({
    control: useRecordFields('facialAssessment').form.control,
    name: 'phototype',
  });
  const label = t('fields.facialAssessment.phototype');
  return (
    <FieldFrame
      label={label}
      hint={t(field.value === null ? 'facial.phototypeHint' : `options.phototype.${field.value}`)}
    >
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row">
        {PHOTOTYPES.map((phototype) => {
          const isSelected = phototype === field.value;
          return (
            <Pressable
              key={phototype}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`options.phototype.${phototype}`)}
              onPress={() => field.onChange(isSelected ? null : phototype)}
              className={`flex-1 rounded-2xl border-2 p-0.5 active:opacity-70 ${isSelected ? 'border-primary' : 'border-transparent'}`}
            >
              <View
                className="h-[52px] items-center justify-center rounded-xl"
                style={{ backgroundColor: PHOTOTYPE_COLORS[phototype] }}
              >
                <Text variant="label" color={phototype >= FIRST_DARK_PHOTOTYPE ? 'background' : 'foreground'}>
                  {t(`phototypeNumerals.${phototype}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
