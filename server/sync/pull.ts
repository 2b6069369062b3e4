import { countPageItems, PULL_PAGE_VERSIONS, type PullRequest, type PullResponse } from '~/models/sync/wire';

import type { ServerContext } from '../context';
import { createMissingAccountError } from '../http-error';

/** Finds where the page after `since` ends, without reading record bodies. */
async function measurePage({ store }: ServerContext, accountId: string, { since, writerId }: PullRequest) {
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
    account,
    range: { ...range, through: version },
    isEmpty: sizes.length === 0,
    hasMore: version < account.lastVersion,
  };
}

export async function isCursorUpToDate(
  context: ServerContext,
  accountId: string,
  request: PullRequest,
): Promise<boolean> {
  const { isEmpty, hasMore } = await measurePage(context, accountId, request);
  return isEmpty && !hasMore;
}

/**
 * Returns the next page after `since`. It needs no lock: every version up to the account's counter is
 * committed, and a record rewritten meanwhile moves to a version that a later page covers.
 */
export async function pullRecords(
  context: ServerContext,
  accountId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const { account, range, isEmpty, hasMore } = await measurePage(context, accountId, request);
  return {
    records: isEmpty ? [] : await context.store.listRecords(accountId, range),
    version: range.through,
    latestVersion: account.lastVersion,
    hasMore,
    epoch: account.epoch,
    serverTime: context.clock.now().toISOString(),
  };
}
