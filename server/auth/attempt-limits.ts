import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../context';
import { HttpError } from '../http-error';
import { computeSha256 } from './secrets';

/** Limits per e-mail address. They are counted in the store, so all server processes share them. */
const ATTEMPT_LIMITS = {
  password: { maxAttempts: 10, windowMinutes: 15 },
  resetRequest: { maxAttempts: 5, windowMinutes: 60 },
};

type AttemptKind = keyof typeof ATTEMPT_LIMITS;

function buildCounterKey(kind: AttemptKind, email: string): string {
  return computeSha256(`${kind}:${email}`);
}

export async function enforceAttemptLimit(
  { store, clock }: ServerContext,
  kind: AttemptKind,
  email: string,
): Promise<void> {
  const { maxAttempts, windowMinutes } = ATTEMPT_LIMITS[kind];
  const now = clock.now();
  const count = await store.incrementAttemptCount(buildCounterKey(kind, email), {
    now,
    expiresAt: addMinutes(now, windowMinutes),
  });
  if (count > maxAttempts) {
    throw new HttpError(
      'rate_limited',
      `The limit is ${maxAttempts} attempts in ${windowMinutes} minutes per address`,
    );
  }
}

export function clearAttempts({ store }: ServerContext, kind: AttemptKind, email: string): Promise<void> {
  return store.clearAttemptCount(buildCounterKey(kind, email));
}
