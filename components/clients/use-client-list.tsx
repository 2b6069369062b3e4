import { useCallback } from 'react';

import { QueryPlaceholder } from '~/components/shell/status-screens';
import { EmptyState } from '~/components/ui/empty-state';
import type { ListProps } from '~/components/ui/list';
import { Heading } from '~/components/ui/text';
import { SearchIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { getIndexLetter } from '~/models/client-search';
import { useClientSearch } from '~/providers/queries';
import type { ClientSummary } from '~/services/queries/clients';

import { ClientRow } from './client-row';
import { NoClients } from './no-clients';

interface ClientListOptions {
  /** Defaults to opening the client's file. */
  onSelect?: (clientId: string) => void;
  isEnabled?: boolean;
}

/** Returns the props of a list of the clients that match `query`, by last name, each letter under its heading. */
export function useClientList(
  query: string,
  { onSelect, isEnabled = true }: ClientListOptions,
): ListProps<ClientSummary> {
  const { t } = useLocalizer();
  const trimmedQuery = query.trim();
  const search = useClientSearch(isEnabled ? trimmedQuery : null);

  // Stable, so that a keystroke redraws the rows once, when its results arrive.
  const renderClient = useCallback(
    (client: ClientSummary, previous: ClientSummary | undefined) => (
      <>
        {(!previous || getIndexLetter(previous) !== getIndexLetter(client)) && (
          <Heading variant="smallLabel" color="primary" className="pt-3">
            {getIndexLetter(client)}
          </Heading>
        )}
        <ClientRow client={client} onSelect={onSelect} />
      </>
    ),
    [onSelect],
  );

  function renderEmptyState() {
    if (!search.isSuccess || search.isPlaceholderData) return <QueryPlaceholder query={search} />;
    if (trimmedQuery === '') return <NoClients />;
    return (
      <EmptyState
        icon={SearchIcon}
        title={t('clients.noMatchTitle')}
        message={t('clients.noMatchMessage', { query: trimmedQuery })}
      />
    );
  }

  return {
    items: search.data ?? [],
    scrollResetKey: trimmedQuery,
    empty: renderEmptyState(),
    renderItem: renderClient,
    onEndReached: () => search.hasNextPage && void search.fetchNextPage({ cancelRefetch: false }),
  };
}
