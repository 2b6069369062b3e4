import { countPageItems, PULL_PAGE_VERSIONS, type PullRequest, type PullResponse } from '~/models/sync/wire';

import type { ServerContext } from '../context';
import { createMissingAccountError } from '../http-error';

/**
 * Returns the next page after `since`. It needs no lock: every version up to the account's counter is
 * committed, and a record rewritten meanwhile moves to a version that a later page covers.
 */
export async function pullRecords(
  { store, clock }: ServerContext,
  accountId: string,
  { since, writerId }: PullRequest,
): Promise<PullResponse> {
  const account = await store.findAccount('id', accountId);
  if (!account) throw createMissingAccountError();

  const range = {
    after: since,
    through: Math.min(since + PULL_PAGE_VERSIONS, account.lastVersion),
    excludedWriterId: writerId,
  };
  const sizes = await store.listRecordSizes(accountId, range);
  const firstOmitted = sizes[countPageItems(sizes.map((size) => size.byteCount))];
  const version = firstOmitted ? firstOmitted.version - 1 : range.through;

  return {
    records: sizes.length > 0 ? await store.listRecords(accountId, { ...range, through: version }) : [],
    version,
    latestVersion: account.lastVersion,
    hasMore: version < account.lastVersion,
    epoch: account.epoch,
    serverTime: clock.now().toISOString(),
  };
}
