import { getMediaIds } from '~/models/media';
import { isEntryType } from '~/models/records';
import type { PushedRecord, PushResult } from '~/models/sync/wire';
import type { SqlExecutor } from '~/services/db/database';
import { findDraft, saveDraft } from '~/services/db/drafts';

/** An edit never undoes a deletion, so an edit to an entry that another device deleted is kept as a draft. */
async function keepEditAsDraft(transaction: SqlExecutor, sent: PushedRecord): Promise<void> {
  const key = { type: sent.type, clientId: sent.clientId, recordId: sent.id };
  const changes = { ...sent.data, ...(await findDraft(transaction, key))?.changes };
  await saveDraft(transaction, { ...key, changes, original: {}, updatedAt: sent.updatedAt });
}

/** Keeps what a push result would otherwise leave out of reach. */
export async function rescueLosingContent(
  transaction: SqlExecutor,
  sent: PushedRecord,
  { record, copies }: PushResult,
): Promise<void> {
  if (copies) {
    // The server may have deleted the signatures together with the form that these copies replace.
    await transaction.execute(
      "UPDATE media SET upload_state = 'pending' WHERE id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(copies.flatMap((copy) => getMediaIds(copy.data)))],
    );
    return;
  }
  const isLiveEdit = sent.deletedAt === null && Object.keys(sent.base ?? {}).length > 0;
  if (record?.deletedAt && !record.purged && isLiveEdit && isEntryType(sent.type))
    await keepEditAsDraft(transaction, sent);
}
