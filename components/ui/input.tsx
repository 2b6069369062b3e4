import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClasses } from '~/lib/class-names';
import { colors } from '~/lib/theme';

import { useTypography } from './text';

export const INPUT_FRAME_CLASSES =
  'min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-input bg-background px-3.5';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

export function Input({ isInvalid, prefix, suffix, multiline, onBlur, className, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { style, maxFontSizeMultiplier } = useTypography('body', 'foreground');
  return (
    <View
      className={mergeClasses(
        INPUT_FRAME_CLASSES,
        isFocused && 'border-2 border-primary px-[13px]',
        isInvalid && 'border-alert',
      )}
    >
      {prefix}
      <TextInput
        {...props}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClasses(
          'min-h-12 min-w-0 flex-1 px-0 web:outline-none',
          multiline && 'max-h-80 py-3',
          isFocused && '-my-px',
          className,
        )}
        // A line height on a single-line input pushes the text off centre on iOS.
        style={{ ...style, lineHeight: multiline ? style.lineHeight : undefined }}
      />
      {suffix}
    </View>
  );
}
