import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listFindings } from '~/models/cautions';
import type { RecordType } from '~/models/records';
import type { Account } from '~/services/account/account';
import { findRecord, listClientRecords } from '~/services/db/record-queries';
import { readLatestRecords, toCautionSources } from '~/services/queries/client-file';
import { type ClientSummary, searchClients } from '~/services/queries/clients';
import { type Profile, readProfile } from '~/services/queries/profile';

import { RECORDS_QUERY_KEY, useAccount } from './account';
import { useDependencies } from './dependencies';

const CLIENT_PAGE_SIZE = 40;

/**
 * Reads from the account's database, and again after every change. `key` must list every value that `readData`
 * uses. With `keepsPreviousData`, the last result stays on screen while a new key loads.
 */
export function useAccountQuery<Data>(
  key: unknown[],
  readData: (account: Account) => Promise<Data>,
  { keepsPreviousData = false } = {},
) {
  const account = useAccount();
  return useQuery<Data>({
    queryKey: [RECORDS_QUERY_KEY, ...key],
    queryFn: () => readData(account),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useRecord<Type extends RecordType>(type: Type, id: string) {
  return useAccountQuery(['record', type, id], ({ database }) => findRecord(database, { type, id }));
}

/** Newest first. */
export function useClientRecords<Type extends RecordType>(clientId: string, type: Type) {
  return useAccountQuery(['clientRecords', clientId, type], ({ database }) =>
    listClientRecords(database, { clientId, type }),
  );
}

export function useProfile(): Profile {
  const { professional } = useAccount();
  return useAccountQuery(['profile'], readProfile).data ?? professional;
}

export function useFindings(clientId: string) {
  const query = useAccountQuery(['findings', clientId], async ({ database }) =>
    listFindings(toCautionSources(await readLatestRecords(database, clientId))),
  );
  return query.data ?? [];
}

function flattenPages({ pages }: { pages: ClientSummary[][] }): ClientSummary[] {
  return pages.flat();
}

/** A null `query` has no results, so that the next search does not start by showing the previous one's. */
export function useClientSearch(query: string | null) {
  const { database } = useAccount();
  const { clock } = useDependencies();
  return useInfiniteQuery({
    queryKey: [RECORDS_QUERY_KEY, 'clientSearch', query],
    queryFn: ({ pageParam }) =>
      query === null
        ? []
        : searchClients(database, { query, offset: pageParam, limit: CLIENT_PAGE_SIZE, now: clock.now() }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === CLIENT_PAGE_SIZE ? pages.length * CLIENT_PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
