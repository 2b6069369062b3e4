import { useController } from 'react-hook-form';

import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { DateField } from '~/components/form/date-fields';
import { FieldFrame } from '~/components/form/field-frame';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { Select } from '~/components/ui/select';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useClientRecords } from '~/providers/queries';
import { summarizeEntry } from '~/services/describe/summaries';

const NO_CONSULTATION = 'none';

function ConsultationLinkField({ clientId }: { clientId: string }) {
  const localizer = useLocalizer();
  const { t, formatShortDate } = localizer;
  const { field } = useController({
    control: useRecordFields('progressNote').form.control,
    name: 'consultationId',
  });
  const { data: consultations = [] } = useClientRecords(clientId, 'consultation');
  if (consultations.length === 0) return null;

  const choices = consultations.map((entry) => ({
    value: entry.id,
    label: joinParts(formatShortDate(entry.data.at), summarizeEntry(entry, localizer).title),
  }));
  return (
    <FieldFrame label={t('notes.linkedConsultation')}>
      <Select
        label={t('notes.linkedConsultation')}
        choices={[{ value: NO_CONSULTATION, label: t('notes.notLinked') }, ...choices]}
        value={choices.find(({ value }) => value === field.value)?.value ?? NO_CONSULTATION}
        onChange={(value) => field.onChange(value === NO_CONSULTATION ? null : value)}
      />
    </FieldFrame>
  );
}

function NoteFields() {
  const { bindField } = useRecordFields('progressNote');
  return (
    <>
      <TextField {...bindField('text')} multiline className="min-h-44" />
      <DateField {...bindField('date')} />
    </>
  );
}

export function NoteForm({ clientId, recordId = null, params }: EntryFormProps) {
  const { today } = useLocalizer();
  return (
    <RecordForm
      type="progressNote"
      clientId={clientId}
      recordId={recordId}
      defaults={{ date: today, consultationId: params?.consultationId ?? null }}
    >
      <NoteFields />
      <ConsultationLinkField clientId={clientId} />
    </RecordForm>
  );
}
