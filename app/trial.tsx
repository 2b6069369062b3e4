import { SubscriptionScreen } from '~/components/subscription/subscription-screen';
import { AccountProvider } from '~/providers/account';
import { useSession } from '~/providers/session';

export default function TrialRoute() {
  const { finishIntroduction } = useSession();
  return (
    <AccountProvider>
      <SubscriptionScreen onContinue={finishIntroduction} />
    </AccountProvider>
  );
}
