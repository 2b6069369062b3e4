import { Pressable, View } from 'react-native';

import { navigateTo } from '~/components/shell/routes';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { TONES } from '~/components/ui/tones';
import { ChevronRightIcon, CircleAlertIcon, CloudOffIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { CONTENT_COLUMN } from '~/lib/theme';
import { useSyncStatus } from '~/providers/account';
import { countUnsentChanges, isDisconnected } from '~/services/sync/sync-status';

/** Shown on every screen while the server is unreachable or has refused something. It opens the sync page. */
export function SyncBanner() {
  const { t } = useLocalizer();
  const unsentCount = useSyncStatus((status) => (isDisconnected(status) ? countUnsentChanges(status) : null));
  const hasRefusals = useSyncStatus((status) => status.refusedCount > 0);
  const isOffline = unsentCount !== null;
  if (!isOffline && !hasRefusals) return null;

  const { color, surface } = TONES[isOffline ? 'caution' : 'alert'];
  const offlineDetail = unsentCount ? t('sync.savedOnPhone', { count: unsentCount }) : t('sync.keepWorking');
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigateTo('/settings/sync')}
      className={`mb-2 active:opacity-70 ${surface}`}
    >
      <View className="min-h-11 flex-row items-center gap-2.5 py-1" style={CONTENT_COLUMN}>
        <Icon icon={isOffline ? CloudOffIcon : CircleAlertIcon} color={color} size={18} />
        <Text variant="smallLabel" color={color} className="flex-1">
          {isOffline ? joinParts(t('sync.summary.offline'), offlineDetail) : t('sync.summary.refused')}
        </Text>
        <Icon icon={ChevronRightIcon} color={color} size={18} />
      </View>
    </Pressable>
  );
}
