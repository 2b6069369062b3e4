import { openServerClock } from '~/services/account/server-clock';
import { ApiError } from '~/services/api/api-error';
import { createSyncService, type SyncService } from '~/services/sync/sync-service';
import { summarizeSync } from '~/services/sync/sync-status';
import { openTestStorage } from '~/test/support/test-storage';

const pullRecords = jest.fn();
let sync: SyncService;

beforeEach(async () => {
  jest.useFakeTimers();

  pullRecords.mockReset();
  const storage = await openTestStorage();
  sync = await createSyncService({
    ...storage,
    clock: await openServerClock(storage.database, storage.clock),
    api: { pullRecords },
    isNewAccount: true,
  });
});

afterEach(() => jest.useRealTimers());

test('failures are retried with growing delays', async () => {
  const callTimes: number[] = [];
  pullRecords.mockImplementation(async () => {
    callTimes.push(Date.now());
    throw new ApiError('unreachable', 'No network');
  });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sync.start();
  await jest.advanceTimersByTimeAsync(30_000);
  jest.restoreAllMocks();
  expect(callTimes.map((time) => time - callTimes[0])).toEqual([0, 2000, 6000, 14_000, 30_000]);
});

test('a slow call reports offline before it fails', async () => {
  pullRecords.mockReturnValue(new Promise(() => undefined));
  sync.start();
  await jest.advanceTimersByTimeAsync(6000);
  expect(summarizeSync(sync.status.getState())).toBe('offline');
});
