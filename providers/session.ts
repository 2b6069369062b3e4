import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '~/lib/required-context';
import { createSession, type Session, type SessionState } from '~/services/account/session';
import { createTransport } from '~/services/api/transport';
import type { HandedOverForm } from '~/services/consent/handover';
import type { Dependencies } from '~/services/dependencies';

export const [SessionContext, useSession] = createRequiredContext<Session>('Session');

/**
 * Returns null when the build has no server address. Call it once per process, outside React: Android can mount
 * the root again in the same runtime, and two sessions must never share one database.
 */
export function launchSession(dependencies: Dependencies): Session | null {
  const { apiUrl, billing } = dependencies;
  if (apiUrl === null) return null;
  const session = createSession(dependencies, { transport: createTransport(apiUrl), billing });
  void session.restoreSession();
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

/** Returns the form that a client is holding the phone to sign, if there is one. */
export function useHandedOverForm(): HandedOverForm | null {
  const state = useSessionState();
  const store = state.status === 'signedIn' ? state.account.handover.state : null;
  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => undefined),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store?.getState().activeForm ?? null);
}
