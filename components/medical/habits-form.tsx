import { ChoiceField } from '~/components/form/choice-fields';
import { FieldRow } from '~/components/form/field-row';
import { NumberField } from '~/components/form/number-field';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import type { FormFlowProps } from '~/components/records/record-editor';
import { RecordForm } from '~/components/records/record-form';
import { useLocalizer } from '~/lib/localizer-context';
import { ALCOHOL_FREQUENCIES, SUN_EXPOSURES } from '~/models/records/aesthetic-profile';
import { listChoices } from '~/services/describe/options';

function HabitsFields() {
  const localizer = useLocalizer();
  const { units } = localizer.messages;
  const { bindField } = useRecordFields('aestheticProfile');
  return (
    <>
      <TextField {...bindField('previousTreatments')} multiline />
      <ChoiceField
        {...bindField('sunExposure')}
        choices={listChoices(localizer, 'sunExposure', SUN_EXPOSURES)}
      />
      <ChoiceField {...bindField('smoker')} choices={listChoices(localizer, 'smoker', [false, true])} />
      <ChoiceField
        {...bindField('alcohol')}
        choices={listChoices(localizer, 'alcohol', ALCOHOL_FREQUENCIES)}
      />
      <FieldRow>
        <NumberField {...bindField('waterLitres')} unit={units.waterLitres} />
        <NumberField {...bindField('sleepHours')} unit={units.sleepHours} />
      </FieldRow>
      <TextField {...bindField('diet')} multiline />
      <TextField {...bindField('exercise')} multiline />
      <TextField {...bindField('observations')} multiline className="min-h-28" />
    </>
  );
}

export function HabitsForm({ clientId, ...flow }: FormFlowProps & { clientId: string }) {
  return (
    <RecordForm {...flow} type="aestheticProfile" clientId={clientId} recordId={clientId}>
      <HabitsFields />
    </RecordForm>
  );
}
