import { createStore } from 'zustand/vanilla';

import type { ResetConfirmRequest, SessionResponse, SignInRequest, SignUpRequest } from '~/models/auth';
import { createAccountApi } from '~/services/api/account-api';
import { createAuthApi } from '~/services/api/auth-api';
import type { SessionEndReason } from '~/services/api/authorized-transport';
import type { Transport } from '~/services/api/transport';
import type { Billing } from '~/services/billing';
import type { Platform } from '~/services/platform';
import { createTaskQueue } from '~/services/task-queue';

import { type Account, type AccountOptions, deleteAccountStorage, openAccount } from './account';
import {
  clearStoredSession,
  readStoredSession,
  type StoredSession,
  storeProfessional,
  storeTokens,
} from './stored-session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SessionEndReason; email?: string }
  | { status: 'signedIn'; account: Account; isNewAccount: boolean }
  | { status: 'storageFailed' };

export type Session = ReturnType<typeof createSession>;

/** Opens and closes the account on this device. Only account deletion removes its data. */
export function createSession(
  platform: Platform,
  { transport, billing }: { transport: Transport; billing: Billing | null },
) {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const authApi = createAuthApi(transport);
  // Transitions run one at a time, so that a sign-in never opens a database that is still closing.
  const enqueueTransition = createTaskQueue();

  function getOpenAccount(): Account | null {
    const current = state.getState();
    return current.status === 'signedIn' ? current.account : null;
  }

  function endSession(reason?: SessionEndReason): Promise<void> {
    return enqueueTransition(async () => {
      const account = getOpenAccount();
      if (!account) return;
      const { id, email } = account.professional;
      state.setState(
        { status: 'signedOut', reason, email: reason === 'invalid_token' ? email : undefined },
        true,
      );
      // After an account deletion the tokens go last, so that the server reports it again after a crash.
      if (reason !== 'account_deleted') await clearStoredSession(platform);
      await account.close();
      if (reason === 'account_deleted')
        await deleteAccountStorage(platform, id).then(() => clearStoredSession(platform));
    });
  }

  async function openSession(
    { professional, tokens }: StoredSession,
    options: Pick<AccountOptions, 'isNewAccount' | 'serverTime'>,
  ): Promise<void> {
    const api = createAccountApi(transport, {
      tokens,
      onTokensRefreshed: (refreshedTokens) => storeTokens(platform, refreshedTokens),
      onSessionEnded: (reason) => void endSession(reason),
    });
    try {
      const account = await openAccount(platform, {
        ...options,
        professional,
        api,
        billing,
        onProfessionalFetched: (fetched) => storeProfessional(platform, fetched),
      });
      state.setState({ status: 'signedIn', account, isNewAccount: options.isNewAccount }, true);
    } catch {
      state.setState({ status: 'storageFailed' }, true);
    }
  }

  function startSession(
    { professional, serverTime, ...tokens }: SessionResponse,
    isNewAccount = false,
  ): Promise<void> {
    return enqueueTransition(async () => {
      if (getOpenAccount()) return;
      await storeTokens(platform, tokens);
      await storeProfessional(platform, professional);
      await openSession({ professional, tokens }, { serverTime, isNewAccount });
    });
  }

  async function openStoredSession(): Promise<void> {
    if (getOpenAccount()) return;
    const stored = await readStoredSession(platform);
    if (stored) await openSession(stored, { isNewAccount: false });
    else state.setState({ status: 'signedOut' }, true);
  }

  return {
    state,
    /** Opens the stored session, if there is one. It needs no network. */
    restoreSession: () =>
      enqueueTransition(openStoredSession).catch(() => state.setState({ status: 'storageFailed' }, true)),
    signUp: async (request: SignUpRequest) => startSession(await authApi.signUp(request), true),
    signIn: async (request: SignInRequest) => startSession(await authApi.signIn(request)),
    requestResetCode: authApi.requestResetCode,
    resetPassword: async (request: ResetConfirmRequest) => startSession(await authApi.confirmReset(request)),

    /** Leaves the Trial screen that a new account lands on. */
    finishIntroduction: () =>
      state.setState((current) =>
        current.status === 'signedIn' ? { ...current, isNewAccount: false } : current,
      ),

    async signOut(): Promise<void> {
      const refreshToken = getOpenAccount()?.api.getRefreshToken();
      await endSession();
      // Signing out works offline. The token is then gone from the device, and expires on the server by itself.
      if (refreshToken) await authApi.signOut(refreshToken).catch(() => undefined);
    },

    async deleteAccount(password: string): Promise<void> {
      await getOpenAccount()?.api.deleteAccount(password);
      await endSession('account_deleted');
    },
  };
}
