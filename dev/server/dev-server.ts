import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { type AppOptions, buildApp } from '~/server/app';
import type { ServerContext } from '~/server/context';
import { createSmtpMailer } from '~/server/mail/mailer';

import type { ServerStorage } from './dev-storage';
import { type CaughtMail, startMailCatcher } from './mail-catcher';

interface DevServerOptions extends AppOptions {
  storage: ServerStorage;
  onMail: (mail: CaughtMail) => void;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  clock?: ServerContext['clock'];
  /** Adds routes that only the browser preview needs. */
  registerRoutes?: (app: FastifyInstance) => void;
}

/** Starts the real API over plain HTTP, with a mail catcher, and with CORS for the browser preview. */
export async function startDevServer({
  storage,
  onMail,
  host = '127.0.0.1',
  port = 0,
  clock,
  registerRoutes,
  ...appOptions
}: DevServerOptions) {
  const mailCatcher = await startMailCatcher(onMail);
  const context: ServerContext = {
    ...storage,
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Lozana <no-reply@lozana.test>'),
    clock: clock ?? { now: () => new Date() },
  };
  const app = await buildApp(context, appOptions);
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 3600 });
  registerRoutes?.(app);
  await app.listen({ host, port });

  return {
    context,
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    async stop() {
      await app.close();
      await mailCatcher.stop();
    },
  };
}
