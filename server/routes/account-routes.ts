import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { deleteAccountRequestSchema } from '~/models/auth';
import { MEDIA_CONTENT_TYPES } from '~/models/media';
import { mediaId, recordId } from '~/models/records/fields';
import { MAX_PUSH_BYTES, pullRequestSchema, pushRequestSchema } from '~/models/sync/wire';

import { deleteAccount, describeAccount } from '../auth/accounts';
import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError, parseRequest } from '../http-error';
import { openMedia, storeMedia } from '../media/media-files';
import { assertMediaSize } from '../media/receive-image';
import { softDeleteClient } from '../sync/deletion';
import { pullRecords } from '../sync/pull';
import { pushRecords } from '../sync/push';

declare module 'fastify' {
  interface FastifyRequest {
    /** The owner of the access token. Set on the routes of registerAccountRoutes. */
    accountId: string;
  }
}

const IMAGE_CONTENT_TYPES: string[] = Object.values(MEDIA_CONTENT_TYPES);
const clientParamsSchema = z.object({ id: recordId });
const mediaParamsSchema = z.object({ id: mediaId });

/** Registers the routes that need an access token. Each acts only on the token's account. */
export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', async (request) => {
    request.accountId = await authenticateRequest(context, request.headers.authorization);
  });
  // Leaves the body unread, so that the route can stream it.
  app.addContentTypeParser(IMAGE_CONTENT_TYPES, (_request, _body, done) => done(null));

  app.get('/account', (request) =>
    context.store.withAccountLock(request.accountId, (transaction) =>
      describeAccount(transaction, context.clock.now()),
    ),
  );

  app.delete('/account', async (request, reply) => {
    await deleteAccount(
      context,
      request.accountId,
      parseRequest(deleteAccountRequestSchema, request.body).password,
    );
    return reply.status(204).send();
  });

  app.get('/sync', (request) =>
    pullRecords(context, request.accountId, parseRequest(pullRequestSchema, request.query)),
  );

  app.post('/sync', { bodyLimit: MAX_PUSH_BYTES }, (request) =>
    pushRecords(context, request.accountId, parseRequest(pushRequestSchema, request.body)),
  );

  app.delete('/clients/:id', async (request, reply) => {
    await softDeleteClient(context, request.accountId, parseRequest(clientParamsSchema, request.params).id);
    return reply.status(204).send();
  });

  app.put('/media/:id', async (request, reply) => {
    const { id } = parseRequest(mediaParamsSchema, request.params);
    const contentType = request.headers['content-type'] ?? '';
    if (!IMAGE_CONTENT_TYPES.includes(contentType)) {
      throw new HttpError('unsupported_media', `Content-Type must be ${IMAGE_CONTENT_TYPES.join(' or ')}`);
    }
    assertMediaSize(Number(request.headers['content-length'] ?? 0));
    await storeMedia(context, request.accountId, { id, contentType, body: request.raw });
    return reply.status(204).send();
  });

  app.get('/media/:id', async (request, reply) => {
    const { entry, stream } = await openMedia(
      context,
      request.accountId,
      parseRequest(mediaParamsSchema, request.params).id,
    );
    return reply.type(entry.contentType).header('Content-Length', entry.byteCount).send(stream);
  });
}
