import { View } from 'react-native';

import { EntryLayout, type EntryViewProps } from '~/components/entries/entry-layout';
import { SharePdfButton } from '~/components/export/share-pdf-button';
import { TreatmentCautions } from '~/components/medical/caution-notice';
import { MediaImage } from '~/components/photos/media-image';
import { getEntryPath, getFormPath, navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Badge } from '~/components/ui/badge';
import { Card } from '~/components/ui/card';
import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { CopyIcon, LockIcon, PencilIcon, SignatureIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { isGuardianMissing } from '~/models/consent';
import { useAccount } from '~/providers/account';
import { useCurrentTime } from '~/providers/current-time';
import { describeSigners, type SignerDescription } from '~/services/describe/signers';

import { ConsentSteps } from './consent-steps';

function SignerCard({ signer, waitingHint }: { signer: SignerDescription; waitingHint?: string }) {
  const { t, formatRelativeDateTime } = useLocalizer();
  const { role, name, detail, signatureId, signedAt } = signer;
  return (
    <Card className="gap-0.5 px-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{role}</Text>
        {signatureId === null && <Badge tone="caution" label={t('consent.waiting')} />}
        {signedAt !== null && (
          <Badge tone="success" label={t('consent.signedAt', { time: formatRelativeDateTime(signedAt) })} />
        )}
      </View>
      <Text variant="small">{joinParts(name, detail)}</Text>
      {signatureId === null ? (
        waitingHint !== undefined && <Text variant="small">{waitingHint}</Text>
      ) : (
        <View className="mt-2 h-20">
          <MediaImage
            mediaId={signatureId}
            label={`${t('consent.signature')}: ${name}`}
            size="full"
            fit="contain"
          />
        </View>
      )}
    </Card>
  );
}

function ConsentAction({ entry, client }: EntryViewProps<'consentForm'>) {
  const { t } = useLocalizer();
  const { handover } = useAccount();
  const { runAction } = useAction();
  const now = useCurrentTime();

  switch (entry.data.status) {
    case 'draft':
      return isGuardianMissing(entry.data, client.data, now) ? (
        <EditButton
          icon={PencilIcon}
          label={t('consent.addGuardian')}
          onPress={() => navigateTo(getFormPath(client.id, entry.type, entry.id))}
        />
      ) : (
        <EditButton
          icon={SignatureIcon}
          label={t('consent.handOver')}
          onPress={() =>
            runAction(() => handover.beginHandover({ clientId: client.id, consentId: entry.id }))
          }
        />
      );
    case 'client_signed':
      return (
        <EditButton
          icon={SignatureIcon}
          label={t('consent.signAsProfessional')}
          onPress={() => navigateTo(`${getEntryPath(entry)}/sign`)}
        />
      );
    case 'completed':
      return (
        <SharePdfButton
          variant="primary"
          label={t('consent.share')}
          request={{ clientId: client.id, sections: ['consentForm'], recordId: entry.id }}
        />
      );
  }
}

export function ConsentView({ entry, client }: EntryViewProps<'consentForm'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { status, title, body, procedure } = entry.data;
  const [clientSigner, professionalSigner] = describeSigners(entry.data, localizer);
  const isDraft = status === 'draft';
  const isCompleted = status === 'completed';

  return (
    <EntryLayout
      entry={entry}
      client={client}
      heading={title}
      subtitle={procedure}
      aboveHeading={!isCompleted && <ConsentSteps step={isDraft ? 'clientSigns' : 'professionalSigns'} />}
      footer={<ConsentAction entry={entry} client={client} />}
      canEdit={isDraft}
      canDelete={!isCompleted}
    >
      {isDraft && <TreatmentCautions clientId={client.id} treatment={`${procedure} ${title}`} />}
      {isCompleted && (
        <Notice
          tone="primary"
          icon={LockIcon}
          message={t('consent.readOnly')}
          actions={
            <EditButton
              variant="link"
              icon={CopyIcon}
              label={t('consent.newFromThis')}
              onPress={() => navigateTo(getFormPath(client.id, 'consentForm'), { sourceId: entry.id })}
            />
          }
        />
      )}
      <SignerCard signer={clientSigner} />
      <SignerCard
        signer={professionalSigner}
        waitingHint={t(isDraft ? 'consent.clientSignsFirst' : 'consent.signingLocks')}
      />
      <Card className="px-3.5">
        <Text selectable>{body}</Text>
      </Card>
    </EntryLayout>
  );
}
