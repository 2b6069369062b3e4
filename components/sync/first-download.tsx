import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { ProgressBar } from '~/components/ui/progress-bar';
import { CloudDownloadIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount, useSyncStatus } from '~/providers/account';
import { isDisconnected, isFirstDownloadPending } from '~/services/sync/sync-status';

/** Renders nothing once the first download is complete. */
export function FirstDownloadProgress() {
  const { t } = useLocalizer();
  const fraction = useSyncStatus((status) => (isFirstDownloadPending(status) ? status.pullProgress : null));
  return fraction === null ? null : (
    <ProgressBar
      label={t('sync.downloadProgress', { percent: Math.floor(fraction * 100) })}
      fraction={fraction}
    />
  );
}

export function FirstDownload() {
  const { t } = useLocalizer();
  const { sync } = useAccount();
  const isInterrupted = useSyncStatus(isDisconnected);
  return (
    <EmptyState
      icon={CloudDownloadIcon}
      title={t('sync.downloadTitle')}
      message={t(isInterrupted ? 'sync.downloadInterrupted' : 'sync.downloadMessage')}
    >
      <FirstDownloadProgress />
      {isInterrupted && <Button variant="link" label={t('common.retry')} onPress={() => sync.syncNow()} />}
    </EmptyState>
  );
}
