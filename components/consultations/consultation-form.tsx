import { router } from 'expo-router';

import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { DateTimeField } from '~/components/form/date-fields';
import { TextField } from '~/components/form/text-field';
import { HistoryReviewPrompt } from '~/components/medical/history-review';
import { useFormSubject, useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { getEntryPath } from '~/components/shell/routes';
import type { AppRecord } from '~/models/records';
import { useDependencies } from '~/providers/dependencies';
import { useClientRecords, useRecord } from '~/providers/queries';

import { CourseField } from './course-field';
import { LastSessionCard } from './last-session-card';
import { SuggestionChips } from './suggestion-chips';
import { TreatmentField } from './treatment-field';

function ConsultationFields({
  clientId,
  consultations,
}: {
  clientId: string;
  consultations: AppRecord<'consultation'>[];
}) {
  const { bindField } = useRecordFields('consultation');
  const { id, record } = useFormSubject();
  const otherConsultations = consultations.filter((consultation) => consultation.id !== id);
  return (
    <>
      {!record && <LastSessionCard consultations={otherConsultations} />}
      <DateTimeField {...bindField('at')} />
      <TextField {...bindField('reason')} multiline />
      <TreatmentField {...bindField('treatment')} clientId={clientId} />
      <TextField {...bindField('products')} multiline />
      <SuggestionChips clientId={clientId} kind="products" />
      <TextField {...bindField('plan')} multiline className="min-h-24" />
      <CourseField otherConsultations={otherConsultations} />
    </>
  );
}

export function ConsultationForm({ clientId, recordId = null, params }: EntryFormProps) {
  const { clock } = useDependencies();
  const history = useRecord('medicalHistory', clientId).data;
  const { data: consultations = [] } = useClientRecords(clientId, 'consultation');
  return (
    <RecordForm
      type="consultation"
      clientId={clientId}
      recordId={recordId}
      defaults={{ at: params?.at ?? clock.now().toISOString() }}
      onSaved={
        recordId === null
          ? (id) => router.replace(getEntryPath({ clientId, type: 'consultation', id }))
          : undefined
      }
    >
      {recordId === null && history !== undefined && (
        <HistoryReviewPrompt clientId={clientId} history={history} />
      )}
      <ConsultationFields clientId={clientId} consultations={consultations} />
    </RecordForm>
  );
}
