import { ApiError } from '~/services/api/api-error';
import { signAsClient, signAsProfessional } from '~/services/consent/signing';
import { saveDraft } from '~/services/db/drafts';
import { summarizeSync } from '~/services/sync/sync-status';
import { registerDeviceFixture, syncInOrder } from '~/test/support/device-fixture';
import { createImage } from '~/test/support/images';
import { dropRequest, forwardRequest } from '~/test/support/test-device';
import { waitUntil } from '~/test/support/wait';

const fixture = registerDeviceFixture();
const dropUploads: typeof dropRequest = (request, sendRequest) =>
  (request.method === 'PUT' ? dropRequest : forwardRequest)(request, sendRequest);

async function addAssessmentWithPhoto(photoBytes?: Uint8Array) {
  const bytes = photoBytes ?? new Uint8Array(await createImage('jpeg'));
  const client = await fixture.phone.addClient();
  await fixture.phone.getAccount().media.addMedia({ id: 'photo', clientId: client.id, kind: 'photo', bytes });
  const assessment = await fixture.phone.addRecord('facialAssessment', client.id, {
    date: '2027-01-07',
    photoIds: ['photo'],
  });
  return { client, assessment, bytes };
}

async function waitForNoFilesOnTablet(): Promise<void> {
  await waitUntil(async () => (await fixture.tablet.getAccount().media.directory.listFiles()).length === 0);
}

test('a photo reaches the other device without being opened', async () => {
  const { bytes } = await addAssessmentWithPhoto();
  await syncInOrder(fixture.phone, fixture.tablet);
  expect(await fixture.tablet.getAccount().media.readMedia('photo')).toEqual(bytes);
});

test('neither device reports synced while a photo is pending', async () => {
  fixture.phone.intercept = dropUploads;
  await addAssessmentWithPhoto();
  await syncInOrder(fixture.phone, fixture.tablet);
  expect(summarizeSync(fixture.phone.getSyncStatus())).toBe('offline');
  expect(summarizeSync(fixture.tablet.getSyncStatus())).toBe('waiting');
});

test('a failed upload is retried by the next sync', async () => {
  const { phone } = fixture;
  const readUploadState = async () =>
    (await phone.getAccount().database.query('SELECT upload_state FROM media'))[0];
  phone.intercept = dropUploads;
  await addAssessmentWithPhoto();
  await phone.syncNow();
  expect(await readUploadState()).toEqual({ upload_state: 'failed' });

  phone.intercept = forwardRequest;
  await phone.syncNow();
  expect(await readUploadState()).toEqual({ upload_state: 'uploaded' });
});

test('a file that the server refuses is reported and kept', async () => {
  const { bytes } = await addAssessmentWithPhoto(new Uint8Array([1, 2, 3]));
  await fixture.phone.syncNow();
  expect(fixture.phone.getSyncStatus()).toMatchObject({ refusedCount: 1, hasLastRunFailed: false });
  expect(await fixture.phone.getAccount().media.readMedia('photo')).toEqual(bytes);
});

test('a photo removed on one device leaves no file on the other', async () => {
  const { assessment } = await addAssessmentWithPhoto();
  await syncInOrder(fixture.phone, fixture.tablet);
  await fixture.phone.editRecord(assessment, { photoIds: [] });
  await syncInOrder(fixture.phone, fixture.tablet);
  await expect(waitForNoFilesOnTablet()).resolves.toBeUndefined();
});

test('a purge removes the records, drafts, unsent edits and files of a device that was offline', async () => {
  const { phone, tablet, server } = fixture;
  const { database } = tablet.getAccount();
  const { client } = await addAssessmentWithPhoto();
  await syncInOrder(phone, tablet);
  tablet.intercept = dropRequest;
  await tablet.addRecord('progressNote', client.id, { date: '2027-01-07', text: 'Unsent' });
  await saveDraft(database, {
    type: 'progressNote',
    clientId: client.id,
    recordId: null,
    changes: {},
    original: {},
    updatedAt: client.updatedAt,
  });
  await phone.getAccount().writer.deleteRecord(client);
  await phone.syncNow();
  await server.advanceDays(30);

  tablet.intercept = forwardRequest;
  await tablet.syncNow();

  await waitForNoFilesOnTablet();
  expect(
    await database.query("SELECT id FROM records WHERE data <> '{}' UNION ALL SELECT key FROM drafts"),
  ).toEqual([]);
});

test('an upload that keeps timing out does not block the next one', async () => {
  const { phone, user } = fixture;
  phone.intercept = (request, sendRequest) =>
    request.url === '/media/photo' ? Promise.reject(new ApiError('timeout', 'Timeout')) : sendRequest();
  const { assessment, bytes } = await addAssessmentWithPhoto();
  await phone
    .getAccount()
    .media.addMedia({ id: 'second', clientId: assessment.clientId, kind: 'photo', bytes });
  await phone.editRecord(assessment, { photoIds: ['photo', 'second'] });
  await phone.syncNow();
  expect((await user.call('GET /media/second')).status).toBe(200);
});

test('a form countersigned offline keeps its client signature after the purge of its unfinished copy', async () => {
  const { phone, tablet, server, user } = fixture;
  const signature = { strokes: [], png: await createImage('png') };
  const form = await phone.addRecord('consentForm', (await phone.addClient()).id, {
    title: 'Peel',
    body: 'I agree.',
    procedure: 'Peel',
  });
  await signAsClient({ ...phone.getAccount(), createId: () => 'client-signature' }, form, signature);
  await syncInOrder(phone, tablet);
  tablet.intercept = dropRequest;
  await signAsProfessional({ ...tablet.getAccount(), createId: () => 'pro-signature' }, form, signature);
  await phone.getAccount().writer.deleteRecord(form);
  await phone.syncNow();
  await server.advanceDays(30, user);

  tablet.intercept = forwardRequest;
  await tablet.syncNow();
  expect((await user.call('GET /media/client-signature')).status).toBe(200);
});
