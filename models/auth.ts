import { z } from 'zod';

import type { Instant } from '~/models/dates';
import { isEmailAddress, requireText, shortText, withIssueCode } from '~/models/records/fields';

export const TRIAL_DAYS = 14;
export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 200;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_TTL_MINUTES = 15;

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const email = requireText(shortText.toLowerCase()).refine(isEmailAddress, withIssueCode('invalidEmail'));
const newPassword = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);
const currentPassword = requireText(z.string().max(PASSWORD_MAX_LENGTH));
const resetCode = requireText(shortText.overwrite((text) => text.replace(/[\s-]/g, '')));

export const signUpRequestSchema = z.object({ name: requireText(shortText), email, password: newPassword });
export const signInRequestSchema = z.object({ email, password: currentPassword });
export const refreshRequestSchema = z.object({ refreshToken: requireText(shortText) });
export const resetRequestSchema = z.object({ email, language: z.enum(LANGUAGES).default('en') });
export const resetConfirmRequestSchema = z.object({ email, code: resetCode, password: newPassword });
export const deleteAccountRequestSchema = z.object({ password: currentPassword });

export type SignUpRequest = z.output<typeof signUpRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;
export type ResetRequest = z.output<typeof resetRequestSchema>;
export type ResetConfirmRequest = z.output<typeof resetConfirmRequestSchema>;

/** The account as the server reports it. `trialEndsAt` is set by the server and cannot be synced. */
export interface Professional {
  id: string;
  email: string;
  name: string;
  businessName: string;
  licenseNo: string;
  createdAt: Instant;
  trialEndsAt: Instant;
}

/** Reply of POST /auth/refresh. */
export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** Reply of GET /account. */
export interface AccountResponse {
  professional: Professional;
  serverTime: Instant;
}

/** Reply of POST /auth/signup, /auth/login and /auth/reset/confirm. */
export type SessionResponse = TokenPair & AccountResponse;
