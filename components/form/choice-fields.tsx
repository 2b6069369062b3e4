import { type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipGroup } from '~/components/ui/chip';
import { type Choice, PillSwitch } from '~/components/ui/pill-switch';
import { toggleItem } from '~/lib/lists';

import { FieldFrame, type FieldProps } from './field-frame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  choices: Choice<unknown>[];
}

interface SingleChoiceProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  appearance?: 'chips' | 'switch';
  /** Unless this is set, tapping the selected choice clears it. */
  isRequired?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  appearance = 'switch',
  isRequired,
}: SingleChoiceProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const selectValue = (value: unknown) => field.onChange(value === field.value && !isRequired ? null : value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {appearance === 'switch' ? (
        <PillSwitch label={label} choices={choices} value={field.value} onChange={selectValue} />
      ) : (
        <ChipGroup role="radiogroup" label={label}>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              role="radio"
              label={choice.label}
              isSelected={choice.value === field.value}
              onPress={() => selectValue(choice.value)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}

interface MultiChoiceProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  onToggle?: (value: unknown) => void;
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  onToggle,
}: MultiChoiceProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: unknown[] = field.value;
  function toggleValue(value: unknown): void {
    field.onChange(toggleItem(selectedValues, value));
    onToggle?.(value);
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="checkbox"
            label={choice.label}
            isSelected={selectedValues.includes(choice.value)}
            onPress={() => toggleValue(choice.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
