import { AppointmentView } from '~/components/appointments/appointment-view';
import { AssessmentView } from '~/components/assessments/assessment-view';
import { ConsentView } from '~/components/consent/consent-view';
import { ConsultationView } from '~/components/consultations/consultation-view';
import { NoteView } from '~/components/consultations/note-view';
import type { EntryRouteProps } from '~/components/shell/route-params';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { useLocalizer } from '~/lib/localizer-context';
import { useEntry } from '~/providers/screen-queries';

export function EntryScreen({ type, entryId = '' }: EntryRouteProps) {
  const { t } = useLocalizer();
  const query = useEntry(type, entryId);
  if (!query.data) return <PlaceholderScreen title={t(`records.${type}`)} query={query} />;

  const { entry, client } = query.data;
  switch (entry.type) {
    case 'facialAssessment':
    case 'bodyAssessment':
      return <AssessmentView entry={entry} client={client} />;
    case 'consultation':
      return <ConsultationView entry={entry} client={client} />;
    case 'progressNote':
      return <NoteView entry={entry} client={client} />;
    case 'consentForm':
      return <ConsentView entry={entry} client={client} />;
    case 'appointment':
      return <AppointmentView entry={entry} client={client} />;
  }
}
