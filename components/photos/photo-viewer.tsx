import { useRef, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '~/components/ui/button';
import { FullScreenModal } from '~/components/ui/full-screen-modal';
import { ChevronLeftIcon, ChevronRightIcon, ZoomInIcon, ZoomOutIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { MediaImage } from './media-image';

const BUTTON_ZOOM_SCALE = 2.5;

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Zooms by pinch or double tap, and by buttons for when one hand is busy. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useLocalizer();
  const [index, setIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const photoId = photoIds[index];
  const title = t('photos.position', { number: index + 1, total: photoIds.length });

  const controls = (
    <>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton icon={ZoomOutIcon} label={t('photos.zoomOut')} onPress={() => zoomRef.current?.reset()} />
      <IconButton
        icon={ZoomInIcon}
        label={t('photos.zoomIn')}
        onPress={() => zoomRef.current?.zoom(BUTTON_ZOOM_SCALE)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t('photos.next')}
        disabled={index >= photoIds.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );

  return (
    <FullScreenModal title={title} onClose={onClose} controls={controls}>
      <View className="flex-1" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {layout && photoId !== undefined && (
          <ResumableZoom key={photoId} ref={zoomRef} maxScale={5}>
            <View style={{ width: layout.width, height: layout.height }}>
              <MediaImage mediaId={photoId} label={title} size="full" fit="contain" />
            </View>
          </ResumableZoom>
        )}
      </View>
    </FullScreenModal>
  );
}
