import type { Instant } from '~/models/dates';
import type { JsonObject } from '~/models/json';
import type { RecordType } from '~/models/records';

import type { SqlExecutor, SqlReader, SqlValue } from './database';
import { serializeMediaIds } from './record-rows';

/** Identifies a form. `recordId` is null for a form that creates an entry or a client. */
export interface DraftKey {
  type: RecordType;
  clientId: string | null;
  recordId: string | null;
}

/** Unsaved form input. It stays on this device and is not validated. */
export interface Draft extends DraftKey {
  /** The edited fields, as typed. */
  changes: JsonObject;
  /** The values that those fields had when the form opened. */
  original: JsonObject;
  updatedAt: Instant;
}

type DraftRow = Omit<Draft, 'changes' | 'original'> & { changes: string; original: string };

function serializeDraftKey({ type, clientId, recordId }: DraftKey): string {
  return `${type}/${clientId ?? ''}/${recordId ?? ''}`;
}

async function selectDrafts(reader: SqlReader, condition: string, parameter: SqlValue): Promise<Draft[]> {
  const rows = await reader.query<DraftRow>(
    `SELECT type, client_id AS clientId, record_id AS recordId, changes, original, updated_at AS updatedAt
     FROM drafts WHERE ${condition} ORDER BY updated_at DESC`,
    [parameter],
  );
  return rows.map((row) => ({
    ...row,
    changes: JSON.parse(row.changes) as JsonObject,
    original: JSON.parse(row.original) as JsonObject,
  }));
}

export async function findDraft(reader: SqlReader, key: DraftKey): Promise<Draft | null> {
  const [draft] = await selectDrafts(reader, 'key = ?', serializeDraftKey(key));
  return draft ?? null;
}

/** Omits the draft of a consent form that was signed on another device, because it cannot be saved. */
export function listClientDrafts(reader: SqlReader, clientId: string): Promise<Draft[]> {
  const isSigned =
    "EXISTS (SELECT 1 FROM records WHERE id = record_id AND data ->> 'clientSignatureId' IS NOT NULL)";
  return selectDrafts(reader, `client_id = ? AND NOT ${isSigned}`, clientId);
}

export function saveDraft(executor: SqlExecutor, draft: Draft): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO drafts (key, type, client_id, record_id, changes, original, media_ids, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      serializeDraftKey(draft),
      draft.type,
      draft.clientId,
      draft.recordId,
      JSON.stringify(draft.changes),
      JSON.stringify(draft.original),
      serializeMediaIds(draft.changes),
      draft.updatedAt,
    ],
  );
}

export function deleteDraft(executor: SqlExecutor, key: DraftKey): Promise<void> {
  return executor.execute('DELETE FROM drafts WHERE key = ?', [serializeDraftKey(key)]);
}
