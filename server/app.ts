import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';

import { drainConnections } from './connection-draining';
import type { ServerContext } from './context';
import { handleError, logError } from './error-handling';
import { HttpError } from './http-error';
import { scheduleMaintenance } from './maintenance';
import { registerAccountRoutes } from './routes/account-routes';
import { registerAuthRoutes } from './routes/auth-routes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const DEFAULT_DRAIN_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

export interface AppOptions {
  tls?: { cert: Buffer; key: Buffer };
  /** The proxies whose X-Forwarded-For header is trusted. */
  proxyAddresses?: string[];
  /** Where JSON log lines go, and from which level. Without it nothing is logged. */
  log?: { stream: { write(line: string): void }; level: 'info' | 'error' };
  /** Per IP address and server process, on each of the sign-up, sign-in and reset routes. */
  authRequestsPerMinute?: number;
  /** How long closing the app waits for the requests in progress. */
  drainTimeoutMs?: number;
}

/** Logs the route pattern, so that no id, query string, header or body reaches the log. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

/** Builds the HTTP API. Listening starts the maintenance job; closing the app stops it and closes the store. */
export async function buildApp(context: ServerContext, options: AppOptions = {}): Promise<FastifyInstance> {
  const app: FastifyInstance = fastify({
    ...(options.tls && { https: options.tls }),
    trustProxy: options.proxyAddresses,
    logger: options.log && { ...options.log, serializers: { req: serializeRequest } },
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  await app.register(rateLimit, {
    global: false,
    max: options.authRequestsPerMinute ?? 60,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new HttpError('rate_limited', `The limit is ${max} requests per minute`),
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No such route');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    done();
  });

  let stopMaintenance: (() => Promise<void>) | undefined;
  app.addHook('onListen', (done) => {
    stopMaintenance = scheduleMaintenance(context, (error) => logError(app.log, error, 'Maintenance failed'));
    done();
  });
  app.addHook('preClose', (done) => {
    if (app.server.listening)
      drainConnections(app.server, options.drainTimeoutMs ?? DEFAULT_DRAIN_TIMEOUT_MS);
    done();
  });
  app.addHook('onClose', async () => {
    await stopMaintenance?.();
    await context.store.close();
  });

  app.register((scope, _options, done) => {
    scope.get('/health', async () => {
      await context.store.checkConnection().catch(() => {
        throw new HttpError('unavailable', 'The database does not answer');
      });
      return { status: 'ok' };
    });
    registerAuthRoutes(scope, context);
    done();
  });
  app.register((scope, _options, done) => {
    registerAccountRoutes(scope, context);
    done();
  });
  return app;
}
