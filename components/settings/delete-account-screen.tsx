import { RequestForm } from '~/components/auth/request-form';
import { PasswordField } from '~/components/form/text-field';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { Notice } from '~/components/ui/notice';
import { Heading, Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { deleteAccountRequestSchema } from '~/models/auth';
import { useAccount } from '~/providers/account';
import { useSession } from '~/providers/session';

export function DeleteAccountScreen() {
  const { t } = useLocalizer();
  const session = useSession();
  const { email } = useAccount().professional;

  async function confirmDeletion({ password }: { password: string }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage', { email }),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await session.deleteAccount(password);
  }

  return (
    <RequestForm
      title={t('deleteAccount.title')}
      schema={deleteAccountRequestSchema}
      defaultValues={{ password: '' }}
      submitButton={{ label: t('deleteAccount.action'), variant: 'danger' }}
      onSubmit={confirmDeletion}
    >
      {(control) => (
        <>
          <Heading variant="display">{t('deleteAccount.heading')}</Heading>
          <Notice tone="alert" message={t('deleteAccount.warning')} />
          <Text color="muted-foreground">{t('deleteAccount.advice')}</Text>
          <PasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
          />
        </>
      )}
    </RequestForm>
  );
}
