import type { FastifyInstance } from 'fastify';

import {
  refreshRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '~/models/auth';

import { createAccount, signInWithPassword } from '../auth/accounts';
import { enforceAttemptLimit } from '../auth/attempt-limits';
import { confirmPasswordReset, sendResetCode } from '../auth/password-reset';
import { endSession, refreshSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { logError } from '../error-handling';
import { parseRequest } from '../http-error';

/** Applies the per-IP limit that buildApp configures. */
const RATE_LIMITED = { config: { rateLimit: {} } };

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const pendingDeliveries = new Set<Promise<void>>();
  app.addHook('preClose', async () => {
    await Promise.all(pendingDeliveries);
  });

  app.post('/auth/signup', RATE_LIMITED, (request) =>
    createAccount(context, parseRequest(signUpRequestSchema, request.body)),
  );

  app.post('/auth/login', RATE_LIMITED, (request) =>
    signInWithPassword(context, parseRequest(signInRequestSchema, request.body)),
  );

  app.post('/auth/refresh', (request) =>
    refreshSession(context, parseRequest(refreshRequestSchema, request.body).refreshToken),
  );

  app.post('/auth/logout', async (request, reply) => {
    await endSession(context, parseRequest(refreshRequestSchema, request.body).refreshToken);
    return reply.status(204).send();
  });

  app.post('/auth/reset', RATE_LIMITED, async (request, reply) => {
    const body = parseRequest(resetRequestSchema, request.body);
    await enforceAttemptLimit(context, 'resetRequest', body.email);
    // Not awaited, so that neither the reply nor its timing reveals whether the address has an account.
    const delivery = sendResetCode(context, body)
      .catch((error: unknown) => logError(request.log, error, 'Reset code delivery failed'))
      .finally(() => pendingDeliveries.delete(delivery));
    pendingDeliveries.add(delivery);
    return reply.status(204).send();
  });

  app.post('/auth/reset/confirm', RATE_LIMITED, (request) =>
    confirmPasswordReset(context, parseRequest(resetConfirmRequestSchema, request.body)),
  );
}
