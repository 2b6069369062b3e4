import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { ChoiceField } from '~/components/form/choice-fields';
import { DateField } from '~/components/form/date-fields';
import { TextField } from '~/components/form/text-field';
import { PhotosField } from '~/components/photos/photos-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { BelowFold } from '~/components/ui/below-fold';
import { Button } from '~/components/ui/button';
import { CopyIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { RecordData } from '~/models/records';
import { HYDRATION_LEVELS, SENSITIVITY_LEVELS, SKIN_TYPES } from '~/models/records/facial-assessment';
import { useClientRecords } from '~/providers/queries';
import { listChoices } from '~/services/describe/options';

import { LesionFields } from './lesion-fields';
import { PhototypeField } from './phototype-field';

/** The date, the photos and the notes belong to the earlier visit. */
const COPIED_FIELDS = [
  'skinType',
  'phototype',
  'hydration',
  'sensitivity',
  'lesions',
  'lesionMarks',
] as const;

function StartFromLastButton({ lastAssessment }: { lastAssessment: RecordData<'facialAssessment'> }) {
  const { t, formatShortDate } = useLocalizer();
  const { form } = useRecordFields('facialAssessment');
  return (
    <Button
      variant="secondary"
      icon={CopyIcon}
      label={t('facial.startFrom', { date: formatShortDate(lastAssessment.date) })}
      onPress={() => COPIED_FIELDS.forEach((field) => form.setValue(field, lastAssessment[field]))}
    />
  );
}

function FacialAssessmentFields({ clientId }: { clientId: string }) {
  const localizer = useLocalizer();
  const { bindField } = useRecordFields('facialAssessment');
  return (
    <>
      <DateField {...bindField('date')} />
      <ChoiceField
        {...bindField('skinType')}
        choices={listChoices(localizer, 'skinType', SKIN_TYPES)}
        appearance="chips"
      />
      <PhototypeField />
      <ChoiceField
        {...bindField('hydration')}
        choices={listChoices(localizer, 'hydration', HYDRATION_LEVELS)}
      />
      <ChoiceField
        {...bindField('sensitivity')}
        choices={listChoices(localizer, 'sensitivity', SENSITIVITY_LEVELS)}
      />
      <BelowFold>
        <LesionFields />
        <PhotosField clientId={clientId} type="facialAssessment" />
        <TextField {...bindField('notes')} multiline className="min-h-28" />
      </BelowFold>
    </>
  );
}

export function FacialAssessmentForm({ recordId = null, ...props }: EntryFormProps) {
  const { today } = useLocalizer();
  const lastAssessment = useClientRecords(props.clientId, 'facialAssessment').data?.[0]?.data;
  return (
    <RecordForm {...props} type="facialAssessment" recordId={recordId} defaults={{ date: today }}>
      {recordId === null && lastAssessment && <StartFromLastButton lastAssessment={lastAssessment} />}
      <FacialAssessmentFields clientId={props.clientId} />
    </RecordForm>
  );
}
