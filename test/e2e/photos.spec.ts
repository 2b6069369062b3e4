import { buffer as readBuffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { getMediaIds } from '~/models/media';
import type { AppServer } from '~/test/e2e/support/app-server';
import { expect, test } from '~/test/e2e/support/fixtures';
import { createImage } from '~/test/support/images';
import { waitUntil } from '~/test/support/wait';

test.beforeEach(async ({ newApp: app }) => {
  await app.addClient();
  await app.pressCard('Facial assessment');
});

async function readUploadedPhoto(server: AppServer, email: string) {
  const { store, mediaStorage } = server.context;
  const account = await store.findAccount('email', email);
  const stream = await waitUntil(async () => {
    const [photoId] = (await server.listRecords(email)).flatMap((record) => getMediaIds(record.data));
    return photoId && mediaStorage.openFile(account.id, photoId);
  });
  return sharp(await readBuffer(stream)).metadata();
}

test('acceptance 12: a denied camera shows a message with a button to open settings', async ({ app }) => {
  await app.pressButton('Camera');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeInViewport();
});

test('the camera lays the previous photo over the view and takes a photo', async ({ app, context }) => {
  await context.grantPermissions(['camera']);
  await app.pickPhotos([await createImage('jpeg')]);
  await app.saveForm();
  await app.pressCard('Facial assessmentToday');
  await app.pressButton('New facial assessment');
  await app.pressButton('Camera');
  await expect(app.getControl('img', 'Previous photo, as a guide')).toBeVisible();
  await app.capturePhoto();
  await expect(app.getControl('button', 'Photo 1 of 1')).toBeVisible();
});

test('a large rotated photo is stored upright at 2000 px, without its location', async ({
  app,
  server,
  email,
}) => {
  const photo = await sharp(await createImage('jpeg', { width: 4000, height: 3000 }))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await app.pickPhotos([photo]);
  await app.saveForm();
  const metadata = await readUploadedPhoto(server, email);
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  expect(metadata.exif).toBeUndefined();
});

test('a small PNG becomes a JPEG and is not enlarged', async ({ app, server, email }) => {
  await app.pickPhotos([await createImage('png', { width: 300, height: 200 })]);
  await app.saveForm();
  expect(await readUploadedPhoto(server, email)).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
});

test('a list shows the thumbnail and the viewer shows the full photo', async ({ app }) => {
  await app.pickPhotos([await createImage('jpeg', { width: 2000, height: 1500 })]);
  await app.saveForm();
  await app.pressControl('tab', 'Timeline');
  await expect(app.page.locator('img:visible')).toHaveJSProperty('naturalWidth', 480);
  await app.pressCard('Facial assessment');
  await app.pressButton('Photo 1 of 1');
  await expect(app.getControl('img', 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 2000);
});

test('an assessment takes at most six photos', async ({ app }) => {
  await app.pickPhotos(Array(7).fill(await createImage('jpeg')));
  await expect(app.getControl('button', /^Photo \d of 6$/)).toHaveCount(6);
  await expect(app.getControl('button', 'Camera')).toBeDisabled();
});

test('a damaged file is reported and does not keep the others out', async ({ app }) => {
  await app.pickPhotos([Buffer.from('not a picture'), await createImage('jpeg')]);
  await expect(app.getText('A photo could not be added')).toBeVisible();
  await expect(app.getControl('button', 'Photo 1 of 1')).toBeVisible();
});

test('a removed photo leaves no file', async ({ app }) => {
  await app.pickPhotos([await createImage('jpeg')]);
  await expect.poll(app.listMediaFiles).toHaveLength(2);
  await app.pressButton('Remove photo 1');
  await app.pressButton('Remove');
  await expect.poll(app.listMediaFiles).toEqual([]);
});
