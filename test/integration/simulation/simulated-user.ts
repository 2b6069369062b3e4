import type { Random } from '~/dev/sample-data/random';
import { getMediaIds } from '~/models/media';
import type { AppRecord, RecordType } from '~/models/records';
import { findRecord, selectRecords } from '~/services/db/record-queries';

import type { SimulatedDevice } from './simulated-device';

type App = SimulatedDevice['app'];
type Target = Pick<AppRecord, 'type' | 'id' | 'clientId'>;

const IS_REACHABLE =
  "(type = 'client' OR client_id NOT IN (SELECT id FROM records WHERE deleted_at IS NOT NULL))";

/**
 * Makes random edits, each with a unique marker as its value, and tracks what must still exist at the end: every
 * marker that she did not replace or remove while she could see it.
 */
export function createSimulatedUser(random: Random) {
  const expectedMarkers = new Set<string>();
  const completedConsents: object[] = [];
  const deletedEntryIds = new Set<string>();

  function createMarker(): string {
    const marker = `marker-${random.nextId()}`;
    expectedMarkers.add(marker);
    return marker;
  }

  async function pickRecord<Type extends RecordType>(app: App, type: Type, condition = 'deleted_at IS NULL') {
    const records = await selectRecords<Type>(
      app.database,
      `WHERE type = ? AND ${condition} AND ${IS_REACHABLE} ORDER BY id`,
      [type],
    );
    return records.length > 0 ? random.pickItem(records) : null;
  }

  async function addFile(app: App, clientId: string, kind: 'photo' | 'signature'): Promise<string> {
    const id = createMarker();
    await app.media.addMedia({ id, clientId, kind, bytes: new TextEncoder().encode(id) });
    return id;
  }

  async function replaceText(app: App, { type, id, clientId }: Target, field: string, otherChanges = {}) {
    expectedMarkers.delete((await findRecord(app.database, { type, id }))?.data[field]);
    await app.writer.saveRecord({
      type,
      id,
      clientId,
      changes: { ...otherChanges, [field]: createMarker() },
    });
  }

  async function pickOrCreateTarget(app: App, type: RecordType, clientId: string): Promise<Target> {
    return (
      (random.nextBoolean(0.8) && (await pickRecord(app, type))) || { type, id: random.nextId(), clientId }
    );
  }

  async function editHistory(app: App, clientId: string) {
    await replaceText(
      app,
      { type: 'medicalHistory', id: clientId, clientId },
      random.pickItem(['allergies', 'medications']),
    );
  }

  async function editNote(app: App, clientId: string) {
    await replaceText(app, await pickOrCreateTarget(app, 'progressNote', clientId), 'text', {
      date: '2027-01-07',
    });
  }

  async function editPhotos(app: App, clientId: string) {
    const target = await pickOrCreateTarget(app, 'facialAssessment', clientId);
    const photoIds: string[] = [...((await findRecord(app.database, target))?.data.photoIds ?? [])];
    if (photoIds.length > 0 && random.nextBoolean(0.3)) expectedMarkers.delete(photoIds.shift()!);
    else photoIds.push(await addFile(app, target.clientId!, 'photo'));
    await app.writer.saveRecord({ ...target, changes: { date: '2027-01-07', photoIds } });
  }

  async function advanceConsent(app: App, clientId: string) {
    const form = await pickRecord(
      app,
      'consentForm',
      "deleted_at IS NULL AND data ->> 'status' <> 'completed'",
    );
    if (!form || (form.data.status === 'draft' && random.nextBoolean(0.3))) {
      const target = form ?? { type: 'consentForm' as const, id: random.nextId(), clientId };
      await app.writer.saveRecord({
        ...target,
        changes: { title: 'Peel', procedure: 'Peel', body: random.nextId() },
      });
      return;
    }
    const signatureId = await addFile(app, form.clientId!, 'signature');
    if (form.data.status === 'draft') {
      await app.writer.saveRecord({
        ...form,
        changes: { status: 'client_signed', clientSignatureId: signatureId },
      });
    } else {
      completedConsents.push(
        (
          await app.writer.saveRecord({
            ...form,
            changes: { status: 'completed', proSignatureId: signatureId },
          })
        ).data,
      );
    }
  }

  async function dismissConflict(app: App) {
    const history = await pickRecord(app, 'medicalHistory');
    const [dismissed, ...conflicts] = history?.data.conflicts ?? [];
    if (!history || !dismissed) return;
    expectedMarkers.delete(dismissed.value as string);
    await app.writer.saveRecord({ ...history, changes: { conflicts } });
  }

  async function deleteEntry(app: App) {
    const type = random.pickItem(['progressNote', 'consentForm'] as const);
    const entry = await pickRecord(app, type, "deleted_at IS NULL AND data ->> 'status' IS NOT 'completed'");
    if (!entry) return;
    await app.writer.deleteRecord(entry);
    for (const signatureId of getMediaIds(entry.data)) expectedMarkers.delete(signatureId);
    if (type === 'progressNote') deletedEntryIds.add(entry.id);
  }

  const deleteClient = (app: App, clientId: string) =>
    app.writer.deleteRecord({ type: 'client', id: clientId });

  const actions = [
    editHistory,
    editHistory,
    editNote,
    editPhotos,
    advanceConsent,
    advanceConsent,
    dismissConflict,
    deleteEntry,
    deleteClient,
  ];

  async function performAction(app: App): Promise<void> {
    const client = await pickRecord(app, 'client', 'TRUE');
    if (client?.deletedAt) return app.writer.restoreClient(client.id);
    if (client) return random.pickItem(actions)(app, client.id);
    const id = random.nextId();
    await replaceText(app, { type: 'client', id, clientId: id }, 'lastName', { firstName: 'Ana' });
  }

  return { performAction, expectedMarkers, completedConsents, deletedEntryIds };
}
