import { type ReactNode, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '~/lib/required-context';
import { createSession, type Session, type SessionState } from '~/services/account/session';
import { createTransport } from '~/services/api/transport';
import type { HandedOverForm } from '~/services/consent/handover';

import { useDependencies } from './dependencies';

const [SessionContext, useSession] = createRequiredContext<Session>('Session');
export { useSession };

export function SessionProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }) {
  const dependencies = useDependencies();
  const [session] = useState(() =>
    createSession(dependencies, { transport: createTransport(apiUrl), billing: dependencies.billing }),
  );
  useEffect(() => void session.restoreSession(), [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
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
