import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { Notice } from '~/components/ui/notice';
import { ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { CheckIcon, CreditCardIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount, useEntitlement } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import type { Billing } from '~/services/billing';

import { EntitlementSummary } from './entitlement-summary';

function PlanPrice({ billing }: { billing: Billing }) {
  const { t } = useLocalizer();
  const { data: plan, isError, refetch } = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan() });
  if (isError) {
    return (
      <Notice
        tone="caution"
        message={t('subscription.priceFailed')}
        actions={<Button variant="link" label={t('common.retry')} onPress={refetch} />}
      />
    );
  }
  return (
    <Text variant="title" color="primary">
      {plan?.price ?? t('common.loading')}
    </Text>
  );
}

function PlanCard({ billing }: { billing: Billing | null }) {
  const { t, messages } = useLocalizer();
  return (
    <Card className="gap-2.5 py-4">
      <Heading>{t('subscription.planName')}</Heading>
      {billing ? (
        <PlanPrice billing={billing} />
      ) : (
        <Notice tone="neutral" icon={CreditCardIcon} message={t('subscription.unavailable')} />
      )}
      {Object.values(messages.subscription.benefits).map((benefit) => (
        <View key={benefit} className="flex-row gap-2.5">
          <Icon icon={CheckIcon} color="success" />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </Card>
  );
}

function PurchaseActions({ billing, isPrimary }: { billing: Billing; isPrimary: boolean }) {
  const { t } = useLocalizer();
  const { entitlement } = useAccount();
  const { runAction, isBusy, errorMessage } = useAction({
    hasInlineError: true,
    fallbackMessage: t('subscription.storeFailed'),
  });
  const [outcome, setOutcome] = useState<'cancelled' | 'unconfirmed' | 'nothingToRestore' | null>(null);

  async function purchaseSubscription(): Promise<void> {
    setOutcome(null);
    if ((await billing.purchase()) === 'cancelled') setOutcome('cancelled');
    else if ((await entitlement.checkSubscription()) !== 'active') setOutcome('unconfirmed');
  }

  async function restorePurchases(): Promise<void> {
    setOutcome(null);
    await billing.restore();
    if ((await entitlement.checkSubscription()) !== 'active') setOutcome('nothingToRestore');
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="alert" message={errorMessage} />}
      {outcome !== null && (
        <Notice tone="caution" icon={CreditCardIcon} message={t(`subscription.${outcome}`)} />
      )}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('subscription.subscribe')}
        isBusy={isBusy}
        onPress={() => runAction(purchaseSubscription)}
      />
      <Button variant="link" label={t('subscription.restore')} onPress={() => runAction(restorePurchases)} />
    </>
  );
}

/** With `onContinue`, this is the Trial screen that a new account lands on. */
export function SubscriptionScreen({ onContinue }: { onContinue?: () => void }) {
  const { t } = useLocalizer();
  const { billing } = useDependencies();
  const { entitlement } = useEntitlement();
  const purchaseActions = billing && entitlement !== 'active' && (
    <PurchaseActions billing={billing} isPrimary={!onContinue} />
  );

  return (
    <ScrollScreen
      title={t(onContinue ? 'subscription.trialTitle' : 'subscription.title')}
      leftAction={onContinue ? null : undefined}
      footer={onContinue ? <Button label={t('subscription.start')} onPress={onContinue} /> : purchaseActions}
    >
      <EntitlementSummary />
      <PlanCard billing={billing} />
      {onContinue && purchaseActions}
    </ScrollScreen>
  );
}
