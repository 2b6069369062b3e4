import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '~/services/media/photo-library';
import type { FileStorage } from '~/services/platform';

export function createImageEncoder(files: FileStorage): ImageEncoder {
  return {
    async encodeJpeg(uri, { maxEdge, quality }) {
      // Loading applies the EXIF orientation, and saving writes pixels only.
      const context = ImageManipulator.manipulate(uri);
      const nativeObjects: { release(): void }[] = [context];
      try {
        let image = await context.renderAsync();
        nativeObjects.push(image);
        if (Math.max(image.width, image.height) > maxEdge) {
          image = await context
            .resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge })
            .renderAsync();
          nativeObjects.push(image);
        }
        const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
        files.deleteTemporaryFile(result.uri);
        if (!result.base64) throw new Error('ImageManipulator returned no base64 data');
        return toByteArray(result.base64);
      } finally {
        nativeObjects.forEach((object) => object.release());
      }
    },
  };
}
