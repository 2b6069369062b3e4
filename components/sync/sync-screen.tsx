import { View } from 'react-native';

import { getClientPath, navigateTo } from '~/components/shell/routes';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Notice } from '~/components/ui/notice';
import { ScreenBannerContext, ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  CloudDownloadIcon,
  CloudOffIcon,
  RefreshCwIcon,
} from '~/lib/icons';
import { capitalizeText } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount, useSyncStatus } from '~/providers/account';
import { useAccountQuery } from '~/providers/queries';
import { listUnsentItems, type UnsentItem } from '~/services/describe/unsent-items';
import { countUnsentChanges, summarizeSync } from '~/services/sync/sync-status';

import { FirstDownloadProgress } from './first-download';

const SUMMARY_APPEARANCES = {
  synced: { tone: 'success', icon: CircleCheckIcon },
  syncing: { tone: 'primary', icon: RefreshCwIcon },
  waiting: { tone: 'primary', icon: CloudDownloadIcon },
  offline: { tone: 'caution', icon: CloudOffIcon },
  refused: { tone: 'alert', icon: CircleAlertIcon },
} as const;

function UnsentItemCard({ item: { title, client, refusal } }: { item: UnsentItem }) {
  const { t } = useLocalizer();
  return (
    <Card onPress={client ? () => navigateTo(getClientPath(client.id)) : undefined}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{title}</Text>
        <Badge tone={refusal ? 'alert' : 'neutral'} label={t(refusal ? 'sync.refused' : 'sync.waiting')} />
      </View>
      {client && <Text variant="small">{client.name}</Text>}
      {refusal !== null && (
        <Text variant="small" color="alert">
          {refusal}
        </Text>
      )}
    </Card>
  );
}

export function SyncScreen() {
  const localizer = useLocalizer();
  const { t, language, formatNumber, formatRelativeDateTime } = localizer;
  const { sync } = useAccount();
  const status = useSyncStatus((current) => current);
  const summary = summarizeSync(status);
  const { data: unsentItems = [] } = useAccountQuery(
    ['unsentItems', language, countUnsentChanges(status), status.refusedCount],
    ({ database }) => listUnsentItems(database, localizer),
    { keepsPreviousData: true },
  );
  const facts = [
    {
      label: t('sync.lastSync'),
      value: status.lastPulledAt
        ? capitalizeText(formatRelativeDateTime(status.lastPulledAt))
        : t('sync.never'),
    },
    { label: t('sync.pendingRecords'), value: formatNumber(status.pendingRecordCount) },
    { label: t('sync.pendingUploads'), value: formatNumber(status.pendingUploadCount) },
    { label: t('sync.pendingDownloads'), value: formatNumber(status.pendingDownloadCount) },
  ];

  return (
    <ScreenBannerContext value={null}>
      <ScrollScreen
        title={t('sync.title')}
        footer={
          <Button
            icon={RefreshCwIcon}
            label={t('sync.syncNow')}
            isBusy={status.isSyncing}
            onPress={() => sync.syncNow()}
          />
        }
      >
        <Notice
          {...SUMMARY_APPEARANCES[summary]}
          title={t(`sync.summary.${summary}`)}
          message={t(`sync.explanation.${summary}`)}
        />
        <FirstDownloadProgress />
        <View>
          {facts.map(({ label, value }) => (
            <View
              key={label}
              className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-border py-3.5"
            >
              <Text className="grow basis-40">{label}</Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
        </View>
        {unsentItems.length > 0 && <Heading className="mt-2">{t('sync.onlyOnPhone')}</Heading>}
        {unsentItems.map((item, index) => (
          <UnsentItemCard key={index} item={item} />
        ))}
      </ScrollScreen>
    </ScreenBannerContext>
  );
}
