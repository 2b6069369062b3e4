import type { AppRecord } from '~/models/records';
import { findOverlaps } from '~/services/queries/appointments';
import { readClientVisits } from '~/services/queries/clients';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';

let storage: TestStorage;
let client: AppRecord<'client'>;
const addAppointment = (startAt: string, status = 'scheduled') =>
  storage.addRecord('appointment', client.id, { startAt, status, durationMin: 60, type: 'consultation' });
const countOverlaps = async (startAt: string) =>
  (await findOverlaps(storage.database, { startAt, durationMin: 30 }, null)).length;

beforeEach(async () => {
  storage = await openTestStorage();
  client = await storage.addClient();
});

test.each([
  ['10:15', 'scheduled', 1],
  ['11:00', 'scheduled', 0],
  ['09:30', 'scheduled', 0],
  ['10:15', 'cancelled', 0],
])('a slot at %s against a %s 10:00 appointment has %i overlaps', async (time, status, expectedCount) => {
  await addAppointment('2027-01-08T11:00:00+01:00', status);
  expect(await countOverlaps(`2027-01-08T${time}:00Z`)).toBe(expectedCount);
});

test("a deleted client's appointment does not overlap", async () => {
  await addAppointment('2027-01-08T10:00:00Z');
  await storage.writer.deleteRecord(client);
  expect(await countOverlaps('2027-01-08T10:15:00Z')).toBe(0);
});

test('the last visit is the latest past consultation or done appointment', async () => {
  await storage.addRecord('consultation', client.id, { at: '2026-11-01T10:00:00Z' });
  await addAppointment('2026-12-01T10:00:00Z', 'done');
  await addAppointment('2026-12-20T10:00:00Z', 'no_show');
  await storage.writer.deleteRecord(
    await storage.addRecord('consultation', client.id, { at: '2026-12-24T10:00:00Z' }),
  );
  expect((await readClientVisits(storage.database, client.id, storage.clock.now())).lastVisitAt).toBe(
    '2026-12-01T10:00:00.000Z',
  );
});

test('the next appointment is the earliest one that is still scheduled', async () => {
  await addAppointment('2027-01-09T10:00:00Z', 'cancelled');
  await addAppointment('2027-01-19T10:00:00Z');
  await addAppointment('2027-02-01T10:00:00Z');
  expect((await readClientVisits(storage.database, client.id, storage.clock.now())).nextAppointmentAt).toBe(
    '2027-01-19T10:00:00.000Z',
  );
});
