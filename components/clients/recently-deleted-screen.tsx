import { View } from 'react-native';

import { QueryPlaceholder } from '~/components/shell/status-screens';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { List } from '~/components/ui/list';
import { Screen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { HistoryIcon, TrashIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { getRetentionDaysLeft, RETENTION_DAYS } from '~/models/retention';
import { useAccount } from '~/providers/account';
import { useCurrentTime } from '~/providers/current-time';
import { useAccountQuery } from '~/providers/queries';
import { listDeletedClients } from '~/services/queries/clients';

function DeletedClientRow({ client }: { client: AppRecord<'client'> }) {
  const { t } = useLocalizer();
  const { writer } = useAccount();
  const { runAction } = useAction();
  const name = getFullName(client.data);
  const daysLeft = getRetentionDaysLeft(client.deletedAt ?? client.updatedAt, useCurrentTime());
  const restoreClient = () =>
    writer.restoreClient(client.id).then(() => showToast(t('deleted.restored', { name })));

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-b border-border py-3">
      <View className="min-w-44 flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="small">{t('deleted.daysLeft', { count: daysLeft })}</Text>
      </View>
      <Button
        variant="link"
        icon={HistoryIcon}
        label={t('deleted.restore')}
        accessibleName={`${t('deleted.restore')}: ${name}`}
        onPress={() => runAction(restoreClient)}
      />
    </View>
  );
}

export function RecentlyDeletedScreen() {
  const { t } = useLocalizer();
  const query = useAccountQuery(['deletedClients'], ({ database }) => listDeletedClients(database));
  const emptyState = (
    <EmptyState
      icon={TrashIcon}
      title={t('deleted.emptyTitle')}
      message={t('deleted.emptyMessage', { days: RETENTION_DAYS })}
    />
  );
  return (
    <Screen title={t('deleted.title')}>
      <List
        items={query.data ?? []}
        renderItem={(client) => <DeletedClientRow client={client} />}
        empty={query.isSuccess ? emptyState : <QueryPlaceholder query={query} />}
      />
    </Screen>
  );
}
