import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldRow } from '~/components/form/field-row';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { IconButton } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Select } from '~/components/ui/select';
import { Text } from '~/components/ui/text';
import { ArrowDownIcon, ArrowUpIcon, TrashIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { PRODUCT_CATEGORIES, STEP_FREQUENCIES } from '~/models/records/skincare-routine';
import { listChoices } from '~/services/describe/options';

const STEP_CHOICES = { category: PRODUCT_CATEGORIES, frequency: STEP_FREQUENCIES };

function StepSelect({ index, name }: { index: number; name: keyof typeof STEP_CHOICES }) {
  const localizer = useLocalizer();
  const { field } = useController({
    control: useRecordFields('skincareRoutine').form.control,
    name: `steps.${index}.${name}`,
  });
  return (
    <Select
      label={localizer.t(`routine.${name}`)}
      choices={listChoices<string>(localizer, name, STEP_CHOICES[name])}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface RoutineStepCardProps {
  /** The step's index in the list of both periods. */
  index: number;
  stepNumber: number;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function RoutineStepCard({ index, stepNumber, isLast, onMove, onRemove }: RoutineStepCardProps) {
  const { t } = useLocalizer();
  const { form } = useRecordFields('skincareRoutine');
  return (
    <Card isTinted className="gap-3 px-3 pt-1">
      <View className="-mb-3 -mr-2 flex-row items-center">
        <Text variant="smallLabel" color="primary" className="flex-1">
          {t('routine.step', { number: stepNumber })}
        </Text>
        <IconButton
          icon={ArrowUpIcon}
          label={t('routine.moveUp', { number: stepNumber })}
          disabled={stepNumber === 1}
          onPress={() => onMove(-1)}
          className="bg-transparent"
        />
        <IconButton
          icon={ArrowDownIcon}
          label={t('routine.moveDown', { number: stepNumber })}
          disabled={isLast}
          onPress={() => onMove(1)}
          className="bg-transparent"
        />
        <IconButton
          icon={TrashIcon}
          label={t('routine.remove', { number: stepNumber })}
          onPress={onRemove}
          className="bg-transparent"
        />
      </View>
      <TextField control={form.control} name={`steps.${index}.product`} label={t('routine.product')} />
      <FieldRow>
        <StepSelect index={index} name="category" />
        <StepSelect index={index} name="frequency" />
      </FieldRow>
    </Card>
  );
}
