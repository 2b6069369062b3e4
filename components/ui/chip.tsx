import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckIcon, type IconComponent } from '~/lib/icons';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'link';
  isSelected?: boolean;
  icon?: IconComponent;
  accessibleName?: string;
}

export function Chip({ label, onPress, role = 'button', isSelected, icon, accessibleName }: ChipProps) {
  const stateClasses = isSelected
    ? 'border-primary bg-primary active:bg-primary-pressed'
    : 'border-chip-border bg-background active:bg-muted';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl border px-3.5 py-1.5 ${stateClasses}`}
    >
      {isSelected ? (
        <Icon icon={CheckIcon} color="background" size={16} />
      ) : (
        icon && <Icon icon={icon} size={16} />
      )}
      <Text
        variant={isSelected ? 'label' : 'body'}
        color={isSelected ? 'background' : 'foreground'}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup({
  children,
  label,
  role = 'group',
}: {
  children: ReactNode;
  label: string;
  role?: 'group' | 'radiogroup';
}) {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
