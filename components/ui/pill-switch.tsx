import { Pressable, View } from 'react-native';

import { useIsCompact } from '~/lib/text-size';

import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface PillSwitchProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isTabList?: boolean;
}

export function PillSwitch<Value>({ label, choices, value, onChange, isTabList }: PillSwitchProps<Value>) {
  const [selectedVariant, variant] = useIsCompact()
    ? (['smallLabel', 'small'] as const)
    : (['label', 'body'] as const);
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-muted p-[3px]"
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={String(choice.value)}
            {...(isTabList
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 min-w-[24%] grow items-center justify-center rounded-full px-1.5 ${isSelected ? 'bg-primary active:bg-primary-pressed' : 'active:bg-border'}`}
          >
            <Text
              variant={isSelected ? selectedVariant : variant}
              color={isSelected ? 'background' : 'muted-foreground'}
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
