import { useState } from 'react';

import { PasswordField, TextField } from '~/components/form/text-field';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { StepProgress } from '~/components/ui/progress-bar';
import { Heading, Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { LockIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import {
  PASSWORD_MIN_LENGTH,
  RESET_CODE_LENGTH,
  RESET_CODE_TTL_MINUTES,
  resetConfirmRequestSchema,
  resetRequestSchema,
} from '~/models/auth';
import { useSession } from '~/providers/session';

import { AccountEmailField } from './account-email-field';
import { RequestForm } from './request-form';

function RequestCodeStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t, language } = useLocalizer();
  const { requestResetCode } = useSession();
  return (
    <RequestForm
      title={t('reset.title')}
      schema={resetRequestSchema}
      defaultValues={{ email, language }}
      submitButton={{ label: t('reset.sendCode') }}
      onSubmit={(request) => requestResetCode(request).then(() => onSent(request.email))}
    >
      {(control) => (
        <>
          <StepProgress step={1} total={2} name={t('reset.addressStep')} />
          <Heading variant="display">{t('reset.requestTitle')}</Heading>
          <Text color="muted-foreground">{t('reset.requestMessage')}</Text>
          <AccountEmailField />
          <Notice
            tone="primary"
            icon={LockIcon}
            title={t('reset.lostPhoneTitle')}
            message={t('reset.lostPhoneMessage')}
          />
        </>
      )}
    </RequestForm>
  );
}

function NewPasswordStep({ email }: { email: string }) {
  const { t, language } = useLocalizer();
  const { requestResetCode, resetPassword } = useSession();
  const { runAction, isBusy } = useAction();
  const resendCode = () => requestResetCode({ email, language }).then(() => showToast(t('reset.resent')));
  return (
    <RequestForm
      title={t('reset.title')}
      schema={resetConfirmRequestSchema}
      defaultValues={{ email, code: '', password: '' }}
      submitButton={{ label: t('reset.submit') }}
      onSubmit={resetPassword}
    >
      {(control) => (
        <>
          <StepProgress step={2} total={2} name={t('reset.newPassword')} />
          <Heading variant="display">{t('reset.confirmTitle')}</Heading>
          <Text color="muted-foreground">
            {t('reset.confirmMessage', { email, digits: RESET_CODE_LENGTH, minutes: RESET_CODE_TTL_MINUTES })}
          </Text>
          <TextField
            control={control}
            name="code"
            label={t('reset.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            control={control}
            name="password"
            label={t('reset.newPassword')}
            hint={t('validation.tooShort', { limit: PASSWORD_MIN_LENGTH })}
            autoComplete="new-password"
          />
          <Button
            variant="link"
            label={t('reset.resend')}
            isBusy={isBusy}
            onPress={() => runAction(resendCode)}
          />
        </>
      )}
    </RequestForm>
  );
}

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }) {
  const [recipient, setRecipient] = useState<string | null>(null);
  return recipient === null ? (
    <RequestCodeStep email={initialEmail} onSent={setRecipient} />
  ) : (
    <NewPasswordStep email={recipient} />
  );
}
