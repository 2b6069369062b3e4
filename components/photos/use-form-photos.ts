import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormSubject, usePendingWork } from '~/components/records/form-context';
import { useAction } from '~/components/shell/use-action';
import { showToast } from '~/components/ui/toast';
import { useLocalizer } from '~/lib/localizer-context';
import { MAX_PHOTOS_PER_ASSESSMENT } from '~/models/media';
import { useDependencies } from '~/providers/dependencies';
import { usePhotoLibrary } from '~/providers/media';
import { waitForAll } from '~/services/promises';

/** Adds camera and library files to the enclosing assessment form, and removes them. */
export function useFormPhotos(clientId: string) {
  const { t } = useLocalizer();
  const { files } = useDependencies();
  const { getValues, setValue } = useFormContext<{ photoIds: string[] }>();
  const formKey = JSON.stringify(useFormSubject().draftKey);
  const enqueueWork = usePendingWork();
  const photoLibrary = usePhotoLibrary();
  const { runAction, isBusy, errorMessage } = useAction({
    hasInlineError: true,
    fallbackMessage: t('photos.importFailed'),
  });
  const countFreeSlots = () => Math.max(0, MAX_PHOTOS_PER_ASSESSMENT - getValues('photoIds').length);

  async function addPhoto(temporaryUri: string): Promise<void> {
    const photoId = await photoLibrary.importPhoto(temporaryUri, clientId);
    setValue('photoIds', [...getValues('photoIds'), photoId]);
  }

  /** One unreadable file does not keep the others out. Its failure is thrown after all have been tried. */
  async function addPhotos(temporaryUris: string[]): Promise<void> {
    const freeSlotCount = countFreeSlots();
    const excessUris = temporaryUris.slice(freeSlotCount);
    excessUris.forEach((uri) => files.deleteTemporaryFile(uri));
    if (excessUris.length > 0) showToast(t('photos.limit', { limit: MAX_PHOTOS_PER_ASSESSMENT }), 'error');
    const imports = temporaryUris.slice(0, freeSlotCount).map((uri) => enqueueWork(() => addPhoto(uri)));
    await waitForAll(imports);
  }

  // The check is a separate action, because a running action disables the photo buttons and ignores their presses.
  const { runAction: runRecovery } = useAction({ fallbackMessage: t('photos.importFailed') });
  const recoverInterruptedPicks = useEffectEvent(() =>
    runRecovery(async () => {
      const temporaryUris = await photoLibrary.takeInterruptedPicks(formKey);
      if (temporaryUris.length > 0) await runAction(() => addPhotos(temporaryUris));
    }),
  );
  useEffect(() => void recoverInterruptedPicks(), []);

  return {
    isBusy,
    errorMessage,
    removePhoto: (photoId: string) =>
      setValue(
        'photoIds',
        getValues('photoIds').filter((id) => id !== photoId),
      ),
    importCapture: (temporaryUri: string) => runAction(() => addPhotos([temporaryUri])),
    importFromLibrary: () =>
      runAction(() => photoLibrary.pickFromLibrary(formKey, countFreeSlots()).then(addPhotos)),
  };
}
