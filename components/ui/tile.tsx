import { View } from 'react-native';

import type { IconComponent } from '~/lib/icons';
import { useIsCompact } from '~/lib/text-size';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

export interface TileContent {
  icon: IconComponent;
  title: string;
  summary: string;
  onPress: () => void;
}

export function TileGrid({ tiles }: { tiles: TileContent[] }) {
  const sizeClasses = useIsCompact() ? 'w-full' : 'grow basis-[40%]';
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({ icon, title, summary, onPress }) => (
        <Card key={title} isTinted onPress={onPress} className={`px-3.5 ${sizeClasses}`}>
          <Icon icon={icon} size={22} />
          <Text variant="label" className="mt-1">
            {title}
          </Text>
          <Text variant="small">{summary}</Text>
        </Card>
      ))}
    </View>
  );
}
