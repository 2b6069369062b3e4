import type { ServerErrorCode } from '~/models/api-errors';

/** Every way a call can fail. `unreachable` and `timeout` mean that no reply arrived. */
export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
