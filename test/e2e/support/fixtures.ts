import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test as base } from '@playwright/test';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { seedSampleAccount } from '~/dev/sample-data/seed';
import { createUniqueEmail, signUpUser, TEST_PASSWORD } from '~/test/support/api-client';

import { type AppDriver, createAppDriver } from './app-driver';
import { type AppServer, startAppServer } from './app-server';

export { expect };

const MIDNIGHT_MARGIN_MS = 300_000;

interface Fixtures {
  /** Delays a test that could span midnight, because the sample data, the app and the test each read today's date. */
  stableDate: void;
  /** An address that has no account yet, unless the test also uses `newApp` or `sampleApp`. */
  email: string;
  /** Signed out. A console error, or a request to another host, fails the test. */
  app: AppDriver;
  /** Signed in to an empty account. */
  newApp: AppDriver;
  /** Signed in to the sample practice. */
  sampleApp: AppDriver;
  /** A second browser profile, signed out. */
  secondApp: AppDriver;
}

export const test = base.extend<Fixtures, { server: AppServer }>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  stableDate: [
    async ({ server: _server }, provide) => {
      const remainingMs = startOfTomorrow().getTime() - Date.now();
      if (remainingMs < MIDNIGHT_MARGIN_MS) await sleep(remainingMs + 1000);
      await provide();
    },
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  email: ({ server: _server }, provide) => provide(createUniqueEmail()),

  async app({ page, locale, server }, provide) {
    const problems: string[] = [];
    // Chromium itself logs each refused or unreachable request, which some tests cause on purpose.
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource') &&
        problems.push(message.text()),
    );
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'request',
      (request) =>
        request.url().startsWith('http') &&
        !request.url().startsWith(server.url) &&
        problems.push(request.url()),
    );
    await provide(createAppDriver(page, locale?.startsWith('es') ? 'es' : 'en'));
    expect(problems).toEqual([]);
  },

  async newApp({ app, server, email }, provide) {
    await signUpUser(server.url, email);
    await app.signIn(email);
    await provide(app);
  },

  async sampleApp({ app, server, email }, provide) {
    await seedSampleAccount(server.url, { email, password: TEST_PASSWORD });
    await app.signIn(email);
    await provide(app);
  },

  async secondApp({ browser }, provide) {
    const context = await browser.newContext();
    await provide(createAppDriver(await context.newPage()));
    await context.close();
  },
});
