import { getClientPath, navigateTo } from '~/components/shell/routes';
import { useAction } from '~/components/shell/use-action';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { SparklesIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';
import { closeFirstVisit } from '~/services/first-visit';
import type { ClientFile } from '~/services/queries/client-file';

/** Offered until the pass is finished or declined, or until the file has a consultation or a routine. */
export function FirstVisitOffer({ file: { client, latest, isFirstVisitClosed } }: { file: ClientFile }) {
  const { t } = useLocalizer();
  const account = useAccount();
  const { runAction } = useAction();
  if (isFirstVisitClosed || latest.consultation || latest.skincareRoutine) return null;
  return (
    <Notice
      tone="primary"
      icon={SparklesIcon}
      title={t('firstVisit.title')}
      message={t('firstVisit.message')}
      actions={
        <>
          <EditButton
            variant="link"
            label={t('firstVisit.start')}
            onPress={() => navigateTo(`${getClientPath(client.id)}/first-visit`)}
          />
          <Button
            variant="link"
            label={t('common.notNow')}
            onPress={() => runAction(() => closeFirstVisit(account, client.id))}
          />
        </>
      }
    />
  );
}
