import { Fragment, memo, useState } from 'react';
import { View } from 'react-native';

import { EntryCard } from '~/components/entries/entry-card';
import { SECTION_ICONS } from '~/components/records/section-icons';
import { QueryPlaceholder } from '~/components/shell/status-screens';
import { useHasPainted } from '~/components/ui/below-fold';
import { Button } from '~/components/ui/button';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { EmptyState } from '~/components/ui/empty-state';
import { Icon } from '~/components/ui/icon';
import { Heading } from '~/components/ui/text';
import { HistoryIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { type CourseProgress, listCourses } from '~/models/courses';
import { filterByType } from '~/models/records';
import { buildTimeline, filterTimelineByCourse, type TimelineItem } from '~/models/timeline';
import { useAccountQuery } from '~/providers/queries';
import { listEntries } from '~/services/queries/client-file';

const PAGE_SIZE = 15;
const FIRST_FRAME_ROW_COUNT = 5;

function getMonthKey(item: TimelineItem | undefined): string | undefined {
  return item?.day.slice(0, 'YYYY-MM'.length);
}

const TimelineRow = memo(function TimelineRow({
  item,
  courses,
}: {
  item: TimelineItem;
  courses: CourseProgress[];
}) {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row items-start gap-3">
      {!isCompact && (
        <View className="rounded-full bg-muted p-[11px]">
          <Icon icon={SECTION_ICONS[item.entry.type]} size={18} />
        </View>
      )}
      <View className="flex-1 gap-1.5">
        <EntryCard entry={item.entry} courses={courses} />
        {item.linkedNotes.map((note) => (
          <View key={note.id} className="ml-3 border-l-2 border-primary-soft pl-2">
            <EntryCard entry={note} isTinted />
          </View>
        ))}
      </View>
    </View>
  );
});

function Timeline({ timeline, courses }: { timeline: TimelineItem[]; courses: CourseProgress[] }) {
  const { t, formatMonth } = useLocalizer();
  const hasPainted = useHasPainted();
  const [selectedCourseId, setSelectedCourseId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (timeline.length === 0)
    return (
      <EmptyState icon={HistoryIcon} title={t('timeline.emptyTitle')} message={t('timeline.emptyMessage')} />
    );

  const courseId = courses.find(({ course }) => course.id === selectedCourseId)?.course.id ?? null;
  const items = courseId === null ? timeline : filterTimelineByCourse(timeline, courseId);
  return (
    <>
      {courses.length > 0 && (
        <ChipGroup role="radiogroup" label={t('timeline.filter')}>
          {[{ id: null, name: t('timeline.all') }, ...courses.map(({ course }) => course)].map(
            ({ id, name }) => (
              <Chip
                key={String(id)}
                role="radio"
                label={name}
                isSelected={id === courseId}
                onPress={() => setSelectedCourseId(id)}
              />
            ),
          )}
        </ChipGroup>
      )}
      {items.slice(0, hasPainted ? visibleCount : FIRST_FRAME_ROW_COUNT).map((item, index) => (
        <Fragment key={item.entry.id}>
          {getMonthKey(item) !== getMonthKey(items[index - 1]) && (
            <Heading className="mt-1">{formatMonth(item.day)}</Heading>
          )}
          <TimelineRow item={item} courses={courses} />
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('timeline.showEarlier')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}

export function TimelineTab({ clientId }: { clientId: string }) {
  const query = useAccountQuery(['timeline', clientId], async ({ database }) => {
    const entries = await listEntries(database, clientId);
    return { timeline: buildTimeline(entries), courses: listCourses(filterByType(entries, 'consultation')) };
  });
  return query.data ? <Timeline {...query.data} /> : <QueryPlaceholder query={query} />;
}
