import { navigateTo } from '~/components/shell/routes';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { ClockIcon, LockIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { TRIAL_NOTICE_DAYS } from '~/models/entitlement';
import { useEntitlement } from '~/providers/account';

/** Shown during the last days of the trial, and while editing is locked. */
export function TrialNotice() {
  const { t } = useLocalizer();
  const { entitlement, trialDaysLeft } = useEntitlement();
  const action = (
    <Button
      variant="link"
      label={t('subscription.open')}
      onPress={() => navigateTo('/settings/subscription')}
    />
  );

  if (entitlement === 'expired') {
    return (
      <Notice
        tone="caution"
        icon={LockIcon}
        title={t('subscription.lockedTitle')}
        message={t('subscription.lockedMessage')}
        actions={action}
      />
    );
  }
  if (entitlement === 'active' || trialDaysLeft > TRIAL_NOTICE_DAYS) return null;
  return (
    <Notice
      tone="primary"
      icon={ClockIcon}
      title={t('subscription.trialDaysLeft', { count: trialDaysLeft })}
      actions={action}
    />
  );
}
