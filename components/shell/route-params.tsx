import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import type { EntryType } from '~/models/records';

import { findEntryType, type NewEntryParams, newEntryParamsSchema } from './routes';
import { NotFoundScreen } from './status-screens';

/** Returns a route component that passes the `[clientId]` segment to `Content`. */
export function createClientRoute(Content: ComponentType<{ clientId: string }>) {
  return function ClientRoute() {
    const { clientId } = useLocalSearchParams<{ clientId: string }>();
    return <Content key={clientId} clientId={clientId} />;
  };
}

export interface EntryRouteProps {
  clientId: string;
  type: EntryType;
  /** Absent on the routes without an `[entryId]` segment. */
  entryId?: string;
  params: NewEntryParams;
}

/** Returns a route component that resolves the `[section]` segment to an entry type. Invalid parameters are ignored. */
export function createEntryRoute(Content: ComponentType<EntryRouteProps>) {
  return function EntryRoute() {
    const { clientId, section, entryId, ...query } = useLocalSearchParams<{
      clientId: string;
      section: string;
      entryId?: string;
    }>();
    const type = findEntryType(section);
    if (!type) return <NotFoundScreen kind="unknownRoute" />;
    return (
      <Content
        key={`${clientId}/${type}/${entryId}`}
        clientId={clientId}
        type={type}
        entryId={entryId}
        params={newEntryParamsSchema.safeParse(query).data ?? {}}
      />
    );
  };
}
