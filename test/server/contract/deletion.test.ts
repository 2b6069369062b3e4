import { createImage } from '~/test/support/images';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildClient, buildEdit, buildInstant, buildNote, buildRecord } from '~/test/support/wire-records';

const client = buildClient();
const assessment = buildRecord('facialAssessment', client.id, { date: '2027-01-07', photoIds: ['photo'] });

describe.each(STORAGE_FACTORIES)('deletion on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);
  const deleteClient = () => fixture.user.call(`DELETE /clients/${client.id}`);
  const advanceDays = (dayCount: number) => fixture.server.advanceDays(dayCount, fixture.user);
  const pullClient = async () =>
    (await fixture.user.pullAllRecords()).find((record) => record.type === 'client');
  const getPhotoStatus = async () => (await fixture.user.call('GET /media/photo')).status;

  beforeEach(async () => {
    await fixture.user.pushRecords([client, assessment]);
    await fixture.user.uploadMedia('photo', await createImage('jpeg'));
  });

  test('an edit does not undo a deletion', async () => {
    await deleteClient();
    await fixture.user.pushRecords([buildEdit(client, { phone: '612' }, 59)]);
    expect((await pullClient())?.deletedAt).toBe(fixture.server.clock.now().toISOString());
  });

  test('a restore on day 29 brings back the client and her photo', async () => {
    await deleteClient();
    await advanceDays(29);
    await fixture.user.pushRecords([buildEdit(client, { restoreCount: 1 }, 1)]);
    await advanceDays(5);
    expect(await pullClient()).toMatchObject({ deletedAt: null, data: { lastName: 'Ruiz' } });
    expect(await getPhotoStatus()).toBe(200);
  });

  test('a deletion made before a restore does not delete the client again', async () => {
    await deleteClient();
    await fixture.user.pushRecords([buildEdit(client, { restoreCount: 1 }, 2)]);
    await fixture.user.pushRecords([{ ...client, deletedAt: buildInstant(1) }]);
    expect((await pullClient())?.deletedAt).toBeNull();
  });

  test('the 30 days count from when the server received the deletion', async () => {
    await fixture.user.pushRecords([{ ...client, deletedAt: '2026-01-01T00:00:00.000Z' }]);
    await advanceDays(29);
    expect((await pullClient())?.purged).toBe(false);
  });

  test('the purge leaves only the id', async () => {
    await deleteClient();
    await advanceDays(30);
    expect(await fixture.user.pullAllRecords()).toEqual([
      expect.objectContaining({ id: client.id, purged: true, data: {} }),
    ]);
    expect(
      await fixture.server.context.mediaStorage.openFile(fixture.user.session.professional.id, 'photo'),
    ).toBeNull();
  });

  test('concurrent purges write one tombstone', async () => {
    await deleteClient();
    await Promise.all([advanceDays(30), fixture.server.advanceDays(0), fixture.server.advanceDays(0)]);
    expect(await fixture.user.pullAllRecords()).toMatchObject([{ purged: true, remoteVersion: 4 }]);
  });

  test('a long-offline device cannot bring a purged client back', async () => {
    await deleteClient();
    await advanceDays(30);
    const results = await fixture.user.pushRecords([
      buildEdit(client, { restoreCount: 1 }, 1),
      assessment,
      buildNote(client.id),
    ]);
    expect(results.map((result) => result.record?.purged)).toEqual([true, true, true]);
    expect(await fixture.user.pullAllRecords()).toHaveLength(1);
  });

  test('a file is kept while another record refers to it', async () => {
    await fixture.user.pushRecords([
      buildRecord('facialAssessment', client.id, assessment.data),
      { ...assessment, deletedAt: buildInstant(1) },
    ]);
    await advanceDays(30);
    expect(await getPhotoStatus()).toBe(200);
  });

  test('a file that no record refers to is deleted', async () => {
    await fixture.user.pushRecords([buildEdit(assessment, { photoIds: [] }, 1)]);
    await advanceDays(7);
    expect(await getPhotoStatus()).toBe(404);
  });
});
