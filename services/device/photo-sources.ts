import { Camera } from 'expo-camera';
import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoSources } from '~/services/media/photo-library';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const photoSources: PhotoSources = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  pickFromLibrary: async (maxCount) =>
    listUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async takeInterruptedPicks() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
  openSystemSettings: () => Linking.openSettings(),
};
