import { router } from 'expo-router';
import { memo } from 'react';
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
  /** The route that the tile opens. */
  path: string;
}

const Tile = memo(function Tile({
  icon,
  title,
  summary,
  path,
  isCompact,
}: TileContent & { isCompact: boolean }) {
  const texts = (
    <>
      <Text variant="label" className={isCompact ? undefined : 'mt-1'}>
        {title}
      </Text>
      <Text variant="small">{summary}</Text>
    </>
  );
  return (
    <Card
      isTinted
      onPress={() => router.navigate(path)}
      className={isCompact ? 'w-full flex-row items-center gap-3 px-3.5' : 'grow basis-[40%] px-3.5'}
    >
      <Icon icon={icon} size={22} />
      {isCompact ? <View className="flex-1">{texts}</View> : texts}
    </Card>
  );
});

export function TileGrid({ tiles }: { tiles: TileContent[] }) {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map((tile) => (
        <Tile key={tile.title} {...tile} isCompact={isCompact} />
      ))}
    </View>
  );
}
