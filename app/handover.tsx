import { HandoverScreen } from '~/components/consent/handover-screen';
import { AccountProvider } from '~/providers/account';
import { useHandedOverForm } from '~/providers/session';

export default function HandoverRoute() {
  const form = useHandedOverForm();
  return <AccountProvider>{form && <HandoverScreen consentId={form.consentId} />}</AccountProvider>;
}
