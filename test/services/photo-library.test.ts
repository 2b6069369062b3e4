import { createPhotoLibrary } from '~/services/media/photo-library';
import { createImage } from '~/test/support/images';
import { openTestStorage } from '~/test/support/test-storage';

async function createLibraryWithPhoto() {
  const storage = await openTestStorage();
  const client = await storage.addClient();
  const id = storage.createId();
  const bytes = await createImage('jpeg');
  await storage.media.addMedia({ id, clientId: client.id, kind: 'photo', bytes });
  const encodeJpeg = jest.fn(async () => bytes);
  const library = createPhotoLibrary({ ...storage, imageEncoder: { encodeJpeg } });
  return { library, media: storage.media, id, bytes, encodeJpeg };
}

test('concurrent requests for a thumbnail encode it once', async () => {
  const { library, id, encodeJpeg } = await createLibraryWithPhoto();
  const uris = await Promise.all([library.getThumbnailUri(id), library.getThumbnailUri(id)]);

  const expectedUri = expect.stringContaining(`${id}.thumbnail.jpg`);
  expect(uris).toEqual([expectedUri, expectedUri]);
  expect(encodeJpeg).toHaveBeenCalledTimes(1);
});

test('a photo deleted while its thumbnail is being encoded leaves no file', async () => {
  const { library, media, id, bytes, encodeJpeg } = await createLibraryWithPhoto();
  encodeJpeg.mockImplementation(() => media.deleteUnreferenced([id]).then(() => bytes));
  await library.getThumbnailUri(id);
  expect(await media.directory.listFiles()).toEqual([]);
});
