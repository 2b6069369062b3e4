import { randomUUID } from 'node:crypto';

import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildClient, buildEdit, buildInstant, buildNote } from '~/test/support/wire-records';

describe.each(STORAGE_FACTORIES)('sync on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);

  test('an accepted record is pulled back with its date unchanged', async () => {
    const client = buildClient({ birthDate: '1958-01-01', notes: `<b>'"\\ 🌿 %_` });
    expect(await fixture.user.pushRecords([client])).toMatchObject([
      { type: 'client', id: client.id, status: 'accepted', remoteVersion: 1 },
    ]);
    expect(await fixture.user.pullAllRecords()).toMatchObject([
      { id: client.id, updatedAt: client.updatedAt, data: client.data },
    ]);
  });

  test('a reader misses nothing while four writers push', async () => {
    const { user } = fixture;
    const clientId = randomUUID();
    const pulledIds = new Set<string>();
    let isWriting = true;
    let since = 0;
    async function pullPage() {
      const { body } = await user.call(`GET /sync?since=${since}`);
      for (const record of body.records) pulledIds.add(record.id);
      since = body.version;
    }
    async function pushBatches() {
      for (let batch = 0; batch < 20; batch++)
        await user.pushRecords(Array.from({ length: 5 }, () => buildNote(clientId)));
    }

    const writers = Promise.all(Array.from({ length: 4 }, pushBatches)).finally(() => (isWriting = false));
    while (isWriting) await pullPage();
    await writers;
    await pullPage();

    expect(pulledIds.size).toBe(400);
  });

  test('a pull page is bounded by version', async () => {
    const notes = Array.from({ length: 1001 }, () => buildNote(randomUUID()));
    await fixture.user.pushRecords(notes.slice(0, 1000));
    await fixture.user.pushRecords(notes.slice(1000));
    expect((await fixture.user.call('GET /sync?since=0')).body).toMatchObject({
      version: 1000,
      latestVersion: 1001,
      hasMore: true,
    });
  });

  test('large records are spread over pages without loss', async () => {
    await fixture.user.pushRecords(
      Array.from({ length: 60 }, () => buildNote(randomUUID(), 'x'.repeat(20_000))),
    );
    expect((await fixture.user.call('GET /sync?since=0')).body.records.length).toBeLessThan(30);
    expect(await fixture.user.pullAllRecords()).toHaveLength(60);
  });

  test('a pull omits what the same writer pushed', async () => {
    const writerId = randomUUID();
    const otherClient = buildClient();
    await fixture.user.pushRecords([buildClient()], { writerId });
    await fixture.user.pushRecords([otherClient]);
    expect((await fixture.user.call(`GET /sync?since=0&writerId=${writerId}`)).body).toMatchObject({
      version: 2,
      records: [{ id: otherClient.id }],
    });
  });

  test('an older clashing edit gets a conflict with the stored record', async () => {
    const client = buildClient({ phone: '1' });
    await fixture.user.pushRecords([client, buildEdit(client, { phone: '3' }, 3)]);
    expect(await fixture.user.pushRecords([buildEdit(client, { phone: '2' }, 2)])).toMatchObject([
      { status: 'conflict', record: { data: { phone: '3', conflicts: [{ field: 'phone', value: '2' }] } } },
    ]);
  });

  test('a future timestamp is clamped to the server time', async () => {
    const [result] = await fixture.user.pushRecords([
      { ...buildClient(), updatedAt: '2099-01-01T00:00:00.000Z' },
    ]);
    expect(result).toMatchObject({
      status: 'accepted',
      record: { updatedAt: fixture.server.clock.now().toISOString() },
    });
  });

  test('a replayed push does not clash with an edit built on it', async () => {
    const client = buildClient({ phone: '1' });
    const edit = buildEdit(client, { phone: '2' }, 2);
    const pushId = randomUUID();
    await fixture.user.pushRecords([client]);
    await fixture.user.pushRecords([edit], { pushId });
    await fixture.user.pushRecords([buildEdit(edit, { phone: '3' }, 3)]);

    expect(await fixture.user.pushRecords([edit], { pushId })).toMatchObject([
      { status: 'accepted', record: { data: { phone: '3', conflicts: [] } } },
    ]);
  });

  test('a repeated push without a push id creates no new version', async () => {
    const client = buildClient();
    await fixture.user.pushRecords([client]);
    expect(await fixture.user.pushRecords([client])).toMatchObject([
      { status: 'accepted', remoteVersion: 1 },
    ]);
  });

  test('an unknown field survives an edit from a device that lacks it', async () => {
    const client = buildClient();
    await fixture.user.pushRecords([{ ...client, data: { ...client.data, pronouns: 'she' } }]);
    await fixture.user.pushRecords([buildEdit(client, { phone: '612' }, 1)]);
    expect(await fixture.user.pullAllRecords()).toMatchObject([{ data: { pronouns: 'she', phone: '612' } }]);
  });

  test.each([
    ['a NUL', buildClient({ notes: 'a\u0000b' }), 'notes: unstorableCharacter'],
    ['half an emoji', buildClient({ notes: '\ud83c' }), 'notes: unstorableCharacter'],
    ['a NUL in an unknown field', buildClient({ extra: ['\u0000'] }), 'data: unstorableCharacter'],
    ['a missing last name', buildClient({ lastName: ' ' }), 'lastName: required'],
    ['an unknown type', { ...buildClient(), type: 'invoice' }, 'type: '],
    [
      'a history with an id of its own',
      { ...buildClient(), type: 'medicalHistory', id: randomUUID() },
      'clientId: ',
    ],
    ['no object', null, 'body: '],
  ])('a record with %s is refused without blocking the others', async (_case, record, expectedReason) => {
    expect(await fixture.user.pushRecords([record, buildClient()])).toMatchObject([
      { status: 'conflict', reason: expect.stringContaining(expectedReason) },
      { status: 'accepted' },
    ]);
  });

  test('a record cannot move to another client', async () => {
    const note = buildNote(randomUUID());
    await fixture.user.pushRecords([note]);
    const [result] = await fixture.user.pushRecords([
      { ...note, clientId: randomUUID(), updatedAt: buildInstant(1) },
    ]);
    expect(result?.reason).toContain('clientId');
  });

  test('a push with an outdated epoch is not applied', async () => {
    await fixture.user.pushRecords([buildClient()], { epoch: randomUUID() });
    expect(await fixture.user.pullAllRecords()).toEqual([]);
  });
});
