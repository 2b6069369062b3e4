import { randomUUID } from 'node:crypto';

import type { PushResult, SyncRecord } from '~/models/sync/wire';

export const TEST_PASSWORD = 'correct horse battery';

interface RequestOptions {
  token?: string;
  json?: unknown;
  body?: string | Uint8Array;
  contentType?: string;
}

/** Calls the API without the app's own client, so that tests see the wire format. */
export async function callApi(
  baseUrl: string,
  route: string,
  { token, json, body, contentType }: RequestOptions = {},
) {
  const [method, path] = route.split(' ');
  const content = json === undefined ? body : JSON.stringify(json);
  const response = await fetch(baseUrl + path, {
    method,
    body: content as BodyInit,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(content !== undefined && { 'Content-Type': contentType ?? 'application/json' }),
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

export function createUniqueEmail(): string {
  return `marta.${randomUUID().slice(0, 8)}@example.test`;
}

/** Signs up a new account and returns calls authorized as it. */
export async function signUpUser(baseUrl: string, email = createUniqueEmail()) {
  const { body: session } = await callApi(baseUrl, 'POST /auth/signup', {
    json: { name: 'Marta Vidal', email, password: TEST_PASSWORD },
  });
  const call = (route: string, options?: RequestOptions) =>
    callApi(baseUrl, route, { token: session.accessToken, ...options });

  return {
    email,
    session,
    call,
    pushRecords: async (records: unknown[], options = {}): Promise<PushResult[]> =>
      (await call('POST /sync', { json: { records, ...options } })).body.results,
    uploadMedia: (id: string, body: Uint8Array, contentType = 'image/jpeg') =>
      call(`PUT /media/${id}`, { body, contentType }),
    async pullAllRecords(): Promise<SyncRecord[]> {
      const records: SyncRecord[] = [];
      for (let page = { version: 0, hasMore: true, records: [] }; page.hasMore;) {
        page = (await call(`GET /sync?since=${page.version}`)).body;
        records.push(...page.records);
      }
      return records;
    },
  };
}

export type TestUser = Awaited<ReturnType<typeof signUpUser>>;
