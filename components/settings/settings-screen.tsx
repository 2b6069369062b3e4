import Constants from 'expo-constants';
import { View } from 'react-native';

import { ConflictNotices } from '~/components/records/conflict-notices';
import { navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { Avatar } from '~/components/ui/avatar';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { Icon } from '~/components/ui/icon';
import { ListRow } from '~/components/ui/list-row';
import { ScrollScreen } from '~/components/ui/screen';
import { Text } from '~/components/ui/text';
import {
  ChevronRightIcon,
  CreditCardIcon,
  FileTextIcon,
  HistoryIcon,
  LogOutIcon,
  RefreshCwIcon,
} from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { useAccount, useEntitlement, useSyncStatus } from '~/providers/account';
import { useAccountQuery, useProfile } from '~/providers/queries';
import { useSession } from '~/providers/session';
import { listConflictedRecords } from '~/services/db/record-queries';
import { countUnsentChanges, summarizeSync } from '~/services/sync/sync-status';

import { DisplaySettings } from './display-settings';

function ProfileCard() {
  const { t } = useLocalizer();
  const { email } = useAccount().professional;
  const { name, businessName, licenseNo } = useProfile();
  const isCompact = useIsCompact();
  return (
    <Card
      isTinted
      onPress={() => navigateTo('/settings/profile')}
      className="flex-row items-center gap-3 px-3.5"
    >
      {!isCompact && <Avatar isLarge names={name.split(' ').slice(0, 2)} />}
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        <Text variant="small">{joinParts(businessName, licenseNo) || t('settings.completeProfile')}</Text>
        <Text variant="small">{email}</Text>
      </View>
      <Icon icon={ChevronRightIcon} color="muted-foreground" />
    </Card>
  );
}

function SignOutButton() {
  const { t } = useLocalizer();
  const session = useSession();
  const unsentCount = useSyncStatus(countUnsentChanges);
  const { runAction } = useAction();

  async function confirmSignOut(): Promise<void> {
    const message =
      unsentCount > 0 ? t('settings.signOutUnsent', { count: unsentCount }) : t('settings.signOutMessage');
    const question = {
      title: t('settings.signOutTitle'),
      message,
      confirmLabel: t('settings.signOut'),
      isDestructive: unsentCount > 0,
    };
    if (await requestConfirmation(question)) await session.signOut();
  }

  return (
    <Button
      variant="secondary"
      icon={LogOutIcon}
      label={t('settings.signOut')}
      onPress={() => runAction(confirmSignOut)}
      className="mt-3"
    />
  );
}

export function SettingsScreen() {
  const { t } = useLocalizer();
  const { entitlement, trialDaysLeft } = useEntitlement();
  const syncSummary = useSyncStatus(summarizeSync);
  const { data: conflictedRecords = [] } = useAccountQuery(['accountConflicts'], ({ database }) =>
    listConflictedRecords(database, null),
  );
  const subscriptionSummaries = {
    trial: t('subscription.trialDaysLeft', { count: trialDaysLeft }),
    active: t('subscription.activeTitle'),
    expired: t('subscription.lockedTitle'),
  };

  return (
    <ScrollScreen title={t('settings.title')}>
      <ProfileCard />
      <ConflictNotices records={conflictedRecords} />
      <View>
        <ListRow
          icon={FileTextIcon}
          title={t('templates.title')}
          onPress={() => navigateTo('/settings/templates')}
        />
        <ListRow
          icon={CreditCardIcon}
          title={t('subscription.title')}
          summary={subscriptionSummaries[entitlement]}
          onPress={() => navigateTo('/settings/subscription')}
        />
        <ListRow
          icon={RefreshCwIcon}
          title={t('sync.title')}
          summary={t(`sync.summary.${syncSummary}`)}
          onPress={() => navigateTo('/settings/sync')}
        />
        <ListRow
          icon={HistoryIcon}
          title={t('deleted.title')}
          onPress={() => navigateTo('/settings/recently-deleted')}
        />
      </View>
      <DisplaySettings />
      <SignOutButton />
      <Button
        variant="dangerLink"
        label={t('deleteAccount.action')}
        onPress={() => navigateTo('/settings/delete-account')}
      />
      <Text variant="small" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  );
}
