import { type AppRecord, isEntryType } from '~/models/records';
import type { SqlReader } from '~/services/db/database';
import { type Draft, type DraftKey, findDraft } from '~/services/db/drafts';
import { findRecord, findRecordIncludingDeleted } from '~/services/db/record-queries';

/** What a form was opened on. It is read once, so that sync never changes an open form. */
export interface FormSubject {
  draftKey: DraftKey;
  /** The id that the record has, or will have once it is saved. */
  id: string;
  client: AppRecord<'client'> | null;
  record: AppRecord | null;
  draft: Draft | null;
}

/** Returns null when the client, or the entry to edit, does not exist. */
export async function loadFormSubject(
  reader: SqlReader,
  draftKey: DraftKey,
  newId: string,
): Promise<FormSubject | null> {
  const { type, clientId, recordId } = draftKey;
  const [client, record, draft] = await Promise.all([
    clientId === null ? null : findRecord(reader, { type: 'client', id: clientId }),
    recordId === null ? null : findRecordIncludingDeleted(reader, { type, id: recordId }),
    findDraft(reader, draftKey),
  ]);
  if (clientId !== null && !client) return null;
  if (record?.deletedAt) {
    // Another device deleted the entry. Her unsaved edit continues as a new entry.
    return (
      draft && {
        draftKey,
        id: newId,
        client,
        record: null,
        draft: { ...draft, changes: { ...record.data, ...draft.changes }, original: {} },
      }
    );
  }
  if (recordId !== null && isEntryType(type) && !record) return null;
  return { draftKey, id: recordId ?? newId, client, record, draft };
}
