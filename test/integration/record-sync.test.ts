import { randomUUID } from 'node:crypto';

import { ApiError } from '~/services/api/api-error';
import { listTemplates } from '~/services/consent/templates';
import { listClientDrafts } from '~/services/db/drafts';
import { loadFormSubject } from '~/services/queries/form-subject';
import { listDirtyRecords } from '~/services/sync/pending-work';
import { isFirstDownloadPending, summarizeSync } from '~/services/sync/sync-status';
import { registerDeviceFixture, syncInOrder } from '~/test/support/device-fixture';
import { createTestDevice, dropRequest, forwardRequest } from '~/test/support/test-device';
import { createTestLocalizer } from '~/test/support/test-localizer';
import { waitUntil } from '~/test/support/wait';
import { buildClient, buildNote } from '~/test/support/wire-records';

const fixture = registerDeviceFixture();

async function createSharedHistory() {
  const client = await fixture.phone.addClient();
  const history = await fixture.phone.addRecord('medicalHistory', client.id, { allergies: 'latex' });
  await syncInOrder(fixture.phone, fixture.tablet);
  return history;
}

function advanceClocks(durationMs: number): void {
  for (const { clock } of [fixture.server, fixture.phone.platform, fixture.tablet.platform])
    clock.advanceTime(durationMs);
}

test('a save starts a sync by itself', async () => {
  await fixture.phone.addClient();
  expect(summarizeSync(fixture.phone.getSyncStatus())).toBe('syncing');
  await waitUntil(() => summarizeSync(fixture.phone.getSyncStatus()) === 'synced');
  expect(await fixture.user.pullAllRecords()).toHaveLength(1);
});

test.each([
  ['resuming', () => fixture.phone.platform.lifecycle.emitResume()],
  ['reconnecting', () => [false, true].forEach(fixture.phone.platform.network.setOnline)],
])('%s starts a sync', async (_trigger, emitTrigger) => {
  const client = buildClient();
  await fixture.user.pushRecords([client]);
  emitTrigger();
  expect(await waitUntil(() => fixture.phone.readData(client))).toMatchObject(client.data);
});

test('a failed call leaves the record dirty and reports offline', async () => {
  fixture.phone.intercept = dropRequest;
  await fixture.phone.addClient();
  await fixture.phone.syncNow();
  expect(fixture.phone.getSyncStatus().pendingRecordCount).toBe(1);
  expect(summarizeSync(fixture.phone.getSyncStatus())).toBe('offline');
});

test('an allergy added on the tablet survives a later medication change on the phone', async () => {
  const { phone, tablet } = fixture;
  const history = await createSharedHistory();
  await tablet.editRecord(history, { allergies: 'latex, aspirin' });
  advanceClocks(1000);
  await phone.editRecord(history, { medications: 'Sintrom' });
  await syncInOrder(tablet, phone, tablet);

  expect(await phone.readData(history)).toMatchObject({
    allergies: 'latex, aspirin',
    medications: 'Sintrom',
    conflicts: [],
  });
  expect(await tablet.readData(history)).toEqual(await phone.readData(history));
});

test('two histories first written offline merge into one', async () => {
  const { phone, tablet } = fixture;
  const client = await phone.addClient();
  const history = await phone.addRecord('medicalHistory', client.id, {
    allergies: 'latex',
    conditions: ['diabetes'],
  });
  await tablet.addRecord('medicalHistory', client.id, { pregnancy: 'pregnant', conditions: ['eczema'] });
  await syncInOrder(phone, tablet, phone);

  expect(await phone.readData(history)).toMatchObject({
    allergies: 'latex',
    pregnancy: 'pregnant',
    conditions: ['diabetes', 'eczema'],
  });
});

test('a clock that is a year ahead wins nothing', async () => {
  const { phone, tablet } = fixture;
  phone.platform.clock.advanceTime(365 * 86_400_000);
  await phone.syncNow();
  const history = await createSharedHistory();
  advanceClocks(1000);
  await phone.editRecord(history, { allergies: 'earlier' });
  advanceClocks(1000);
  await tablet.editRecord(history, { allergies: 'later' });
  advanceClocks(1000);
  await syncInOrder(tablet, phone);

  expect(await phone.readData(history)).toMatchObject({
    allergies: 'later',
    conflicts: [{ value: 'earlier' }],
  });
});

test('an edit made during a push is sent too', async () => {
  const { phone, tablet } = fixture;
  const history = await createSharedHistory();
  await phone.editRecord(history, { notes: 'first' });
  phone.intercept = async (_request, sendRequest) => {
    phone.intercept = forwardRequest;
    await phone.editRecord(history, { notes: 'second' });
    return sendRequest();
  };
  await syncInOrder(phone, tablet);

  expect(await tablet.readData(history)).toMatchObject({ notes: 'second', conflicts: [] });
});

test('a lost reply, a restart and a further edit cause no false conflict', async () => {
  const { phone, tablet } = fixture;
  const history = await createSharedHistory();
  await phone.editRecord(history, { notes: 'first' });
  phone.intercept = (request, sendRequest) => sendRequest().then(() => dropRequest(request, sendRequest));
  await phone.syncNow();
  await phone.restart();
  await phone.editRecord(history, { notes: 'second' });
  phone.intercept = forwardRequest;
  await syncInOrder(phone, tablet);

  expect(await tablet.readData(history)).toMatchObject({ notes: 'second', conflicts: [] });
});

test('only one sync runs at a time', async () => {
  let activeCallCount = 0;
  let maxActiveCallCount = 0;
  fixture.phone.intercept = (_request, sendRequest) => {
    maxActiveCallCount = Math.max(maxActiveCallCount, ++activeCallCount);
    return sendRequest().finally(() => activeCallCount--);
  };
  await fixture.phone.addClient();
  await Promise.all([fixture.phone.syncNow(), fixture.phone.syncNow(), fixture.phone.syncNow()]);
  expect(maxActiveCallCount).toBe(1);
});

test('a refused record stays on the phone with its reason, and the others sync', async () => {
  const { phone, user } = fixture;
  const { database } = phone.getAccount();
  const invalidClient = await phone.addClient();
  await database.execute('UPDATE records SET data = ?', [
    JSON.stringify({ ...invalidClient.data, notes: '\ud83c' }),
  ]);
  const validClient = await phone.addClient();
  await phone.syncNow();

  expect(await user.pullAllRecords()).toMatchObject([{ id: validClient.id }]);
  expect(await listDirtyRecords(database, 10)).toMatchObject([
    { id: invalidClient.id, refusalReason: 'notes: unstorableCharacter' },
  ]);
  expect(summarizeSync(phone.getSyncStatus())).toBe('refused');
});

test('a first download that is cut resumes from its last page', async () => {
  const clientId = randomUUID();
  for (const noteCount of [1000, 250])
    await fixture.user.pushRecords(Array.from({ length: noteCount }, () => buildNote(clientId)));
  const newPhone = createTestDevice(fixture.server.url);
  newPhone.intercept = (request, sendRequest) =>
    (request.params?.since > 0 ? dropRequest : forwardRequest)(request, sendRequest);
  await newPhone.signIn(fixture.user.email);
  const statusAfterCut = newPhone.getSyncStatus();

  const requestedCursors: number[] = [];
  newPhone.intercept = (request, sendRequest) => {
    if (request.params) requestedCursors.push(request.params.since);
    return sendRequest();
  };
  await newPhone.restart();
  await newPhone.syncNow();
  await newPhone.close();

  expect(statusAfterCut).toMatchObject({ pullProgress: 0.8, lastPulledAt: null });
  expect(requestedCursors[0]).toBe(1000);
  expect(isFirstDownloadPending(newPhone.getSyncStatus())).toBe(false);
});

test('a field from a later release survives an edit in this one', async () => {
  const client = buildClient({ pronouns: 'she' });
  await fixture.user.pushRecords([client]);
  await fixture.phone.syncNow();
  await fixture.phone.editRecord(client, { phone: '612' });
  await fixture.phone.syncNow();
  expect(await fixture.user.pullAllRecords()).toMatchObject([{ data: { pronouns: 'she', phone: '612' } }]);
});

test('an edit to an entry that another device deleted resumes as a new entry', async () => {
  const { phone, tablet } = fixture;
  const note = await phone.addRecord('progressNote', (await phone.addClient()).id, {
    date: '2027-01-05',
    text: 'First',
  });
  await syncInOrder(phone, tablet);
  phone.intercept = dropRequest;
  await tablet.getAccount().writer.deleteRecord(note);
  await syncInOrder(tablet);
  await phone.editRecord(note, { text: 'Written offline' });
  phone.intercept = forwardRequest;
  await syncInOrder(phone);

  const { database } = phone.getAccount();
  const [draft] = await listClientDrafts(database, note.clientId);
  expect(await loadFormSubject(database, draft, 'new-id')).toMatchObject({
    id: 'new-id',
    record: null,
    draft: { changes: { date: '2027-01-05', text: 'Written offline' } },
  });
});

test('a record that a proxy refuses as too large does not block the others', async () => {
  const { phone, user } = fixture;
  phone.intercept = (request, sendRequest) =>
    JSON.stringify(request.data ?? '').length > 5000
      ? Promise.reject(new ApiError('too_large', 'HTTP status 413'))
      : sendRequest();
  for (const notes of ['', 'x'.repeat(9000), '']) await phone.addClient({ notes });
  await phone.syncNow();
  expect(await user.pullAllRecords()).toHaveLength(2);
  expect(phone.getSyncStatus().refusedCount).toBe(1);
});

test('two first edits of one starter template merge into one template', async () => {
  const { phone, tablet } = fixture;
  const listPhoneTemplates = () => listTemplates(phone.getAccount().database, createTestLocalizer());
  const [{ id, ...original }] = await listPhoneTemplates();
  const request = { type: 'consentTemplate', id, clientId: null, original } as const;
  await phone.getAccount().writer.saveRecord({ ...request, changes: { ...original, body: 'Own body' } });
  advanceClocks(1000);
  await tablet.getAccount().writer.saveRecord({ ...request, changes: { ...original, title: 'Own title' } });
  await syncInOrder(phone, tablet, phone);

  expect(await phone.readData(request)).toMatchObject({
    title: 'Own title',
    body: 'Own body',
    conflicts: [],
  });
  expect(await listPhoneTemplates()).toHaveLength(5);
});

test('a reply handled hours late does not set the clock back', async () => {
  const { phone } = fixture;
  phone.intercept = (_request, sendRequest) =>
    sendRequest().finally(() => phone.platform.clock.advanceTime(36_000_000));
  await phone.syncNow();
  expect(phone.getAccount().clock.now().getTime()).toBe(fixture.server.clock.now().getTime() + 36_000_000);
});
