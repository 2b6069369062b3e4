import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/icon';
import { XIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { MediaImage } from './media-image';
import { PhotoViewer } from './photo-viewer';

/** Thumbnails that open the full-screen viewer. With `onRemove`, each has a remove button. */
export function PhotoGrid({
  photoIds,
  onRemove,
}: {
  photoIds: string[];
  onRemove?: (photoId: string) => void;
}) {
  const { t } = useLocalizer();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoIds.length === 0) return null;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photoIds.map((photoId, index) => (
        <View key={photoId} className="w-[33.33%] p-1">
          <Pressable
            role="button"
            aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
            className="aspect-square overflow-hidden rounded-xl active:opacity-70"
          >
            <MediaImage mediaId={photoId} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photoId)}
              className="absolute right-0 top-0 p-2 active:opacity-70"
            >
              <View className="rounded-full bg-foreground/70 p-1.5">
                <Icon icon={XIcon} color="background" size={16} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photoIds={photoIds} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
