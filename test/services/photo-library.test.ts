import { createPhotoLibrary } from '~/services/media/photo-library';
import { createImage } from '~/test/support/images';
import { openTestStorage } from '~/test/support/test-storage';

test('concurrent requests for a thumbnail encode it once', async () => {
  const storage = await openTestStorage();
  const client = await storage.addClient();
  const id = storage.createId();
  const bytes = await createImage('jpeg');
  await storage.media.addMedia({ id, clientId: client.id, kind: 'photo', bytes });
  const encodeJpeg = jest.fn(async () => bytes);
  const library = createPhotoLibrary({ ...storage, imageEncoder: { encodeJpeg } });

  const uris = await Promise.all([library.getThumbnailUri(id), library.getThumbnailUri(id)]);

  const expectedUri = expect.stringContaining(`${id}.thumbnail.jpg`);
  expect(uris).toEqual([expectedUri, expectedUri]);
  expect(encodeJpeg).toHaveBeenCalledTimes(1);
});
