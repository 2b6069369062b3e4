import { View } from 'react-native';

import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Heading, Text } from '~/components/ui/text';
import { CircleCheckIcon, LockIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { TRIAL_DAYS } from '~/models/auth';
import { useEntitlement } from '~/providers/account';

export function EntitlementSummary() {
  const { t, formatDate } = useLocalizer();
  const { entitlement, trialDaysLeft, trialEndsAt } = useEntitlement();

  if (entitlement === 'trial') {
    return (
      <Card isTinted className="items-center gap-1 py-6">
        <Text variant="label" color="primary" className="text-center">
          {t('subscription.trialLength', { days: TRIAL_DAYS })}
        </Text>
        <Heading variant="figure" className="text-center">
          {t('subscription.daysLeft', { count: trialDaysLeft })}
        </Heading>
        <View className="w-full px-2">
          <ProgressBar
            label={t('subscription.trialEndsOn', { date: formatDate(trialEndsAt) })}
            fraction={Math.min(1, trialDaysLeft / TRIAL_DAYS)}
          />
        </View>
      </Card>
    );
  }

  const isActive = entitlement === 'active';
  return (
    <Card isTinted className="items-center gap-2 py-6">
      <Icon icon={isActive ? CircleCheckIcon : LockIcon} color={isActive ? 'success' : 'primary'} size={32} />
      <Heading variant="display" className="text-center">
        {t(isActive ? 'subscription.activeTitle' : 'subscription.lockedTitle')}
      </Heading>
      <Text color="muted-foreground" className="text-center">
        {t(isActive ? 'subscription.activeMessage' : 'subscription.lockedMessage')}
      </Text>
    </Card>
  );
}
