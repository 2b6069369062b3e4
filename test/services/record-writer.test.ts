import { randomUUID } from 'node:crypto';

import type { AppRecord } from '~/models/records';
import { resolveConsentText, signAsClient } from '~/services/consent/signing';
import { deleteTemplate, listTemplates } from '~/services/consent/templates';
import { findRecord, selectRecords } from '~/services/db/record-queries';
import { readClientFile } from '~/services/queries/client-file';
import { countClients } from '~/services/queries/clients';
import { loadFormSubject } from '~/services/queries/form-subject';
import { createTestLocalizer } from '~/test/support/test-localizer';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';

let storage: TestStorage;
let client: AppRecord<'client'>;
let canEdit: boolean;

const addConsent = () =>
  storage.addRecord('consentForm', client.id, { title: 'Peel', body: '{client} agrees.', procedure: 'Peel' });
const CLIENT_SIGNATURE = { status: 'client_signed', clientSignatureId: 'client' } as const;
const PRO_SIGNATURE = { status: 'completed', proSignatureId: 'pro' } as const;

beforeEach(async () => {
  canEdit = true;
  storage = await openTestStorage({ canEdit: () => canEdit });
  client = await storage.addClient();
});

test('a form leaves alone the fields that it did not change', async () => {
  await storage.editRecord(client, { phone: '612' });
  const saved = await storage.writer.saveRecord({
    ...client,
    original: client.data,
    changes: { ...client.data, notes: 'Typed' },
  });
  expect(saved.data).toMatchObject({ phone: '612', notes: 'Typed' });
});

test('a value synced while the form was open is kept as a conflict', async () => {
  await storage.editRecord(client, { notes: 'Synced' });
  const saved = await storage.writer.saveRecord({
    ...client,
    original: client.data,
    changes: { ...client.data, notes: 'Typed' },
  });
  expect(saved.data).toMatchObject({ notes: 'Typed', conflicts: [{ value: 'Synced' }] });
});

test('timestamps rise when the clock is turned back', async () => {
  storage.clock.advanceTime(-3_600_000);
  expect(Date.parse((await storage.editRecord(client, { phone: '612' })).updatedAt)).toBeGreaterThan(
    Date.parse(client.updatedAt),
  );
});

test('concurrent saves do not fail each other', async () => {
  await Promise.all(Array.from({ length: 20 }, () => storage.addClient()));
  expect(await countClients(storage.database)).toBe(21);
});

test('viewing a file creates nothing', async () => {
  await readClientFile(storage.database, client.id, storage.clock.now());
  await loadFormSubject(
    storage.database,
    { type: 'medicalHistory', clientId: client.id, recordId: client.id },
    'unused',
  );
  expect(await selectRecords(storage.database, '')).toEqual([client]);
});

test('an expired account can delete and restore a client', async () => {
  canEdit = false;
  await storage.writer.deleteRecord(client);
  expect(await countClients(storage.database)).toBe(0);
  await storage.writer.restoreClient(client.id);
  expect(await countClients(storage.database)).toBe(1);
});

test('an expired account cannot delete an entry', async () => {
  const form = await addConsent();
  canEdit = false;
  await expect(storage.writer.deleteRecord(form)).rejects.toMatchObject({ code: 'entitlement_expired' });
});

test('a draft cannot be completed in one step', async () => {
  await expect(
    storage.editRecord(await addConsent(), { ...CLIENT_SIGNATURE, ...PRO_SIGNATURE }),
  ).rejects.toMatchObject({ code: 'consent_locked' });
});

test("a consent's text freezes at the client's signature", async () => {
  const form = await storage.editRecord(await addConsent(), CLIENT_SIGNATURE);
  await expect(storage.editRecord(form, { ...PRO_SIGNATURE, body: 'Changed' })).rejects.toMatchObject({
    code: 'consent_locked',
  });
});

test('a completed consent cannot be deleted', async () => {
  const form = await storage.editRecord(
    await storage.editRecord(await addConsent(), CLIENT_SIGNATURE),
    PRO_SIGNATURE,
  );
  await expect(storage.writer.deleteRecord(form)).rejects.toMatchObject({ code: 'consent_locked' });
});

test('the client signs the text that she read, even if the draft changed meanwhile', async () => {
  const form = await addConsent();
  const displayedForm = await resolveConsentText(
    { ...storage, professional: { id: randomUUID(), name: 'Marta' } },
    form,
    client,
  );
  await storage.editRecord(form, { body: 'Changed on the tablet' });
  await signAsClient(storage, displayedForm, { strokes: [], png: new Uint8Array([1]) });
  expect((await findRecord(storage.database, form))?.data).toMatchObject({
    body: 'Ana Ruiz agrees.',
    professionalName: 'Marta',
  });
});

test('a deleted starter template stays deleted', async () => {
  const [starter, ...otherTemplates] = await listTemplates(storage.database, createTestLocalizer());
  await deleteTemplate(storage.writer, starter);
  expect(await listTemplates(storage.database, createTestLocalizer())).toEqual(otherTemplates);
});
