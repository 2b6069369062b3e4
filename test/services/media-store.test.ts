import { saveDraft } from '~/services/db/drafts';
import { createMediaStore } from '~/services/media/media-store';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';
import { buildInstant } from '~/test/support/wire-records';

let storage: TestStorage;
let clientId: string;

beforeEach(async () => {
  storage = await openTestStorage();
  clientId = (await storage.addClient()).id;
  await storage.media.addMedia({ id: 'photo', clientId, kind: 'photo', bytes: new Uint8Array([1]) });
});

async function listFilesAfterRelaunch(): Promise<string[]> {
  await createMediaStore(storage.database, storage.media.directory).collectGarbage();
  return storage.media.directory.listFiles();
}

test('a file that nothing refers to is deleted at the next launch', async () => {
  expect(await listFilesAfterRelaunch()).toEqual([]);
});

test('a file that only a draft refers to is kept', async () => {
  await saveDraft(storage.database, {
    type: 'facialAssessment',
    clientId,
    recordId: null,
    changes: { photoIds: ['photo'] },
    original: {},
    updatedAt: buildInstant(0),
  });
  expect(await listFilesAfterRelaunch()).toEqual(['photo.jpg']);
});

test("a deleted client's file is kept for her restore", async () => {
  await storage.addRecord('facialAssessment', clientId, { date: '2027-01-07', photoIds: ['photo'] });
  await storage.writer.deleteRecord({ type: 'client', id: clientId });
  expect(await listFilesAfterRelaunch()).toEqual(['photo.jpg']);
});

test("a photo loads after the app's directory has moved", async () => {
  const movedDirectory = storage.files.openDirectory('moved');
  await movedDirectory.writeFile('photo.jpg', new Uint8Array([1]));
  expect(await createMediaStore(storage.database, movedDirectory).getMediaUri('photo')).toBe(
    'memory://moved/photo.jpg',
  );
});
