import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUSES, type ErrorResponse } from '~/models/api-errors';

import { HttpError } from './http-error';

/** Logs the type, code and call stack of an error. Its message is omitted, because it can quote record data. */
export function logError(logger: FastifyBaseLogger, error: unknown, summary: string): void {
  const rootCause = error instanceof Error && error.cause ? error.cause : error;
  const { name, code, message = '', stack = '' } = rootCause as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .slice(1)
    .map((frame) => frame.trim());
  logger.error({ error: { name, code, frames } }, summary);
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new HttpError('too_large', `The body limit is ${request.routeOptions.bodyLimit} bytes`);
  if (statusCode === 415) {
    return new HttpError(
      'unsupported_media',
      'Content-Type must be image/jpeg or image/png for media, otherwise application/json',
    );
  }
  if (statusCode < 500) return new HttpError('invalid_request', error.message);
  logError(request.log, error, 'Request failed');
  return new HttpError('server_error', 'Internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message } = toHttpError(error, request);
  // The rest of a refused upload is not read, so the connection cannot be reused.
  if (code === 'too_large') reply.header('Connection', 'close');
  return reply.status(ERROR_STATUSES[code]).send({ error: code, message } satisfies ErrorResponse);
}
