import * as SelectPrimitive from '@rn-primitives/select';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckIcon, ChevronDownIcon } from '~/lib/icons';
import { GUTTER } from '~/lib/theme';

import { Icon } from './icon';
import { INPUT_FRAME_CLASSES } from './input';
import type { Choice } from './pill-switch';
import { Text } from './text';

interface SelectProps {
  /** Also shown while nothing is selected. */
  label: string;
  choices: Choice<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function Select({ label, choices, value, onChange }: SelectProps) {
  const { top, bottom } = useSafeAreaInsets();
  const selected = choices.find((choice) => choice.value === value) ?? { value, label: value };
  return (
    <SelectPrimitive.Root value={selected} onValueChange={(choice) => choice && onChange(choice.value)}>
      <SelectPrimitive.Trigger
        // In a browser the primitive adds this attribute, which a button must not have.
        aria-autocomplete={undefined}
        onPressIn={() => Keyboard.dismiss()}
        aria-label={selected.label ? `${label}: ${selected.label}` : label}
        className={`${INPUT_FRAME_CLASSES} py-1 active:bg-muted`}
      >
        <Text color={selected.label ? 'foreground' : 'muted-foreground'} className="flex-1">
          {selected.label || label}
        </Text>
        <Icon icon={ChevronDownIcon} color="muted-foreground" />
      </SelectPrimitive.Trigger>
      <SelectPrimitive.Portal>
        <SelectPrimitive.Overlay accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <SelectPrimitive.Content
            position="popper"
            sideOffset={4}
            insets={{ top, bottom, left: GUTTER, right: GUTTER }}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="max-h-80 w-[280px] rounded-xl border border-input bg-background"
            >
              {choices.map((choice) => (
                <SelectPrimitive.Item
                  key={choice.value}
                  {...choice}
                  className="active:bg-muted web:outline-none web:focus:bg-muted"
                >
                  <View className="min-h-12 flex-row items-center gap-2 px-4 py-2">
                    <Text className="flex-1">{choice.label}</Text>
                    {choice.value === value && <Icon icon={CheckIcon} />}
                  </View>
                </SelectPrimitive.Item>
              ))}
            </ScrollView>
          </SelectPrimitive.Content>
        </SelectPrimitive.Overlay>
      </SelectPrimitive.Portal>
    </SelectPrimitive.Root>
  );
}
