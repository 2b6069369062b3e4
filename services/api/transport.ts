import { type AxiosResponse, create as createAxios, isAxiosError } from 'axios';

import { ERROR_STATUSES, type ErrorResponse, type ServerErrorCode } from '~/models/api-errors';

import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 20_000;

/** For replies without a readable error body: binary downloads, and errors raised by a proxy. */
const CODES_BY_STATUS: Partial<Record<number, ServerErrorCode>> = {
  401: 'invalid_token',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  responseType?: 'arraybuffer';
  timeout?: number;
  signal?: AbortSignal;
}

/** Sends one request and returns the reply's body. Every failure is an ApiError. */
export type Transport = <Body = void>(request: ApiRequest) => Promise<Body>;

function convertErrorReply({ status, data }: AxiosResponse<Partial<ErrorResponse> | null>): ApiError {
  if (data?.error && ERROR_STATUSES[data.error] === status)
    return new ApiError(data.error, data.message ?? data.error);
  return new ApiError(CODES_BY_STATUS[status] ?? 'server_error', `HTTP status ${status}`);
}

export function createTransport(baseUrl: string): Transport {
  const client = createAxios({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async <Body>(request: ApiRequest) => {
    try {
      return (await client.request<Body>(request)).data;
    } catch (error) {
      if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
      if (error.response) throw convertErrorReply(error.response);
      throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
    }
  };
}

/** Returns `url` if it is an https address, otherwise null. The release app uses no other kind. */
export function parseHttpsUrl(url = ''): string | null {
  const trimmedUrl = url.trim();
  return /^https:\/\/[^\s/]+\S*$/i.test(trimmedUrl) ? trimmedUrl : null;
}
