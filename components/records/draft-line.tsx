import { View } from 'react-native';

import { Button } from '~/components/ui/button';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { HistoryIcon } from '~/lib/icons';
import { joinParts, type Localizer } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { getFullName } from '~/models/records/client';

import { useFormSubject } from './form-context';
import type { DraftStatus } from './use-draft';

export function confirmDraftDiscard(t: Localizer['t']): Promise<boolean> {
  return requestConfirmation({
    title: t('drafts.discardTitle'),
    message: t('drafts.discardMessage'),
    confirmLabel: t('drafts.discardDraft'),
    isDestructive: true,
  });
}

interface DraftLineProps {
  status: DraftStatus;
  /** When the draft that the form opened with was written. */
  resumedAt: string | undefined;
  onDiscard: () => void;
}

/** Says whose form this is and that its draft is kept, and offers to discard the draft. */
export function DraftLine({ status, resumedAt, onDiscard }: DraftLineProps) {
  const { t, formatRelativeDateTime } = useLocalizer();
  const { client } = useFormSubject();

  async function confirmDiscard(): Promise<void> {
    if (await confirmDraftDiscard(t)) onDiscard();
  }

  return (
    <>
      <View className="-mb-3 -mt-2 min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="small" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {joinParts(client && getFullName(client.data), status === 'kept' && t('drafts.kept')) ||
            t('drafts.keptAsYouType')}
        </Text>
        {status === 'kept' && <Button variant="link" label={t('drafts.discard')} onPress={confirmDiscard} />}
      </View>
      {status === 'failed' && <Notice tone="alert" message={t('drafts.failed')} />}
      {resumedAt !== undefined && (
        <Notice
          tone="primary"
          icon={HistoryIcon}
          message={t('drafts.resumed', { time: formatRelativeDateTime(resumedAt) })}
        />
      )}
    </>
  );
}
