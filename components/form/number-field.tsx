import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input } from '~/components/ui/input';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { parseDecimal } from '~/models/text';

import { FieldFrame, type FieldProps } from './field-frame';

type NumberValue = number | string | null;

/** Text that is not a number becomes the value itself, so that it stays in the draft and fails validation. */
function toNumberValue(text: string): NumberValue {
  const number = parseDecimal(text);
  return Number.isNaN(number) ? text : number;
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  unit,
}: FieldProps<Values> & { unit?: string }) {
  const { formatNumber } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const value: NumberValue = field.value;
  const [typedText, setTypedText] = useState('');
  const storedText =
    typeof value === 'number' ? String(value).replace('.', formatNumber(0.5).charAt(1)) : (value ?? '');

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        aria-label={label}
        inputMode="decimal"
        value={toNumberValue(typedText) === value ? typedText : storedText}
        onChangeText={(text) => {
          setTypedText(text);
          field.onChange(toNumberValue(text));
        }}
        isInvalid={fieldState.invalid}
        suffix={unit !== undefined && <Text color="muted-foreground">{unit}</Text>}
      />
    </FieldFrame>
  );
}
