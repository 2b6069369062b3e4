import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { RESET_CODE_LENGTH } from '~/models/auth';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Hashes a guessable secret with Argon2id. NFKC makes an accented password the same on every keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without a hash as with one, so that timing does not reveal which accounts exist. */
export async function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
