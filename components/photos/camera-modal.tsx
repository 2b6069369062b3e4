import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAction } from '~/components/shell/use-action';
import { IconButton } from '~/components/ui/button';
import { Chip } from '~/components/ui/chip';
import { FullScreenModal } from '~/components/ui/full-screen-modal';
import { Notice } from '~/components/ui/notice';
import { ImagesIcon, SwitchCameraIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useDependencies } from '~/providers/dependencies';
import type { CameraHandle } from '~/services/dependencies';

import { MediaImage } from './media-image';

interface CameraModalProps {
  /** The previous assessment's photos, any of which can be laid over the view to match the pose. */
  guidePhotoIds: string[];
  initialGuideIndex: number;
  onCapture: (temporaryUri: string) => void;
  onClose: () => void;
}

export function CameraModal({ guidePhotoIds, initialGuideIndex, onCapture, onClose }: CameraModalProps) {
  const { t } = useLocalizer();
  const { CameraPreview } = useDependencies();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isGuideVisible, setIsGuideVisible] = useState(true);
  const [guideIndex, setGuideIndex] = useState(initialGuideIndex);
  const { runAction, isBusy, errorMessage } = useAction({ hasInlineError: true });
  const guidePhotoId = guidePhotoIds[guideIndex % guidePhotoIds.length];
  const canCapture = status === 'ready' && !isBusy;

  async function capturePhoto(): Promise<void> {
    if (cameraRef.current) onCapture(await cameraRef.current.capturePhoto());
  }

  const controls = (
    <>
      <View className="w-12">
        {guidePhotoIds.length > 1 && (
          <IconButton
            icon={ImagesIcon}
            label={t('photos.nextGuide')}
            disabled={!isGuideVisible}
            onPress={() => setGuideIndex(guideIndex + 1)}
          />
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('photos.capture')}
        disabled={!canCapture}
        onPress={() => void runAction(capturePhoto)}
        className={`rounded-full border-4 border-background p-1 active:opacity-70 ${canCapture ? '' : 'opacity-40'}`}
      >
        <View className="h-[60px] w-[60px] rounded-full bg-background" />
      </Pressable>
      <IconButton
        icon={SwitchCameraIcon}
        label={t('photos.switchCamera')}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </>
  );

  return (
    <FullScreenModal title={t('photos.camera')} onClose={onClose} controls={controls}>
      <View className="aspect-[3/4] max-h-full w-full self-center">
        <CameraPreview
          ref={cameraRef}
          facing={facing}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        {guidePhotoId !== undefined && isGuideVisible && (
          // The front camera's preview is mirrored, and a stored photo is not.
          <View
            className="pointer-events-none absolute inset-0 opacity-35"
            style={{ transform: [{ scaleX: facing === 'front' ? -1 : 1 }] }}
          >
            <MediaImage mediaId={guidePhotoId} label={t('photos.guide')} size="full" />
          </View>
        )}
        <View className="absolute inset-x-5 bottom-3 gap-2">
          {(status === 'failed' || errorMessage !== null) && (
            <Notice tone="alert" message={t('photos.cameraFailed')} />
          )}
          {guidePhotoId !== undefined && (
            <View className="items-center">
              <Chip
                role="checkbox"
                label={t('photos.showGuide')}
                isSelected={isGuideVisible}
                onPress={() => setIsGuideVisible(!isGuideVisible)}
              />
            </View>
          )}
        </View>
      </View>
    </FullScreenModal>
  );
}
