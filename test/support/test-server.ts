import { startDevServer } from '~/dev/server/dev-server';
import { openPostgresStorage, type ServerStorage } from '~/dev/server/dev-storage';
import type { CaughtMail } from '~/dev/server/mail-catcher';
import { createMemoryMediaStorage } from '~/dev/server/memory-media-storage';
import { createMemoryState } from '~/dev/server/memory-state';
import { createMemoryStore } from '~/dev/server/memory-store';
import { runMaintenance } from '~/server/maintenance';

import { callApi, signUpUser, TEST_PASSWORD, type TestUser } from './api-client';
import { createTemporaryDirectory } from './temporary-directory';
import { createTestDatabase } from './test-database';
import { createTestClock } from './test-platform';
import { waitUntil } from './wait';

export async function createMemoryStorage(): Promise<ServerStorage> {
  const state = createMemoryState();
  return { store: createMemoryStore(state), mediaStorage: createMemoryMediaStorage(state) };
}

export async function createPostgresStorage(): Promise<ServerStorage> {
  return openPostgresStorage(await createTestDatabase(), createTemporaryDirectory());
}

/** The contract suite runs once for each entry. */
export const STORAGE_FACTORIES = [
  ['PostgreSQL', createPostgresStorage],
  ['the stand-in', createMemoryStorage],
] as const;

/** The API on a loopback port, with a real SMTP server and a clock that the test controls. */
export async function startTestServer(storage: ServerStorage, options = {}) {
  const clock = createTestClock();
  const mails: CaughtMail[] = [];
  const server = await startDevServer({
    storage,
    clock,
    onMail: (mail) => mails.push(mail),
    authRequestsPerMinute: 100_000,
    ...options,
  });
  const call = (route: string, requestOptions?: Parameters<typeof callApi>[2]) =>
    callApi(server.url, route, requestOptions);

  /** Removes and returns the next mail to `email`. */
  async function takeMail(email: string) {
    const mail = await waitUntil(() => mails.find(({ to }) => to === email));
    mails.splice(mails.indexOf(mail), 1);
    return { ...mail, code: /\d{8}/.exec(mail.text)![0] };
  }

  return {
    ...server,
    clock,
    call,
    takeMail,
    signUp: (email?: string) => signUpUser(server.url, email),
    signIn: (email: string, password = TEST_PASSWORD) =>
      call('POST /auth/login', { json: { email, password } }),
    /** Moves the clock, runs maintenance and renews the user's access token. */
    async advanceDays(dayCount: number, user?: TestUser) {
      clock.advanceTime(dayCount * 86_400_000);
      await runMaintenance(server.context, { onError: (error) => Promise.reject(error) });
      if (user) Object.assign(user.session, (await call('POST /auth/refresh', { json: user.session })).body);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Registers hooks that provide one server for the enclosing suite and a new user for each test. */
export function registerServerFixture(createStorage: () => Promise<ServerStorage>) {
  const fixture = {} as { server: TestServer; user: TestUser };
  beforeAll(async () => {
    fixture.server = await startTestServer(await createStorage());
  });
  beforeEach(async () => {
    fixture.user = await fixture.server.signUp();
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}
