import type { ComponentType } from 'react';

import { AppointmentForm } from '~/components/appointments/appointment-form';
import { BodyAssessmentForm } from '~/components/assessments/body-assessment-form';
import { FacialAssessmentForm } from '~/components/assessments/facial-assessment-form';
import { ConsentForm } from '~/components/consent/consent-form';
import { ConsultationForm } from '~/components/consultations/consultation-form';
import { NoteForm } from '~/components/consultations/note-form';
import type { EntryRouteProps } from '~/components/shell/route-params';
import type { EntryType } from '~/models/records';

import type { EntryFormProps } from './entry-form-props';

const ENTRY_FORMS: Record<EntryType, ComponentType<EntryFormProps>> = {
  facialAssessment: FacialAssessmentForm,
  bodyAssessment: BodyAssessmentForm,
  consultation: ConsultationForm,
  progressNote: NoteForm,
  consentForm: ConsentForm,
  appointment: AppointmentForm,
};

export function EntryFormScreen({ clientId, type, entryId, params }: EntryRouteProps) {
  const Form = ENTRY_FORMS[type];
  return <Form clientId={clientId} recordId={entryId} params={params} />;
}
