import type {
  ResetConfirmRequest,
  ResetRequest,
  SessionResponse,
  SignInRequest,
  SignUpRequest,
  TokenPair,
} from '~/models/auth';

import type { Transport } from './transport';

/** The calls that need no access token. */
export function createAuthApi(sendRequest: Transport) {
  return {
    signUp: (data: SignUpRequest) =>
      sendRequest<SessionResponse>({ method: 'POST', url: '/auth/signup', data }),
    signIn: (data: SignInRequest) =>
      sendRequest<SessionResponse>({ method: 'POST', url: '/auth/login', data }),
    refreshTokens: (refreshToken: string) =>
      sendRequest<TokenPair>({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }),
    signOut: (refreshToken: string) =>
      sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } }),
    requestResetCode: (data: ResetRequest) => sendRequest({ method: 'POST', url: '/auth/reset', data }),
    confirmReset: (data: ResetConfirmRequest) =>
      sendRequest<SessionResponse>({ method: 'POST', url: '/auth/reset/confirm', data }),
  };
}
