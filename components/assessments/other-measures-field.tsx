import { useFieldArray } from 'react-hook-form';

import { FieldFrame } from '~/components/form/field-frame';
import { NumberField } from '~/components/form/number-field';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { IconButton } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { PencilLineIcon, PlusIcon, XIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { MEASUREMENT_SITES } from '~/models/records/body-assessment';
import { useClientRecords } from '~/providers/queries';
import { formatOption } from '~/services/describe/options';

export function OtherMeasuresField({ clientId }: { clientId: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { control } = useRecordFields('bodyAssessment').form;
  const { fields, append, remove } = useFieldArray({ control, name: 'otherMeasures' });
  const { data: assessments = [] } = useClientRecords(clientId, 'bodyAssessment');
  const usedLabels = assessments.flatMap(({ data }) => data.otherMeasures.map((measure) => measure.label));
  const offeredLabels = [...new Set([...usedLabels, ...MEASUREMENT_SITES])].filter(
    (label) => !fields.some((field) => field.label === label),
  );
  const formatLabel = (label: string) =>
    formatOption(localizer, 'otherMeasures', label) || t('body.measurement');
  // The value stays blank, and so invalid, until she types it.
  const addMeasure = (label: string) =>
    append({ label, cm: null as unknown as number }, { shouldFocus: false });

  return (
    <FieldFrame label={t('fields.bodyAssessment.otherMeasures')}>
      {fields.map(({ id, label }, index) => (
        <Card key={id} isTinted className="gap-3 px-3">
          {!MEASUREMENT_SITES.some((site) => site === label) && (
            <TextField
              control={control}
              name={`otherMeasures.${index}.label`}
              label={t('body.measurementName')}
            />
          )}
          <NumberField
            control={control}
            name={`otherMeasures.${index}.cm`}
            label={formatLabel(label)}
            unit={t('units.otherMeasures')}
          />
          <IconButton
            icon={XIcon}
            label={`${t('common.remove')}: ${formatLabel(label)}`}
            onPress={() => remove(index)}
            className="absolute right-0 top-0 h-11 bg-transparent"
          />
        </Card>
      ))}
      <ChipGroup label={t('body.addMeasurement')}>
        {offeredLabels.map((label) => (
          <Chip key={label} icon={PlusIcon} label={formatLabel(label)} onPress={() => addMeasure(label)} />
        ))}
        <Chip icon={PencilLineIcon} label={t('body.ownMeasurement')} onPress={() => addMeasure('')} />
      </ChipGroup>
    </FieldFrame>
  );
}
