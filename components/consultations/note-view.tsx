import { EntryCard } from '~/components/entries/entry-card';
import { EntryLayout, type EntryViewProps } from '~/components/entries/entry-layout';
import { Card } from '~/components/ui/card';
import { Heading, Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { useRecord } from '~/providers/queries';

export function NoteView({ entry, client }: EntryViewProps<'progressNote'>) {
  const { t } = useLocalizer();
  const consultation = useRecord('consultation', entry.data.consultationId ?? '').data;
  return (
    <EntryLayout entry={entry} client={client}>
      <Card>
        <Text selectable>{entry.data.text}</Text>
      </Card>
      {consultation && (
        <>
          <Heading className="mt-2">{t('notes.linkedConsultation')}</Heading>
          <EntryCard entry={consultation} isTinted />
        </>
      )}
    </EntryLayout>
  );
}
