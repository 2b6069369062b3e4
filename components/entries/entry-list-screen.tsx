import { View } from 'react-native';

import { SECTION_ICONS } from '~/components/records/section-icons';
import { getFormPath, navigateTo } from '~/components/shell/routes';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { EditButton } from '~/components/subscription/edit-buttons';
import { EmptyState } from '~/components/ui/empty-state';
import { List } from '~/components/ui/list';
import { Screen } from '~/components/ui/screen';
import { NameHeading } from '~/components/ui/text';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { listCourses } from '~/models/courses';
import { type EntryType, filterByType } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { useAccountQuery } from '~/providers/queries';
import { findRecord, listClientRecords } from '~/services/db/record-queries';

import { EntryCard } from './entry-card';

export function EntryListScreen({ clientId, type }: { clientId: string; type: EntryType }) {
  const { t } = useLocalizer();
  const title = t(`sections.${type}`);
  const query = useAccountQuery(['entryList', clientId, type], async ({ database }) => {
    const [client, entries] = await Promise.all([
      findRecord(database, { type: 'client', id: clientId }),
      listClientRecords(database, { clientId, type }),
    ]);
    return client && { client, entries, courses: listCourses(filterByType(entries, 'consultation')) };
  });
  if (!query.data) return <PlaceholderScreen title={title} query={query} />;

  const { client, entries, courses } = query.data;
  return (
    <Screen
      title={title}
      footer={
        <EditButton
          icon={PlusIcon}
          label={t(`entries.${type}.add`)}
          onPress={() => navigateTo(getFormPath(clientId, type))}
        />
      }
    >
      <List
        items={entries}
        header={<NameHeading name={getFullName(client.data)} />}
        empty={
          <EmptyState
            icon={SECTION_ICONS[type]}
            title={t('entries.emptyTitle')}
            message={t(`entries.${type}.empty`)}
          />
        }
        renderItem={(entry) => (
          <View className="pt-3">
            <EntryCard entry={entry} courses={courses} />
          </View>
        )}
      />
    </Screen>
  );
}
