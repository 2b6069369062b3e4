import { View } from 'react-native';

import { Text } from './text';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-0.5 ${TONES[tone].surface}`}>
      <Text variant="smallLabel" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
