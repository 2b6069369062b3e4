import type { ReactNode } from 'react';
import { type Control, type DefaultValues, type FieldValues, FormProvider, useForm } from 'react-hook-form';
import { type z } from 'zod';

import { FormScreen } from '~/components/form/form-screen';
import { createSchemaResolver } from '~/components/form/resolver';
import { useAction } from '~/components/shell/use-action';
import { Button, type ButtonProps } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { useLocalizer } from '~/lib/localizer-context';

interface RequestFormProps<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Values>;
  defaultValues: DefaultValues<Values>;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (values: Values) => Promise<void>;
  children: (control: Control<Values>) => ReactNode;
}

/** A form that makes one call to the server, validated by that call's own schema. */
export function RequestForm<Values extends FieldValues>({
  title,
  schema,
  defaultValues,
  submitButton,
  onSubmit,
  children,
}: RequestFormProps<Values>) {
  const form = useForm<Values>({ defaultValues, resolver: createSchemaResolver(schema, useLocalizer()) });
  const { runAction, isBusy, errorMessage } = useAction({ hasInlineError: true });
  const footer = (
    <>
      {errorMessage !== null && <Notice tone="alert" message={errorMessage} />}
      <Button {...submitButton} isBusy={isBusy} onPress={() => runAction(form.handleSubmit(onSubmit))} />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormScreen title={title} footer={footer}>
        {children(form.control)}
      </FormScreen>
    </FormProvider>
  );
}
