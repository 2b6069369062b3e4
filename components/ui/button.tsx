import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClasses } from '~/lib/class-names';
import type { IconComponent } from '~/lib/icons';
import { type ColorName, colors } from '~/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

const getButtonClasses = cva(
  'min-h-[52px] max-w-full flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-2',
  {
    variants: {
      variant: {
        primary: 'bg-primary active:bg-primary-pressed',
        secondary: 'border border-chip-border bg-background active:bg-muted',
        danger: 'bg-alert active:opacity-80',
        link: 'min-h-11 px-0 py-0 active:opacity-60',
        dangerLink: 'min-h-11 px-0 py-0 active:opacity-60',
      },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'primary',
  danger: 'background',
  link: 'primary',
  dangerLink: 'alert',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconComponent;
  isBusy?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  accessibleName,
  className,
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void onPress()}
      className={mergeClasses(getButtonClasses({ variant }), disabled && 'opacity-40', className)}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="label" color={color} className={icon ? 'shrink' : 'shrink text-center'}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'className'> {
  icon: IconComponent;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, disabled, color, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-full bg-muted active:bg-border',
        disabled && 'opacity-30',
        className,
      )}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
