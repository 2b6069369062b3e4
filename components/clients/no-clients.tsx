import { QueryPlaceholder } from '~/components/shell/status-screens';
import { FirstDownload } from '~/components/sync/first-download';
import { EmptyState } from '~/components/ui/empty-state';
import { UsersIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useSyncStatus } from '~/providers/account';
import { useAccountQuery } from '~/providers/queries';
import { countClients } from '~/services/queries/clients';
import { isFirstDownloadPending } from '~/services/sync/sync-status';

/** Until the first download is complete, an empty database does not mean that she has no clients. */
export function NoClients() {
  const { t } = useLocalizer();
  const isDownloading = useSyncStatus(isFirstDownloadPending);
  // Counted again when the download ends, because the list that shows this may not have reloaded yet.
  const query = useAccountQuery(['clientCount', isDownloading], ({ database }) => countClients(database));
  if (isDownloading) return <FirstDownload />;
  if (query.data !== 0) return <QueryPlaceholder query={query} />;
  return <EmptyState icon={UsersIcon} title={t('clients.emptyTitle')} message={t('clients.emptyMessage')} />;
}
