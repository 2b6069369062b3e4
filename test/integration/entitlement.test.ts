import type { Billing } from '~/services/billing';
import { createTestDevice, dropRequest, forwardRequest, type TestDevice } from '~/test/support/test-device';
import { createMemoryStorage, registerServerFixture } from '~/test/support/test-server';
import { waitUntil } from '~/test/support/wait';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const fixture = registerServerFixture(createMemoryStorage);
const getStoreEntitlement = jest.fn();
let phone: TestDevice;

beforeEach(async () => {
  getStoreEntitlement.mockResolvedValue('expired');
  phone = createTestDevice(fixture.server.url, { getEntitlement: getStoreEntitlement } as unknown as Billing);
  await phone.signIn(fixture.user.email);
  phone.intercept = dropRequest;
});

afterEach(() => phone.close());

async function relaunchAfter(durationMs: number) {
  phone.platform.clock.advanceTime(durationMs);
  await phone.restart();
  return phone.getAccount().entitlement.checkSubscription();
}

test('day 14 is still in the trial, without a network', async () => {
  expect(await relaunchAfter(14 * DAY_MS - MINUTE_MS)).toBe('trial');
  expect(phone.getAccount().entitlement.status.getState().trialDaysLeft).toBe(1);
});

test('day 15 locks editing, even while the app stays open', async () => {
  phone.platform.clock.advanceTime(14 * DAY_MS);
  await expect(phone.addClient()).rejects.toMatchObject({ code: 'entitlement_expired' });
});

test('turning the clock back does not reopen an ended trial', async () => {
  await relaunchAfter(15 * DAY_MS);
  expect(await relaunchAfter(-10 * DAY_MS)).toBe('expired');
});

test('turning the clock back does not pause the trial', async () => {
  await relaunchAfter(13 * DAY_MS);
  await relaunchAfter(-100 * DAY_MS);
  expect(await relaunchAfter(2 * DAY_MS)).toBe('expired');
});

test('a clock set forward by mistake is corrected by the server', async () => {
  await relaunchAfter(365 * DAY_MS);
  phone.intercept = forwardRequest;
  await phone.syncNow();
  expect(phone.getAccount().entitlement.canEdit()).toBe(true);
});

test.each([
  ['3 days', 3 * DAY_MS, 'active'],
  ['3 days and a minute', 3 * DAY_MS + MINUTE_MS, 'expired'],
])(
  'after %s without an answer from the store, the entitlement is decided by the grace period',
  async (_label, offlineMs, expectedEntitlement) => {
    getStoreEntitlement.mockResolvedValue('active');
    await relaunchAfter(20 * DAY_MS);
    getStoreEntitlement.mockRejectedValue(new Error('The store is unreachable'));
    expect(await relaunchAfter(offlineMs)).toBe(expectedEntitlement);
  },
);

test('a subscription is noticed on resume', async () => {
  await relaunchAfter(20 * DAY_MS);
  getStoreEntitlement.mockResolvedValue('active');
  phone.platform.lifecycle.emitResume();
  expect(await waitUntil(phone.getAccount().entitlement.canEdit)).toBe(true);
});

test('edits made before the trial ended are still sent', async () => {
  await phone.addClient();
  await relaunchAfter(20 * DAY_MS);
  await fixture.server.advanceDays(20, fixture.user);
  phone.intercept = forwardRequest;
  await phone.syncNow();
  expect(await fixture.user.pullAllRecords()).toHaveLength(1);
});

test('a subscriber who returns after a week is not locked while the store is being asked', async () => {
  getStoreEntitlement.mockResolvedValue('active');
  await relaunchAfter(20 * DAY_MS);
  let answerCheck;
  getStoreEntitlement.mockReturnValue(new Promise((resolve) => (answerCheck = resolve)));
  phone.platform.clock.advanceTime(7 * DAY_MS);
  await phone.restart();
  expect(phone.getAccount().entitlement.canEdit()).toBe(true);
  answerCheck('active');
});
