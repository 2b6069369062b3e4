import { Redirect } from 'expo-router';

import type { EntryRouteProps } from '~/components/shell/route-params';
import { getEntryPath } from '~/components/shell/routes';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { navigateBack, ScreenBannerContext } from '~/components/ui/screen';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import { useEntry } from '~/providers/screen-queries';
import { signAsProfessional } from '~/services/consent/signing';
import { describeSigners } from '~/services/describe/signers';

import { SignatureScreen } from './signature-screen';

export function CountersignScreen({ entryId = '' }: EntryRouteProps) {
  const localizer = useLocalizer();
  const account = useAccount();
  const { createId } = useDependencies();
  const runWhenFocused = useRunWhenFocused();
  const query = useEntry('consentForm', entryId);
  const form = query.data?.entry;
  if (!form) return <PlaceholderScreen title={localizer.t('consent.signature')} query={query} />;
  if (form.data.status === 'draft') return <Redirect href={getEntryPath(form)} />;

  return (
    // A banner that appeared or disappeared would resize the pad during a stroke.
    <ScreenBannerContext value={null}>
      <SignatureScreen
        formTitle={form.data.title}
        signer={describeSigners(form.data, localizer)[1]}
        onSave={(signature) =>
          signAsProfessional({ ...account, createId }, form, signature).then(() =>
            runWhenFocused(navigateBack),
          )
        }
        onBack={navigateBack}
      />
    </ScreenBannerContext>
  );
}
