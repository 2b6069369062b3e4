import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from '~/components/form/field-frame';
import { FieldRow } from '~/components/form/field-row';
import { useFormSubject } from '~/components/records/form-context';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { Notice } from '~/components/ui/notice';
import { CameraIcon, ImageIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { MAX_PHOTOS_PER_ASSESSMENT } from '~/models/media';
import { useDependencies } from '~/providers/dependencies';
import { useClientRecords } from '~/providers/queries';

import { CameraModal } from './camera-modal';
import { PhotoGrid } from './photo-grid';
import { useFormPhotos } from './use-form-photos';

export function PhotosField({
  clientId,
  type,
}: {
  clientId: string;
  type: 'facialAssessment' | 'bodyAssessment';
}) {
  const { t } = useLocalizer();
  const { photoSources } = useDependencies();
  const subject = useFormSubject();
  const { field } = useController<{ photoIds: string[] }, 'photoIds'>({ name: 'photoIds' });
  const { isBusy, errorMessage, importCapture, importFromLibrary, removePhoto } = useFormPhotos(clientId);
  const { runAction } = useAction({ fallbackMessage: t('photos.cameraFailed') });
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const previousAssessment = useClientRecords(clientId, type).data?.find(
    ({ id, data }) => id !== subject.id && data.photoIds.length > 0,
  );
  const photoIds = field.value;
  const isFull = photoIds.length >= MAX_PHOTOS_PER_ASSESSMENT;

  async function openCamera(): Promise<void> {
    setCameraState((await photoSources.requestCameraPermission()) ? 'open' : 'denied');
  }

  async function confirmRemoval(photoId: string): Promise<void> {
    const question = {
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) removePhoto(photoId);
  }

  return (
    <FieldFrame
      label={t('photos.title')}
      hint={t(isFull ? 'photos.limit' : 'photos.hint', { limit: MAX_PHOTOS_PER_ASSESSMENT })}
      error={errorMessage ?? undefined}
      revealKey={cameraState === 'denied' ? cameraState : null}
    >
      <PhotoGrid photoIds={photoIds} onRemove={(photoId) => void confirmRemoval(photoId)} />
      <FieldRow>
        <Button
          variant="secondary"
          icon={CameraIcon}
          label={t('photos.camera')}
          disabled={isFull || isBusy}
          onPress={() => runAction(openCamera)}
        />
        <Button
          variant="secondary"
          icon={ImageIcon}
          label={t('photos.library')}
          disabled={isFull}
          isBusy={isBusy}
          onPress={importFromLibrary}
        />
      </FieldRow>
      {cameraState === 'denied' && (
        <Notice
          tone="caution"
          icon={CameraIcon}
          title={t('photos.deniedTitle')}
          message={t('photos.deniedMessage')}
          actions={
            <Button
              variant="link"
              label={t('photos.openSettings')}
              onPress={() => runAction(() => photoSources.openSystemSettings())}
            />
          }
        />
      )}
      {cameraState === 'open' && (
        <CameraModal
          guidePhotoIds={previousAssessment?.data.photoIds ?? []}
          initialGuideIndex={photoIds.length}
          onClose={() => setCameraState('closed')}
          onCapture={(temporaryUri) => {
            setCameraState('closed');
            void importCapture(temporaryUri);
          }}
        />
      )}
    </FieldFrame>
  );
}
