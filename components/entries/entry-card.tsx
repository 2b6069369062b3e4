import { memo } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '~/components/photos/photo-strip';
import { useOpenRecord } from '~/components/shell/use-open-record';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { capitalizeText } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import type { CourseProgress } from '~/models/courses';
import type { AppRecord, EntryType } from '~/models/records';
import { getEntryDate } from '~/models/records/entry-date';
import { describeCourseSession, summarizeEntry } from '~/services/describe/summaries';

import { EntryBadge } from './status-badges';

interface EntryCardProps {
  entry: AppRecord<EntryType>;
  courses?: CourseProgress[];
  isTinted?: boolean;
}

export const EntryCard = memo(function EntryCard({ entry, courses = [], isTinted }: EntryCardProps) {
  const localizer = useLocalizer();
  const openRecord = useOpenRecord();
  const { title, lines } = summarizeEntry(entry, localizer);
  const session = describeCourseSession(courses, entry.id, localizer);
  return (
    <Card isTinted={isTinted} onPress={() => openRecord(entry)} className="px-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" numberOfLines={3} className="max-w-full grow basis-2/3">
          {title}
        </Text>
        <Text variant="small">{capitalizeText(localizer.formatRelativeDate(getEntryDate(entry)))}</Text>
      </View>
      {session !== '' && (
        <Text variant="smallLabel" color="primary">
          {session}
        </Text>
      )}
      {lines.map((line, index) => (
        <Text key={index} variant="small" numberOfLines={3}>
          {line}
        </Text>
      ))}
      {'photoIds' in entry.data && <PhotoStrip photoIds={entry.data.photoIds} />}
      <EntryBadge entry={entry} />
    </Card>
  );
});
