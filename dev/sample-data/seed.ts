import type { SignInRequest } from '~/models/auth';
import { MAX_PUSH_RECORDS, type PushedRecord } from '~/models/sync/wire';
import { createAccountApi } from '~/services/api/account-api';
import { createAuthApi } from '~/services/api/auth-api';
import { createTransport } from '~/services/api/transport';

import { addFeaturedClient, SAMPLE_PROFILE } from './featured-client';
import { addOtherClients } from './other-clients';
import { createPracticeBuilder, type PracticeBuilder } from './practice-builder';

export const SAMPLE_LOGIN = { email: 'marta@lozana.test', password: 'lozana-sample' };

/** Signs up an account and uploads a practice to it through the API. */
export async function seedAccount(
  apiUrl: string,
  login: SignInRequest,
  practice: PracticeBuilder,
): Promise<void> {
  const transport = createTransport(apiUrl);
  const session = await createAuthApi(transport).signUp({ ...login, name: SAMPLE_PROFILE.name });
  const api = createAccountApi(transport, {
    tokens: session,
    onTokensRefreshed: async () => undefined,
    onSessionEnded: () => undefined,
  });
  practice.addRecord('professional', null, SAMPLE_PROFILE, session.professional.id);

  for (let offset = 0; offset < practice.records.length; offset += MAX_PUSH_RECORDS) {
    const { results } = await api.pushRecords({
      records: practice.records.slice(offset, offset + MAX_PUSH_RECORDS),
    });
    const refusal = results.find((result) => result.reason !== undefined);
    if (refusal) throw new Error(`Invalid sample ${refusal.type}: ${refusal.reason}`);
  }
  for (const { id, kind, bytes } of practice.files) await api.uploadMedia(id, kind, await bytes);
}

/** Seeds the small sample practice and returns its records. */
export async function seedSampleAccount(
  apiUrl: string,
  login: SignInRequest,
  now = new Date(),
): Promise<PushedRecord[]> {
  const practice = createPracticeBuilder(now);
  addFeaturedClient(practice);
  addOtherClients(practice);
  await seedAccount(apiUrl, login, practice);
  return practice.records;
}
