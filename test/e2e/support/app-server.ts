import serveStatic from '@fastify/static';

import { startDevServer } from '~/dev/server/dev-server';
import { openPostgresStorage } from '~/dev/server/dev-storage';
import type { CaughtMail } from '~/dev/server/mail-catcher';
import { registerPrintRoute } from '~/dev/server/print-route';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { createTestDatabase } from '~/test/support/test-database';

import { WEB_EXPORT_DIRECTORY } from './global-setup';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** The real API on a new PostgreSQL database. It also serves the web export. */
export async function startAppServer() {
  const mails: CaughtMail[] = [];
  const server = await startDevServer({
    storage: await openPostgresStorage(await createTestDatabase(), createTemporaryDirectory()),
    onMail: (mail) => mails.push(mail),
    authRequestsPerMinute: 100_000,
    registerRoutes(app) {
      registerPrintRoute(app);
      app.register(serveStatic, { root: WEB_EXPORT_DIRECTORY, wildcard: false, serveDotFiles: true });
      app.get('/*', (_request, reply) => reply.sendFile('index.html'));
    },
  });
  const { store } = server.context;
  const findAccountId = async (email: string) => (await store.findAccount('email', email))!.id;

  return {
    ...server,
    mails,
    listRecords: async (email: string) =>
      store.listRecords(await findAccountId(email), { after: 0, through: Number.MAX_SAFE_INTEGER }),
    async setTrialDaysLeft(email: string, dayCount: number) {
      const trialEndsAt = new Date(Date.now() + dayCount * 86_400_000 - 60_000);
      await store.withAccountLock(await findAccountId(email), (transaction) =>
        transaction.updateAccount({ trialEndsAt }),
      );
    },
  };
}
