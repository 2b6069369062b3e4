/** The HTTP status of each error that the server reports. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_deleted: 401,
  not_found: 404,
  email_taken: 409,
  media_conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every 4xx and 5xx reply. */
export interface ErrorResponse {
  error: ServerErrorCode;
  message: string;
}
