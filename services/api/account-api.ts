import type { AccountResponse } from '~/models/auth';
import { MEDIA_CONTENT_TYPES, type MediaKind } from '~/models/media';
import type { PullRequest, PullResponse, PushRequest, PushResponse } from '~/models/sync/wire';

import { type AuthorizationOptions, createAuthorizedTransport } from './authorized-transport';
import type { Transport } from './transport';

/** Long enough for a full page or a photo on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type AccountApi = ReturnType<typeof createAccountApi>;

/** The calls made on behalf of the signed-in account. */
export function createAccountApi(transport: Transport, options: AuthorizationOptions) {
  const { sendRequest, getRefreshToken, abortRequests } = createAuthorizedTransport(transport, options);
  const timeout = TRANSFER_TIMEOUT_MS;

  return {
    getRefreshToken,
    abortRequests,
    getAccount: () => sendRequest<AccountResponse>({ method: 'GET', url: '/account' }),
    deleteAccount: (password: string) =>
      sendRequest({ method: 'DELETE', url: '/account', data: { password } }),
    pushRecords: (data: PushRequest) =>
      sendRequest<PushResponse>({ method: 'POST', url: '/sync', data, timeout }),
    pullRecords: (params: PullRequest) =>
      sendRequest<PullResponse>({ method: 'GET', url: '/sync', params, timeout }),

    uploadMedia: (id: string, kind: MediaKind, bytes: Uint8Array) =>
      sendRequest({
        method: 'PUT',
        url: `/media/${id}`,
        // For a typed array, axios sends the whole underlying buffer. The copy's buffer has the exact size.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': MEDIA_CONTENT_TYPES[kind] },
        timeout,
      }),

    downloadMedia: async (id: string): Promise<Uint8Array> =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>({
          method: 'GET',
          url: `/media/${id}`,
          responseType: 'arraybuffer',
          timeout,
        }),
      ),
  };
}
