import { useWatch } from 'react-hook-form';

import { useFormSubject } from '~/components/records/form-context';
import { getSectionPath, navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { CheckIcon, HeartPulseIcon } from '~/lib/icons';
import type { Localizer } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { type JsonObject, listChangedFields } from '~/models/json';
import { isReviewDue } from '~/models/medical-alert';
import type { AppRecord } from '~/models/records';
import { useAccount } from '~/providers/account';
import { useCurrentTime } from '~/providers/current-time';
import { listRecordedFields } from '~/services/describe/fields';

import { HistoryLine } from './history-line';

type History = AppRecord<'medicalHistory'>;

export function describeReview({ data }: History, { t, formatRelativeDate }: Localizer): string {
  return data.reviewedAt
    ? t('medical.reviewed', { date: formatRelativeDate(data.reviewedAt) })
    : t('medical.notReviewed');
}

function StillCorrectButton({ history }: { history: History }) {
  const { t } = useLocalizer();
  const { writer, clock } = useAccount();
  const { runAction } = useAction();

  async function confirmHistory(): Promise<void> {
    await writer.saveRecord({ ...history, changes: { reviewedAt: clock.now().toISOString() } });
    showToast(t('medical.confirmed'));
  }

  return (
    <Button
      variant="link"
      icon={CheckIcon}
      label={t('medical.stillCorrect')}
      onPress={() => runAction(confirmHistory)}
    />
  );
}

/** Says when the history was last reviewed. Once the enclosing form is edited, only saving it counts as a review. */
export function HistoryReviewStatus({ history }: { history: History }) {
  const { record } = useFormSubject();
  const isEdited = useWatch({
    compute: (values: JsonObject) => listChangedFields(record?.data ?? {}, values).length > 0,
  });
  const localizer = useLocalizer();
  return (
    <Card
      isTinted
      className="min-h-[58px] flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1.5"
    >
      <Text>{describeReview(history, localizer)}</Text>
      {!isEdited && <StillCorrectButton history={history} />}
    </Card>
  );
}

/** Asks for the history when there is none, or when its review is due. */
export function HistoryReviewPrompt({ clientId, history }: { clientId: string; history: History | null }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const now = useCurrentTime();
  if (history && !isReviewDue(history.data, now)) return null;
  return (
    <Notice
      tone="caution"
      icon={HeartPulseIcon}
      title={t(history ? 'medical.reviewDue' : 'medical.missing')}
      message={history ? describeReview(history, localizer) : undefined}
      actions={
        <>
          {history && <StillCorrectButton history={history} />}
          <Button
            variant="link"
            label={t('medical.open')}
            onPress={() => navigateTo(getSectionPath(clientId, 'medicalHistory'))}
          />
        </>
      }
    >
      {history &&
        listRecordedFields(history, localizer, ['surgeries', 'notes', 'reviewedAt']).map((line) => (
          <HistoryLine key={line.label} {...line} color="caution" numberOfLines={4} />
        ))}
    </Notice>
  );
}
