import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '~/components/ui/icon';
import { CloudDownloadIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useMediaUri } from '~/providers/media';

const FILL_PARENT = { width: '100%', height: '100%' } as const;

interface MediaImageProps {
  mediaId: string;
  /** Blank where a surrounding control has the label. */
  label?: string;
  size?: 'thumbnail' | 'full';
  fit?: 'cover' | 'contain';
}

/** Fills its parent with a photo or a signature. It is never cached, so that no copy outlives the file. */
export function MediaImage({ mediaId, label = '', size = 'thumbnail', fit = 'cover' }: MediaImageProps) {
  const { t } = useLocalizer();
  const uri = useMediaUri(mediaId, size);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        accessible={label !== ''}
        contentFit={fit}
        cachePolicy="none"
        recyclingKey={mediaId}
        draggable={false}
        style={FILL_PARENT}
      />
    );
  }
  return (
    <View className="items-center justify-center bg-muted" style={FILL_PARENT}>
      {uri === null && (
        <Icon icon={CloudDownloadIcon} color="muted-foreground" label={t('photos.notDownloaded')} />
      )}
    </View>
  );
}
