import type { z } from 'zod';

import type { ServerErrorCode } from '~/models/api-errors';
import { formatIssues } from '~/models/sync/validate-pushed-record';

/** A failure to report to the caller. `message` is sent as it is. */
export class HttpError extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError('invalid_request', formatIssues(result.error.issues));
  return result.data;
}

/** For a request whose account was deleted after its token was checked. */
export function createMissingAccountError(): HttpError {
  return new HttpError('invalid_token', 'The account of this token does not exist');
}
