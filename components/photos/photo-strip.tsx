import { View } from 'react-native';

import { Badge } from '~/components/ui/badge';

import { MediaImage } from './media-image';

const SLOT_COUNT = 3;

/** The first thumbnails of an entry, for its card in a list. */
export function PhotoStrip({ photoIds }: { photoIds: string[] }) {
  if (photoIds.length === 0) return null;
  return (
    <View className="mt-2 flex-row gap-1.5">
      {Array.from({ length: SLOT_COUNT }, (_, index) => photoIds[index]).map((photoId, index) => (
        <View key={index} className="aspect-[4/3] flex-1 overflow-hidden rounded-xl">
          {photoId !== undefined && <MediaImage mediaId={photoId} />}
        </View>
      ))}
      {photoIds.length > SLOT_COUNT && (
        <View className="absolute bottom-1 right-1">
          <Badge tone="primary" label={`+${photoIds.length - SLOT_COUNT}`} />
        </View>
      )}
    </View>
  );
}
