import { type FetchQueryOptions, type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { type EntryType, isEntryType, isKeyedByClientId, type RecordKey } from '~/models/records';
import type { Account } from '~/services/account/account';
import type { Clock } from '~/services/platform';
import { rejectAfterTimeout } from '~/services/promises';
import { readClientFile } from '~/services/queries/client-file';
import { readEntry } from '~/services/queries/entry';

import { RECORDS_QUERY_KEY, useAccount } from './account';
import { useDependencies } from './dependencies';

/** If the database is busy for longer, the screen opens on its skeleton. */
const PRELOAD_TIMEOUT_MS = 100;
/** How long a preloaded result waits in the cache for its screen to mount. */
const PRELOAD_CACHE_TIME_MS = 1000;

function buildClientFileQuery({ database }: Account, clock: Clock, clientId: string) {
  return {
    queryKey: [RECORDS_QUERY_KEY, 'clientFile', clientId],
    queryFn: () => readClientFile(database, clientId, clock.now()),
  };
}

function buildEntryQuery<Type extends EntryType>(account: Account, key: RecordKey<Type>) {
  return { queryKey: [RECORDS_QUERY_KEY, 'entry', key.type, key.id], queryFn: () => readEntry(account, key) };
}

export function useClientFile(clientId: string) {
  return useQuery(buildClientFileQuery(useAccount(), useDependencies().clock, clientId));
}

export function useEntry<Type extends EntryType>(type: Type, id: string) {
  return useQuery(buildEntryQuery(useAccount(), { type, id }));
}

/** Never rejects, because the screen itself reports a failed read. */
function preloadQuery(queryClient: QueryClient, query: FetchQueryOptions): Promise<void> {
  const prefetch = queryClient.prefetchQuery({ ...query, staleTime: 0, gcTime: PRELOAD_CACHE_TIME_MS });
  return rejectAfterTimeout(prefetch, PRELOAD_TIMEOUT_MS).catch(() => undefined);
}

/**
 * Returns a function that reads the data of the screen that shows a record: an entry's own screen, or the client's
 * file. Awaited before navigating, it gives that screen's first frame current content instead of a skeleton.
 */
export function usePreloadRecordScreen() {
  const queryClient = useQueryClient();
  const account = useAccount();
  const { clock } = useDependencies();
  return async function preloadRecordScreen({ type, id }: RecordKey): Promise<void> {
    if (isEntryType(type)) await preloadQuery(queryClient, buildEntryQuery(account, { type, id }));
    if (isKeyedByClientId(type)) await preloadQuery(queryClient, buildClientFileQuery(account, clock, id));
  };
}
