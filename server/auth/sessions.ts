import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { TokenPair } from '~/models/auth';

import type { ServerContext } from '../context';
import { HttpError } from '../http-error';
import type { AccountTransaction, Token } from '../store/store';
import { computeSha256, generateToken } from './secrets';

const ACCESS_TOKEN_TTL_MS = millisecondsInHour;
export const REFRESH_TOKEN_TTL_MS = 180 * millisecondsInDay;

function isWithinTtl(token: Token, ttlMs: number, now: Date): boolean {
  return now.getTime() - token.issuedAt.getTime() < ttlMs;
}

/** Issues the first token pair of a new session, or the successor of `predecessor`. */
export async function issueTokens(
  transaction: AccountTransaction,
  now: Date,
  predecessor?: Token,
): Promise<TokenPair> {
  const pair = { accessToken: generateToken(), refreshToken: generateToken() };
  await transaction.insertToken({
    accessHash: computeSha256(pair.accessToken),
    refreshHash: computeSha256(pair.refreshToken),
    accountId: transaction.account.id,
    sessionId: predecessor?.sessionId ?? randomUUID(),
    generation: predecessor ? predecessor.generation + 1 : 0,
    issuedAt: now,
  });
  return pair;
}

/** Returns the id of the account that owns the bearer token in an Authorization header. */
export async function authenticateRequest(
  { store, clock }: ServerContext,
  authorization = '',
): Promise<string> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const token = accessToken ? await store.findToken('accessHash', computeSha256(accessToken)) : null;
  if (!token || !isWithinTtl(token, ACCESS_TOKEN_TTL_MS, clock.now())) {
    throw new HttpError('invalid_token', 'The access token is missing, unknown or expired');
  }
  return token.accountId;
}

/** The presented token stays valid until a successor is presented, so a lost reply does not end the session. */
async function issueSuccessor({ store, clock }: ServerContext, refreshHash: string): Promise<TokenPair> {
  const invalidTokenError = new HttpError('invalid_token', 'The refresh token is unknown or expired');
  const token = await store.findToken('refreshHash', refreshHash);
  if (!token || !isWithinTtl(token, REFRESH_TOKEN_TTL_MS, clock.now())) throw invalidTokenError;

  return store.withAccountLock(token.accountId, async (transaction) => {
    const sessionTokens = (await transaction.listTokens()).filter(
      (other) => other.sessionId === token.sessionId,
    );
    // A password reset can revoke the token between the lookup and the lock.
    if (!sessionTokens.some((other) => other.refreshHash === refreshHash)) throw invalidTokenError;
    await transaction.deleteTokens(
      sessionTokens.filter(
        (other) => other.generation <= token.generation && other.refreshHash !== refreshHash,
      ),
    );
    return issueTokens(transaction, clock.now(), token);
  });
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const refreshHash = computeSha256(refreshToken);
  try {
    return await issueSuccessor(context, refreshHash);
  } catch (error) {
    // Checked last, so that it also covers a deletion during this request.
    throw (await context.store.isDeletedAccountToken(refreshHash))
      ? new HttpError('account_deleted', 'The account was deleted')
      : error;
  }
}

export async function endSession({ store }: ServerContext, refreshToken: string): Promise<void> {
  const token = await store.findToken('refreshHash', computeSha256(refreshToken));
  if (!token) return;
  await store.withAccountLock(token.accountId, async (transaction) => {
    const accountTokens = await transaction.listTokens();
    await transaction.deleteTokens(accountTokens.filter((other) => other.sessionId === token.sessionId));
  });
}
