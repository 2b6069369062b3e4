import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Reads every query under `keyPrefix` again. It cancels no read, because during a download each page would cancel the
 * reads that waited for its transaction. Overlapping calls share their reads.
 */
export async function refreshQueries(queryClient: QueryClient, keyPrefix: QueryKey): Promise<void> {
  // Lets the navigation that follows a change unmount the closed screen's queries.
  await new Promise((resolve) => setTimeout(resolve));
  // Newest first, so that the visible screen reads and draws before the ones under it.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix }).reverse()) {
    // A fetch in progress may have read its rows before the change.
    await Promise.allSettled([query.promise]);
    await queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
  }
}
