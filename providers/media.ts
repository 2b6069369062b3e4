import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createPhotoLibrary } from '~/services/media/photo-library';

import { MEDIA_QUERY_KEY, useAccount } from './account';
import { useDependencies } from './dependencies';

export function usePhotoLibrary() {
  const dependencies = useDependencies();
  const { database, media } = useAccount();
  return useMemo(
    () => createPhotoLibrary({ ...dependencies, database, media }),
    [dependencies, database, media],
  );
}

/** Returns undefined while loading, and null until the file has reached this device. */
export function useMediaUri(id: string, size: 'thumbnail' | 'full'): string | null | undefined {
  const { media, sync } = useAccount();
  const photoLibrary = usePhotoLibrary();
  const { data, isError } = useQuery({
    queryKey: [MEDIA_QUERY_KEY, id, size],
    async queryFn() {
      const uri = await (size === 'thumbnail' ? photoLibrary.getThumbnailUri(id) : media.getMediaUri(id));
      if (uri === null) sync.prioritizeMedia(id);
      return uri;
    },
  });
  return isError ? null : data;
}
