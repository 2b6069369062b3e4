import { useMemo, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { Input } from '~/components/ui/input';
import { useLocalizer } from '~/lib/localizer-context';
import { type BirthDateParts, joinBirthDate, splitBirthDate } from '~/models/birth-date';
import { calculateAge, toLocalDate } from '~/models/dates';
import { dateString } from '~/models/records/fields';

import { FieldFrame, type FieldProps } from './field-frame';

type PartName = keyof BirthDateParts;

const PART_LENGTHS = { day: 2, month: 2, year: 4 };

/** Returns day, month and year in the order in which the locale writes them. */
function getPartOrder(locale: string): PartName[] {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(1958, 10, 22));
  const positions = { day: sample.indexOf('22'), month: sample.indexOf('11'), year: sample.indexOf('58') };
  return (['day', 'month', 'year'] satisfies PartName[]).sort(
    (first, second) => positions[first] - positions[second],
  );
}

/** Three numeric inputs that advance by themselves, so that no calendar has to be paged back to 1958. */
export function BirthDateField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>) {
  const { t, locale, today, formatDate } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value;
  const [typedParts, setTypedParts] = useState(() => splitBirthDate(value));
  const parts = joinBirthDate(typedParts, today) === value ? typedParts : splitBirthDate(value);
  const partOrder = useMemo(() => getPartOrder(locale), [locale]);
  const inputRefs = useRef<(TextInput | null)[]>([]);

  function changePart(partName: PartName, text: string): void {
    const nextParts = { ...parts, [partName]: text.replace(/\D/g, '') };
    setTypedParts(nextParts);
    field.onChange(joinBirthDate(nextParts, today));
    if (nextParts[partName].length === PART_LENGTHS[partName])
      inputRefs.current[partOrder.indexOf(partName) + 1]?.focus();
  }

  const isValid = value !== null && value <= today && dateString.safeParse(value).success;
  const hint = isValid
    ? `${formatDate(value)} · ${t('clients.age', { count: calculateAge(value, toLocalDate(today)) })}`
    : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        {partOrder.map((partName, index) => (
          <View key={partName} className="flex-1">
            <Input
              ref={(input) => void (inputRefs.current[index] = input)}
              aria-label={`${label}: ${t(`form.${partName}`)}`}
              placeholder={t(`form.${partName}`)}
              inputMode="numeric"
              value={parts[partName]}
              onChangeText={(text) => changePart(partName, text)}
              isInvalid={fieldState.invalid}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
