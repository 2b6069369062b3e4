import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '~/lib/text-size';

/** Places short fields side by side, or stacks them when there is no room. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <View className={isCompact ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(Children.toArray(children), (child) => (
        <View className={isCompact ? '' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}
