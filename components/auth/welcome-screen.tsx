import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormScreen } from '~/components/form/form-screen';
import { createSchemaResolver } from '~/components/form/resolver';
import { NAME_INPUT_PROPS, PasswordField, TextField } from '~/components/form/text-field';
import { AppIcon, Wordmark } from '~/components/shell/brand';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { Heading, Text } from '~/components/ui/text';
import { LogOutIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import {
  PASSWORD_MIN_LENGTH,
  signInRequestSchema,
  type SignUpRequest,
  signUpRequestSchema,
  TRIAL_DAYS,
} from '~/models/auth';
import { useSession, useSessionState } from '~/providers/session';

import { AccountEmailField } from './account-email-field';

const SCHEMAS = { signUp: signUpRequestSchema, signIn: signInRequestSchema.extend({ name: z.string() }) };

/** Signs in or signs up. Both share one form, so that switching keeps what she has typed. */
export function WelcomeScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const session = useSession();
  const state = useSessionState();
  const { reason, email = '' } = state.status === 'signedOut' ? state : {};
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const isSignUp = mode === 'signUp';
  const { runAction, isBusy, errorMessage, clearError } = useAction({ hasInlineError: true });
  const form = useForm<SignUpRequest>({
    defaultValues: { name: '', email, password: '' },
    resolver: createSchemaResolver(SCHEMAS[mode], localizer),
  });
  const { control } = form;

  const submitForm = () =>
    void runAction(
      form.handleSubmit(({ name, ...credentials }) =>
        isSignUp ? session.signUp({ name, ...credentials }) : session.signIn(credentials),
      ),
    );

  function switchMode(): void {
    setMode(isSignUp ? 'signIn' : 'signUp');
    form.reset(form.getValues());
    clearError();
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="alert" message={errorMessage} />}
      <Button label={t(`auth.${mode}.submit`)} isBusy={isBusy} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={<Wordmark />} leftAction={null} footer={footer}>
        <View className="items-center gap-2 pb-1 pt-3">
          <AppIcon />
          <Heading variant="display" className="mt-3 text-center">
            {t(`auth.${mode}.title`)}
          </Heading>
          <Text color="muted-foreground" className="text-center">
            {t(`auth.${mode}.subtitle`, { days: TRIAL_DAYS })}
          </Text>
        </View>
        {reason && !isSignUp && <Notice tone="primary" icon={LogOutIcon} message={t(`errors.${reason}`)} />}
        {isSignUp && (
          <TextField
            control={control}
            name="name"
            label={t('fields.professional.name')}
            autoComplete="name"
            {...NAME_INPUT_PROPS}
          />
        )}
        <AccountEmailField />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={isSignUp ? t('validation.tooShort', { limit: PASSWORD_MIN_LENGTH }) : undefined}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        {!isSignUp && (
          <Button
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() =>
              router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } })
            }
            className="-mt-2 self-start"
          />
        )}
        <Button
          variant={isSignUp ? 'link' : 'secondary'}
          label={t(`auth.${mode}.switch`)}
          onPress={switchMode}
        />
      </FormScreen>
    </FormProvider>
  );
}
