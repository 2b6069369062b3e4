import { createTestDevice, type TestDevice } from './test-device';
import { createPostgresStorage, registerServerFixture } from './test-server';

/** Registers hooks that give each test a phone and a tablet, signed in to a new account on PostgreSQL. */
export function registerDeviceFixture() {
  const fixture = Object.assign(
    registerServerFixture(createPostgresStorage),
    {} as { phone: TestDevice; tablet: TestDevice },
  );
  beforeEach(async () => {
    fixture.phone = createTestDevice(fixture.server.url);
    fixture.tablet = createTestDevice(fixture.server.url);
    await fixture.phone.signIn(fixture.user.email);
    await fixture.tablet.signIn(fixture.user.email);
  });
  afterEach(() => Promise.all([fixture.phone.close(), fixture.tablet.close()]));
  return fixture;
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.syncNow();
}
