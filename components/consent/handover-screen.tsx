import { useState } from 'react';

import { QueryPlaceholder } from '~/components/shell/status-screens';
import { useAction } from '~/components/shell/use-action';
import { Button, IconButton } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { CircleCheckIcon, LockIcon, SignatureIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord } from '~/models/records';
import { useAccount } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import { useEntry } from '~/providers/screen-queries';
import { signAsClient } from '~/services/consent/signing';
import { describeSigners } from '~/services/describe/signers';

import { ConsentSteps } from './consent-steps';
import { SignatureScreen } from './signature-screen';
import { useHardwareBack } from './use-hardware-back';

/** The button follows the text, so that she reaches it only by scrolling through the whole form. */
function ConsentText({ form: { data }, onAgree }: { form: AppRecord<'consentForm'>; onAgree: () => void }) {
  const { t } = useLocalizer();
  return (
    <>
      <ConsentSteps step="clientSigns" />
      <Heading variant="display">{data.title}</Heading>
      <Text variant="small">
        {joinParts(
          data.clientName,
          data.procedure,
          data.guardianName && `${t('consent.guardian')}: ${data.guardianName}`,
        )}
      </Text>
      <Text variant="smallLabel" color="primary">
        {t('consent.readToEnd')}
      </Text>
      <Text>{data.body}</Text>
      <Button icon={SignatureIcon} label={t('consent.agree')} onPress={onAgree} className="mt-3" />
    </>
  );
}

/** The only screen that exists while a client holds the phone. Leaving it needs the phone's own unlock. */
export function HandoverScreen({ consentId }: { consentId: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const account = useAccount();
  const { deviceLock, createId } = useDependencies();
  const { runAction } = useAction();
  const query = useEntry('consentForm', consentId);
  const [agreedForm, setAgreedForm] = useState<AppRecord<'consentForm'> | null>(null);
  const form = query.data?.entry;
  const title = t('records.consentForm');
  useHardwareBack(() => setAgreedForm(null));

  const leaveHandover = () =>
    runAction(async () => {
      if (await deviceLock.confirmOwner(t('consent.unlockPrompt'))) await account.handover.endHandover();
    });

  if (query.isSuccess && form?.data.status !== 'draft') {
    return (
      <ScrollScreen
        title={title}
        leftAction={null}
        footer={
          <Button icon={LockIcon} label={t('consent.continueAsProfessional')} onPress={leaveHandover} />
        }
      >
        <EmptyState
          icon={form ? CircleCheckIcon : LockIcon}
          title={t(form ? 'consent.thanks' : 'failures.missingRecord.title')}
          message={t('consent.handBack')}
        />
      </ScrollScreen>
    );
  }

  if (agreedForm) {
    return (
      <SignatureScreen
        formTitle={agreedForm.data.title}
        signer={describeSigners(agreedForm.data, localizer)[0]}
        onSave={(signature) => signAsClient({ ...account, createId }, agreedForm, signature)}
        onBack={() => setAgreedForm(null)}
      />
    );
  }

  return (
    <ScrollScreen
      title={title}
      leftAction={null}
      rightAction={<IconButton icon={LockIcon} label={t('consent.leave')} onPress={leaveHandover} />}
    >
      {form ? (
        <ConsentText form={form} onAgree={() => setAgreedForm(form)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollScreen>
  );
}
