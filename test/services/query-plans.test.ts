import { listTemplates } from '~/services/consent/templates';
import { findOverlaps, listAppointments, listUnsettledAppointments } from '~/services/queries/appointments';
import { listEntries, readClientFile } from '~/services/queries/client-file';
import { findSimilarClients, listDeletedClients, searchClients } from '~/services/queries/clients';
import { readUsedItems } from '~/services/queries/used-items';
import { listMissingMedia } from '~/services/sync/pending-work';
import { readPendingCounts } from '~/services/sync/sync-status';
import { createTestLocalizer } from '~/test/support/test-localizer';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';

const NOW = new Date('2027-01-07T10:00:00Z');

/** Partial indexes that hold only the rows a query needs. Reading one whole is not a scan of all records. */
const FULL_SCAN =
  /^SCAN (records|client|appointment)\b(?! USING (COVERING )?INDEX (active_clients|consultations_by_time|records_with_media))/;

test.each<[string, (storage: TestStorage) => Promise<unknown>]>([
  [
    'searchClients',
    ({ database }) => searchClients(database, { query: 'ana', offset: 0, limit: 40, now: NOW }),
  ],
  [
    'findSimilarClients',
    ({ database }) =>
      findSimilarClients(database, { id: 'id', firstName: 'Ana', lastName: 'Ruiz', phone: '612345678' }),
  ],
  ['listDeletedClients', ({ database }) => listDeletedClients(database)],
  ['readClientFile', ({ database }) => readClientFile(database, 'id', NOW)],
  ['listEntries', ({ database }) => listEntries(database, 'id')],
  ['listAppointments', ({ database }) => listAppointments(database, '2027-01-07', 8)],
  ['listUnsettledAppointments', ({ database }) => listUnsettledAppointments(database, '2027-01-07')],
  [
    'findOverlaps',
    ({ database }) => findOverlaps(database, { startAt: NOW.toISOString(), durationMin: 30 }, null),
  ],
  ['readUsedItems', ({ database }) => readUsedItems(database, 'id')],
  ['listTemplates', ({ database }) => listTemplates(database, createTestLocalizer())],
  ['readPendingCounts', ({ database }) => readPendingCounts(database)],
  ['listMissingMedia', ({ database }) => listMissingMedia(database)],
  ['deleteUnreferenced', ({ media }) => media.deleteUnreferenced(['id'])],
])('%s does not scan all records', async (_name, runQueries) => {
  const storage = await openTestStorage();
  const querySpy = jest.spyOn(storage.database, 'query');
  jest.spyOn(storage.database, 'runTransaction').mockImplementation((task) => task(storage.database));
  await runQueries(storage);

  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([sql, parameters]) =>
      storage.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => FULL_SCAN.test(step))).toEqual([]);
});
