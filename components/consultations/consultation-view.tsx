import { EntryCard } from '~/components/entries/entry-card';
import { EntryLayout, type EntryViewProps } from '~/components/entries/entry-layout';
import { getFormPath, navigateTo } from '~/components/shell/routes';
import { EditButton } from '~/components/subscription/edit-buttons';
import { FieldList } from '~/components/ui/field-list';
import { PlusIcon } from '~/lib/icons';
import { capitalizeText } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { listCourses } from '~/models/courses';
import { useClientRecords } from '~/providers/queries';
import { describeRecord } from '~/services/describe/fields';
import { describeCourseSession } from '~/services/describe/summaries';

import { FollowUpOffer } from './follow-up-offer';
import { MarkDoneOffer } from './mark-done-offer';

export function ConsultationView({ entry, client }: EntryViewProps<'consultation'>) {
  const localizer = useLocalizer();
  const { data: consultations = [] } = useClientRecords(client.id, 'consultation');
  const { data: notes = [] } = useClientRecords(client.id, 'progressNote');
  return (
    <EntryLayout
      entry={entry}
      client={client}
      heading={capitalizeText(localizer.formatRelativeDateTime(entry.data.at))}
      subtitle={describeCourseSession(listCourses(consultations), entry.id, localizer)}
    >
      <FollowUpOffer clientId={client.id} consultationAt={entry.data.at} />
      <MarkDoneOffer clientId={client.id} consultationAt={entry.data.at} />
      <FieldList fields={describeRecord(entry, localizer, ['at', 'course'])} />
      {notes
        .filter((note) => note.data.consultationId === entry.id)
        .map((note) => (
          <EntryCard key={note.id} entry={note} isTinted />
        ))}
      <EditButton
        variant="link"
        icon={PlusIcon}
        label={localizer.t('consultations.addNote')}
        onPress={() => navigateTo(getFormPath(client.id, 'progressNote'), { consultationId: entry.id })}
      />
    </EntryLayout>
  );
}
