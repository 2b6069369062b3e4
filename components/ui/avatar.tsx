import { View } from 'react-native';

import { Text } from './text';

export function Avatar({ names, isLarge }: { names: string[]; isLarge?: boolean }) {
  const initials = names.map(([initial = '']) => initial.toUpperCase()).join('');
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-[60px] w-[60px] bg-primary-soft' : 'h-12 w-12 bg-muted'}`}
    >
      <Text variant={isLarge ? 'heading' : 'label'} color="primary" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}
