import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import {
  type AccountResponse,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
  TRIAL_DAYS,
} from '~/models/auth';
import type { RecordData } from '~/models/records';

import type { ServerContext } from '../context';
import { createMissingAccountError, HttpError } from '../http-error';
import { deleteAccountFiles } from '../media/media-files';
import type { Account, AccountTransaction } from '../store/store';
import { clearAttempts, enforceAttemptLimit } from './attempt-limits';
import { hashSecret, verifySecret } from './secrets';
import { issueTokens } from './sessions';

function createCredentialsError(): HttpError {
  return new HttpError('invalid_credentials', 'The e-mail address or the password is wrong');
}

export async function describeAccount(transaction: AccountTransaction, now: Date): Promise<AccountResponse> {
  const { id, email, name, createdAt, trialEndsAt } = transaction.account;
  const [record] = await transaction.findRecords([{ type: 'professional', id }]);
  const profile = record?.data as Partial<RecordData<'professional'>> | undefined;
  return {
    professional: {
      id,
      email,
      name: profile?.name ?? name,
      businessName: profile?.businessName ?? '',
      licenseNo: profile?.licenseNo ?? '',
      createdAt: createdAt.toISOString(),
      trialEndsAt: trialEndsAt.toISOString(),
    },
    serverTime: now.toISOString(),
  };
}

export async function startSession(transaction: AccountTransaction, now: Date): Promise<SessionResponse> {
  return { ...(await issueTokens(transaction, now)), ...(await describeAccount(transaction, now)) };
}

export async function createAccount(
  { store, clock }: ServerContext,
  request: SignUpRequest,
): Promise<SessionResponse> {
  const createdAt = clock.now();
  const account: Account = {
    id: randomUUID(),
    email: request.email,
    name: request.name,
    passwordHash: await hashSecret(request.password),
    createdAt,
    trialEndsAt: new Date(createdAt.getTime() + TRIAL_DAYS * millisecondsInDay),
    lastVersion: 0,
    epoch: randomUUID(),
    resetCodeHash: null,
    resetCodeExpiresAt: null,
    resetAttemptCount: 0,
  };
  if (!(await store.insertAccount(account)))
    throw new HttpError('email_taken', 'An account with this e-mail address exists');
  return store.withAccountLock(account.id, (transaction) => startSession(transaction, clock.now()));
}

async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<Account> {
  await enforceAttemptLimit(context, 'password', email);
  const account = await context.store.findAccount('email', email);
  const isPasswordValid = await verifySecret(account?.passwordHash, password);
  if (!account || !isPasswordValid) throw createCredentialsError();
  await clearAttempts(context, 'password', email);
  return account;
}

export async function signInWithPassword(
  context: ServerContext,
  request: SignInRequest,
): Promise<SessionResponse> {
  const account = await verifyCredentials(context, request);
  return context.store.withAccountLock(account.id, (transaction) => {
    // A reset can change the password between the verification and the lock.
    if (transaction.account.passwordHash !== account.passwordHash) throw createCredentialsError();
    return startSession(transaction, context.clock.now());
  });
}

export async function deleteAccount(
  context: ServerContext,
  accountId: string,
  password: string,
): Promise<void> {
  const account = await context.store.findAccount('id', accountId);
  if (!account) throw createMissingAccountError();
  await verifyCredentials(context, { email: account.email, password });
  await clearAttempts(context, 'resetRequest', account.email);
  await context.store.withAccountLock(accountId, (transaction) => transaction.deleteAccount());
  await deleteAccountFiles(context, accountId);
}
