import type { TokenPair } from '~/models/auth';

import { hasErrorCode } from './api-error';
import { createAuthApi } from './auth-api';
import type { ApiRequest, Transport } from './transport';

export type SessionEndReason = 'invalid_token' | 'account_deleted';

export interface AuthorizationOptions {
  tokens: TokenPair;
  /** The new tokens are used only after this has stored them. */
  onTokensRefreshed: (tokens: TokenPair) => Promise<void>;
  /** Called only when a refresh gets a 401, never for a timeout or a 5xx. */
  onSessionEnded: (reason: SessionEndReason) => void;
}

/** Adds the access token to each request, and refreshes it once when the server rejects it. */
export function createAuthorizedTransport(transport: Transport, options: AuthorizationOptions) {
  const abortController = new AbortController();
  const sendAbortable: Transport = (request) => transport({ ...request, signal: abortController.signal });
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    const refreshedTokens = await createAuthApi(sendAbortable)
      .refreshTokens(tokens.refreshToken)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'invalid_token', 'account_deleted')) options.onSessionEnded(error.code);
        throw error;
      });
    await options.onTokensRefreshed(refreshedTokens);
    tokens = refreshedTokens;
  }

  function sendWithToken<Body>(request: ApiRequest): Promise<Body> {
    return sendAbortable({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` },
    });
  }

  async function sendRequest<Body = void>(request: ApiRequest): Promise<Body> {
    const usedTokens = tokens;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
    }
    if (tokens === usedTokens) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return sendWithToken(request);
  }

  return {
    sendRequest,
    getRefreshToken: () => tokens.refreshToken,
    abortRequests: () => abortController.abort(),
  };
}
