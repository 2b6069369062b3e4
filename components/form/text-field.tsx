import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { IconButton } from '~/components/ui/button';
import { Input, type InputProps } from '~/components/ui/input';
import { EyeIcon, EyeOffIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { removeUnstorableCharacters } from '~/models/text';

import { FieldFrame, type FieldProps } from './field-frame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & InputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } satisfies InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        autoComplete="off"
        aria-label={label}
        {...inputProps}
        value={field.value}
        onChangeText={(text) => field.onChange(removeUnstorableCharacters(text))}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useLocalizer();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3 bg-transparent"
        />
      }
    />
  );
}
