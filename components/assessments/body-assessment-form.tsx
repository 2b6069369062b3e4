import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { ChoiceField } from '~/components/form/choice-fields';
import { DateField } from '~/components/form/date-fields';
import { FieldFrame } from '~/components/form/field-frame';
import { FieldRow } from '~/components/form/field-row';
import { NumberField } from '~/components/form/number-field';
import { TextField } from '~/components/form/text-field';
import { PhotosField } from '~/components/photos/photos-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Slider } from '~/components/ui/slider';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { calculateBmi, findRepeatedLabels } from '~/models/progress';
import type { RecordData } from '~/models/records';
import { bodyAssessmentSchema, CELLULITE_GRADES, FLACCIDITY_LEVELS } from '~/models/records/body-assessment';
import type { ValidationIssue } from '~/models/records/validation';
import { formatOption, listChoices } from '~/services/describe/options';

import { LastHeightChip } from './last-height-chip';
import { OtherMeasuresField } from './other-measures-field';

function BmiPreview() {
  const { t, formatTenths } = useLocalizer();
  const [weight, height] = useWatch({
    control: useRecordFields('bodyAssessment').form.control,
    name: ['weightKg', 'heightCm'],
  });
  const { weightKg, heightCm } = bodyAssessmentSchema.shape;
  const bmi = calculateBmi(weightKg.safeParse(weight).data ?? null, heightCm.safeParse(height).data ?? null);
  if (bmi === null) return null;
  return (
    <Card isTinted className="flex-row items-center justify-between py-2">
      <Text variant="label">{t('fields.bodyAssessment.bmi')}</Text>
      <Text variant="title" color="primary">
        {formatTenths(bmi)}
      </Text>
    </Card>
  );
}

function CelluliteField() {
  const { t } = useLocalizer();
  const { field } = useController({
    control: useRecordFields('bodyAssessment').form.control,
    name: 'celluliteGrade',
  });
  const label = t('fields.bodyAssessment.celluliteGrade');
  const valueText = t(field.value === null ? 'body.notAssessed' : `options.celluliteGrade.${field.value}`);
  return (
    <FieldFrame label={label}>
      <View className="-my-2 min-h-11 flex-row items-center justify-between gap-3">
        <Text color={field.value === null ? 'muted-foreground' : 'foreground'} className="flex-1">
          {valueText}
        </Text>
        {field.value !== null && (
          <Button variant="link" label={t('common.clear')} onPress={() => field.onChange(null)} />
        )}
      </View>
      <Slider
        label={label}
        valueText={valueText}
        value={field.value}
        max={CELLULITE_GRADES.length - 1}
        onChange={field.onChange}
      />
      <View aria-hidden className="-mt-3 flex-row justify-between px-2">
        {CELLULITE_GRADES.map((grade) => (
          <Text key={grade} variant="small">
            {grade}
          </Text>
        ))}
      </View>
    </FieldFrame>
  );
}

function BodyAssessmentFields({ clientId }: { clientId: string }) {
  const localizer = useLocalizer();
  const { units } = localizer.messages;
  const { bindField } = useRecordFields('bodyAssessment');
  return (
    <>
      <DateField {...bindField('date')} />
      <FieldRow>
        <NumberField {...bindField('weightKg')} unit={units.weightKg} />
        <NumberField {...bindField('heightCm')} unit={units.heightCm} />
      </FieldRow>
      <LastHeightChip clientId={clientId} />
      <FieldRow>
        <NumberField {...bindField('waistCm')} unit={units.waistCm} />
        <NumberField {...bindField('hipCm')} unit={units.hipCm} />
      </FieldRow>
      <BmiPreview />
      <OtherMeasuresField clientId={clientId} />
      <CelluliteField />
      <ChoiceField
        {...bindField('flaccidity')}
        choices={listChoices(localizer, 'flaccidity', FLACCIDITY_LEVELS)}
        appearance="chips"
      />
      <PhotosField clientId={clientId} type="bodyAssessment" />
      <TextField {...bindField('notes')} multiline className="min-h-28" />
    </>
  );
}

export function BodyAssessmentForm({ clientId, recordId = null }: EntryFormProps) {
  const localizer = useLocalizer();
  const { today, messages } = localizer;

  function findIssues({ otherMeasures }: RecordData<'bodyAssessment'>): ValidationIssue[] {
    const labels = otherMeasures.map(({ label }) => formatOption(localizer, 'otherMeasures', label));
    return findRepeatedLabels(labels, Object.values(messages.fields.bodyAssessment)).map((index) => ({
      code: 'custom',
      path: ['otherMeasures', index, 'cm'],
      message: 'repeatedMeasurement',
    }));
  }

  return (
    <RecordForm
      type="bodyAssessment"
      clientId={clientId}
      recordId={recordId}
      defaults={{ date: today }}
      findIssues={findIssues}
    >
      <BodyAssessmentFields clientId={clientId} />
    </RecordForm>
  );
}
