import { openPostgresStorage } from '~/dev/server/dev-storage';
import { createImage } from '~/test/support/images';
import { findFreePort } from '~/test/support/network';
import { spawnEntryPoint } from '~/test/support/server-process';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase } from '~/test/support/test-database';
import { createTestDevice } from '~/test/support/test-device';
import { createPostgresStorage, startTestServer } from '~/test/support/test-server';
import { waitUntil } from '~/test/support/wait';
import { buildClient, buildInstant } from '~/test/support/wire-records';

test('after a restore and rotate-epoch, a phone offers every later edit, deletion and file again', async () => {
  const port = await findFreePort();
  const startServer = async (databaseUrl: string) =>
    startTestServer(await openPostgresStorage(databaseUrl, createTemporaryDirectory()), { port });
  const liveDatabaseUrl = await createTestDatabase();
  let server = await startServer(liveDatabaseUrl);
  const { email } = await server.signUp();
  const phone = createTestDevice(server.url);
  await phone.signIn(email);
  const editedClient = await phone.addClient();
  const deletedClient = await phone.addClient({ firstName: 'Nora' });
  await phone.syncNow();
  await server.stop();
  const backupDatabaseUrl = await createTestDatabase(liveDatabaseUrl);

  server = await startServer(liveDatabaseUrl);
  for (const { clock } of [server, phone.platform]) clock.advanceTime(60_000);
  const bytes = new Uint8Array(await createImage('jpeg'));
  await phone.editRecord(editedClient, { phone: '612 345 678' });
  await phone.getAccount().writer.deleteRecord(deletedClient);
  await phone.getAccount().media.addMedia({ id: 'photo', clientId: editedClient.id, kind: 'photo', bytes });
  await phone.addRecord('facialAssessment', editedClient.id, { date: '2027-01-07', photoIds: ['photo'] });
  await phone.syncNow();
  await server.stop();

  await spawnEntryPoint(['server/admin.ts', 'rotate-epoch'], { DATABASE_URL: backupDatabaseUrl }).exitCode;
  server = await startServer(backupDatabaseUrl);
  server.clock.advanceTime(120_000);
  await phone.syncNow();
  await waitUntil(() => phone.session.state.getState().status === 'signedOut');
  await phone.signIn(email);
  const newPhone = createTestDevice(server.url);
  await newPhone.signIn(email);

  try {
    expect(await newPhone.readData(editedClient)).toMatchObject({ phone: '612 345 678' });
    expect(await newPhone.readData(deletedClient)).toBeUndefined();
    expect(await newPhone.getAccount().media.readMedia('photo')).toEqual(bytes);
  } finally {
    await Promise.all([phone.close(), newPhone.close()]);
    await server.stop();
  }
});

test('rotating the epoch restarts the retention of a client who is deleted in the backup', async () => {
  const storage = await createPostgresStorage();
  const server = await startTestServer(storage);
  const user = await server.signUp();
  await user.pushRecords([{ ...buildClient(), deletedAt: buildInstant(1) }]);
  server.clock.advanceTime(31 * 86_400_000);
  await storage.store.rotateEpochs(server.clock.now());
  await server.advanceDays(1);

  const records = await storage.store.listRecords(user.session.professional.id, { after: 0, through: 10 });
  await server.stop();
  expect(records).toMatchObject([{ purged: false }]);
});
