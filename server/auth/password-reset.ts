import { addMinutes } from 'date-fns/addMinutes';

import {
  RESET_CODE_TTL_MINUTES,
  type ResetConfirmRequest,
  type ResetRequest,
  type SessionResponse,
} from '~/models/auth';

import type { ServerContext } from '../context';
import { HttpError } from '../http-error';
import { buildResetMessage } from '../mail/reset-message';
import { startSession } from './accounts';
import { clearAttempts } from './attempt-limits';
import { generateResetCode, hashSecret, verifySecret } from './secrets';

const MAX_CODE_ATTEMPTS = 5;

/** Replaces the account's reset code and mails it. Does nothing for an unknown address. */
export async function sendResetCode(
  { store, mailer, clock }: ServerContext,
  { email, language }: ResetRequest,
): Promise<void> {
  const account = await store.findAccount('email', email);
  if (!account) return;
  const code = generateResetCode();
  const resetCodeHash = await hashSecret(code);
  const resetCodeExpiresAt = addMinutes(clock.now(), RESET_CODE_TTL_MINUTES);
  await store.withAccountLock(account.id, (transaction) =>
    transaction.updateAccount({ resetCodeHash, resetCodeExpiresAt, resetAttemptCount: 0 }),
  );
  await mailer.sendMail({ to: account.email, ...buildResetMessage(language, code) });
}

/** Counts one attempt and returns the hash to verify against, or null when no code is usable. */
function consumeCodeAttempt({ store, clock }: ServerContext, accountId: string): Promise<string | null> {
  return store.withAccountLock(accountId, async (transaction) => {
    const { resetCodeHash, resetCodeExpiresAt, resetAttemptCount } = transaction.account;
    const hasExpired = resetCodeExpiresAt === null || resetCodeExpiresAt <= clock.now();
    if (hasExpired || resetAttemptCount >= MAX_CODE_ATTEMPTS) return null;
    await transaction.updateAccount({ resetAttemptCount: resetAttemptCount + 1 });
    return resetCodeHash;
  });
}

/** Sets the new password, ends every session and starts a new one. */
export async function confirmPasswordReset(
  context: ServerContext,
  request: ResetConfirmRequest,
): Promise<SessionResponse> {
  const invalidCodeError = new HttpError('invalid_code', 'The code is wrong, expired or already used');
  const account = await context.store.findAccount('email', request.email);
  const codeHash = account && (await consumeCodeAttempt(context, account.id));
  const isCodeValid = await verifySecret(codeHash, request.code);
  if (!account || !isCodeValid) throw invalidCodeError;

  const passwordHash = await hashSecret(request.password);
  await clearAttempts(context, 'password', account.email);
  return context.store.withAccountLock(account.id, async (transaction) => {
    // A concurrent request can use the code first.
    if (transaction.account.resetCodeHash !== codeHash) throw invalidCodeError;
    await transaction.updateAccount({ passwordHash, resetCodeHash: null, resetCodeExpiresAt: null });
    await transaction.deleteTokens(await transaction.listTokens());
    return startSession(transaction, context.clock.now());
  });
}
