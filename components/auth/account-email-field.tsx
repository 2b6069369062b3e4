import { useFormContext } from 'react-hook-form';

import { EMAIL_INPUT_PROPS, TextField } from '~/components/form/text-field';
import { useLocalizer } from '~/lib/localizer-context';

/** Edits the enclosing form's `email`, with autofill of her own address. */
export function AccountEmailField() {
  const { t } = useLocalizer();
  const { control } = useFormContext<{ email: string }>();
  return (
    <TextField
      control={control}
      name="email"
      label={t('auth.email')}
      autoComplete="email"
      {...EMAIL_INPUT_PROPS}
    />
  );
}
