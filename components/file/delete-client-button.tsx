import { router } from 'expo-router';

import { useAction } from '~/components/shell/use-action';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { Button } from '~/components/ui/button';
import { requestDeleteConfirmation } from '~/components/ui/confirm-dialog';
import { showToast } from '~/components/ui/toast';
import { TrashIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { AppRecord } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { RETENTION_DAYS } from '~/models/retention';
import { useAccount } from '~/providers/account';

export function DeleteClientButton({ client }: { client: AppRecord<'client'> }) {
  const { t } = useLocalizer();
  const { writer } = useAccount();
  const { runAction } = useAction();
  const runWhenFocused = useRunWhenFocused();
  const name = getFullName(client.data);

  async function deleteClient(): Promise<void> {
    const isConfirmed = await requestDeleteConfirmation(t, {
      title: t('file.deleteTitle', { name }),
      message: t('file.deleteMessage', { days: RETENTION_DAYS }),
    });
    if (!isConfirmed) return;
    await writer.deleteRecord(client);
    runWhenFocused(() => router.dismissTo('/'));
    showToast(t('file.deleted', { name }));
  }

  return (
    <Button
      variant="dangerLink"
      icon={TrashIcon}
      label={t('file.delete')}
      onPress={() => runAction(deleteClient)}
    />
  );
}
