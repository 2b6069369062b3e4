import { createRandom, type Random } from '~/dev/sample-data/random';
import { createMemoryState } from '~/dev/server/memory-state';
import { createMemoryStore } from '~/dev/server/memory-store';
import { selectRecords } from '~/services/db/record-queries';
import { summarizeSync } from '~/services/sync/sync-status';
import { createTestClock } from '~/test/support/test-platform';

import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';
import { createSimulatedUser } from './simulated-user';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 25);
const STEP_COUNT = 150;
const DAY_MS = 86_400_000;

async function syncWithFaults(
  device: SimulatedDevice,
  random: Random,
  performAction: () => Promise<void>,
): Promise<void> {
  const { conditions } = device;
  conditions.faultProbability = 0.08;
  conditions.duringCall = async () => {
    await device.app.database.query('SELECT 1');
    conditions.faultProbability = 0;
    if (!conditions.hasCrashed && random.nextBoolean(0.15)) await performAction();
    conditions.faultProbability = 0.08;
  };
  await device.app.sync.syncNow();
  Object.assign(conditions, { faultProbability: 0, duringCall: async () => {} });
  if (conditions.hasCrashed) await device.relaunch();
}

async function runSimulation(seed: number, editingDeviceCount: number) {
  const random = createRandom(seed);
  const context = { store: createMemoryStore(createMemoryState()), clock: createTestClock() };
  const server = { context, accountId: random.nextId(), files: new Map() };
  await context.store.insertAccount({ id: server.accountId, lastVersion: 0, epoch: random.nextId() });
  const devices = await Promise.all(Array.from({ length: 3 }, () => createSimulatedDevice(server, random)));
  const user = createSimulatedUser(random);

  for (let step = 0; step < STEP_COUNT; step++) {
    context.clock.advanceTime(random.nextInteger(0, 60_000));
    const device = random.pickItem(devices);
    const performAction = async () =>
      devices.indexOf(device) < editingDeviceCount ? user.performAction(device.app) : undefined;
    const percentile = random.nextInteger(1, 100);
    if (percentile <= 55) await performAction();
    else if (percentile <= 90) await syncWithFaults(device, random, performAction);
    else if (percentile <= 95) device.conditions.clockErrorMs = random.nextInteger(-3 * DAY_MS, 3 * DAY_MS);
    else await device.relaunch();
  }

  for (const device of [...devices, ...devices]) await device.app.sync.syncNow();
  const summaries = devices.map((device) => summarizeSync(device.app.sync.status.getState()));
  const replicas = await Promise.all(
    devices.map((device) => selectRecords(device.app.database, 'ORDER BY id, type')),
  );
  await Promise.all(devices.map((device) => device.close()));
  return { ...user, summaries, replicas, records: replicas[0]! };
}

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices, seed %i',
  (seed) => {
    let outcome: Awaited<ReturnType<typeof runSimulation>>;

    beforeAll(async () => {
      outcome = await runSimulation(seed, 3);
    });

    test('every record and file is synced', () => {
      expect(outcome.summaries).toEqual(['synced', 'synced', 'synced']);
    });

    test('the devices converge', () => {
      expect(outcome.replicas).toEqual([outcome.records, outcome.records, outcome.records]);
    });

    test('no saved text, photo or signature vanishes without trace', () => {
      const content = JSON.stringify(outcome.records);
      expect([...outcome.expectedMarkers].filter((marker) => !content.includes(marker))).toEqual([]);
    });

    test('no completed consent changes', () => {
      const liveBodies = outcome.records
        .filter((record) => record.deletedAt === null)
        .map((record) => record.data);
      expect(liveBodies).toEqual(expect.arrayContaining(outcome.completedConsents));
    });

    test('no deleted note returns', () => {
      expect(
        outcome.records.filter(
          (record) => outcome.deletedEntryIds.has(record.id) && record.deletedAt === null,
        ),
      ).toEqual([]);
    });

    test('edits from a single device never conflict', async () => {
      const { records } = await runSimulation(seed, 1);
      expect(records.flatMap((record) => record.data.conflicts)).toEqual([]);
    });
  },
);
