import { Pressable, View } from 'react-native';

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
            className={`min-h-11 min-w-[30%] grow items-center justify-center rounded-full px-2.5 ${isSelected ? 'bg-primary active:bg-primary-pressed' : 'active:bg-border'}`}
          >
            <Text
              variant={isSelected ? 'label' : 'body'}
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
