import { Keyboard, Pressable } from 'react-native';

import { Icon } from '~/components/ui/icon';
import { INPUT_FRAME_CLASSES } from '~/components/ui/input';
import { Text } from '~/components/ui/text';
import { mergeClasses } from '~/lib/class-names';
import type { IconComponent } from '~/lib/icons';

interface PickerButtonProps {
  icon: IconComponent;
  label: string;
  value: string;
  isOpen: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker under itself. */
export function PickerButton({ icon, label, value, isOpen, onPress }: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      aria-expanded={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={mergeClasses(
        INPUT_FRAME_CLASSES,
        'max-w-full grow active:bg-muted',
        isOpen && 'border-primary bg-tile',
      )}
    >
      <Icon icon={icon} color="foreground" />
      <Text className="shrink">{value}</Text>
    </Pressable>
  );
}
