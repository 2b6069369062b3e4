import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '~/lib/required-context';
import type { Account } from '~/services/account/account';
import type { EntitlementStatus } from '~/services/account/entitlement-monitor';
import type { SyncStatus } from '~/services/sync/sync-status';

import { useCurrentTime } from './current-time';
import { refreshQueries } from './refresh-queries';
import { useSessionState } from './session';

export const RECORDS_QUERY_KEY = 'records';
export const MEDIA_QUERY_KEY = 'media';

const [AccountContext, useAccount] = createRequiredContext<Account>('Account');
export { useAccount };

// The default, a timer, lets a frame be drawn between a query's result and its render.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  // Queries read SQLite: they need no network, stay fresh until a change, and are not kept once off screen.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });
}

function OpenAccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const now = useCurrentTime();
  const mountTime = useRef(now);

  useEffect(
    () => account.changes.subscribe(() => void refreshQueries(queryClient, [RECORDS_QUERY_KEY])),
    [account, queryClient],
  );
  useEffect(
    () =>
      account.media.additions.subscribe(
        (id) => void queryClient.resetQueries({ queryKey: [MEDIA_QUERY_KEY, id] }),
      ),
    [account, queryClient],
  );
  // The last visit and the next appointment depend on the time.
  useEffect(() => {
    if (now !== mountTime.current) void refreshQueries(queryClient, [RECORDS_QUERY_KEY]);
  }, [now, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Provides the open account and a query cache of its own. Its children unmount as soon as the session ends. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const state = useSessionState();
  return state.status === 'signedIn' ? (
    <OpenAccountProvider account={state.account}>{children}</OpenAccountProvider>
  ) : null;
}

export function useSyncStatus<Selected>(selectValue: (status: SyncStatus) => Selected): Selected {
  return useStore(useAccount().sync.status, selectValue);
}

export function useEntitlement(): EntitlementStatus {
  return useStore(
    useAccount().entitlement.status,
    useShallow((status) => status),
  );
}

export function useIsEditingLocked(): boolean {
  return useStore(useAccount().entitlement.status, (status) => status.entitlement === 'expired');
}
