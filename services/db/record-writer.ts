import { toDateString } from '~/models/dates';
import { isJsonEqual, type JsonObject, listChangedFields } from '~/models/json';
import { getMediaIds } from '~/models/media';
import {
  type AppRecord,
  isAccountLevelType,
  isValidClientId,
  type RecordData,
  type RecordKey,
  type RecordType,
} from '~/models/records';
import { isConsentChangeAllowed } from '~/models/records/consent-form';
import { validateRecordData } from '~/models/records/validation';
import { mergeFields } from '~/models/sync/merge-fields';
import type { Emitter } from '~/services/emitter';
import type { Clock } from '~/services/platform';

import type { Database, SqlExecutor, SqlReader } from './database';
import { deleteDraft, type DraftKey } from './drafts';
import { findRecordIncludingDeleted } from './record-queries';
import { CONTENT_COLUMNS, SET_CONTENT_COLUMNS, toContentValues } from './record-rows';
import { WriteError } from './write-error';

export interface SaveRequest<Type extends RecordType> extends RecordKey<Type> {
  clientId: string | null;
  /** Only the fields to change. The others keep their stored values. */
  changes: Partial<RecordData<Type>>;
  /** The values when editing began. A field of `changes` that still has that value is left as it is stored. */
  original?: Partial<RecordData<Type>>;
  /** A draft to delete in the same transaction. */
  draftKey?: DraftKey;
}

/** Emitted after a change to records or drafts has been committed. */
export interface ChangeEvent {
  /** `deviceOnly` is a change that is never synced, such as a draft. */
  origin: 'local' | 'remote' | 'deviceOnly';
  /** Files that the changed records referred to before, and that may now be unreferenced. */
  previousMediaIds: string[];
}

/** The only path by which the app changes a record. Refusals throw WriteError. */
export interface RecordWriter {
  saveRecord<Type extends RecordType>(request: SaveRequest<Type>): Promise<AppRecord<Type>>;
  deleteRecord(key: RecordKey): Promise<void>;
  restoreClient(clientId: string): Promise<void>;
}

interface RecordWriterOptions {
  database: Database;
  clock: Clock;
  changes: Emitter<ChangeEvent>;
  canEdit: () => boolean;
}

/** Applies the sync merge rule, so that a value synced while the form was open is not silently overwritten. */
function mergeChanges(
  { type, changes, original }: SaveRequest<RecordType>,
  previous: AppRecord,
  timestamp: string,
): JsonObject {
  if (!original) return { ...previous.data, ...changes };
  return mergeFields(type, previous, { data: changes, base: original, updatedAt: timestamp }).data;
}

function assertConsentChangeAllowed(previous: AppRecord | null, next: AppRecord): void {
  if (next.type !== 'consentForm') return;
  const previousStatus = previous?.type === 'consentForm' ? previous.data.status : 'draft';
  const isAllowed =
    next.deletedAt === null
      ? isConsentChangeAllowed(
          previousStatus,
          next.data.status,
          listChangedFields(previous?.data ?? {}, next.data),
        )
      : previousStatus !== 'completed';
  if (!isAllowed) {
    throw new WriteError(
      'consent_locked',
      `Consent form ${next.id} with status ${previousStatus} rejects this change`,
    );
  }
}

async function assertClientNotDeleted(reader: SqlReader, { type, id, clientId }: AppRecord): Promise<void> {
  if (type === 'client' || clientId === null) return;
  const client = await findRecordIncludingDeleted(reader, { type: 'client', id: clientId });
  if (client?.deletedAt)
    throw new WriteError('record_deleted', `Cannot write ${type} ${id} of deleted client ${clientId}`);
}

/** `initialBase` applies to a new row: the values from which every device starts that record. */
function upsertDirtyRecord(
  transaction: SqlExecutor,
  record: AppRecord,
  initialBase?: JsonObject,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO records (${CONTENT_COLUMNS.join(', ')}, synced_data, dirty)
     VALUES (${CONTENT_COLUMNS.map(() => '?').join(', ')}, ?, 1)
     ON CONFLICT (id, type) DO UPDATE SET
       ${SET_CONTENT_COLUMNS},
       synced_data = iif(dirty, synced_data, data),
       refusal_reason = NULL,
       dirty = 1`,
    [...toContentValues(record), initialBase ? JSON.stringify(initialBase) : null],
  );
}

export function createRecordWriter({ database, clock, changes, canEdit }: RecordWriterOptions): RecordWriter {
  function assertCanEdit({ type, id }: RecordKey): void {
    if (!canEdit())
      throw new WriteError('entitlement_expired', `Cannot write ${type} ${id}: the entitlement has expired`);
  }

  /** Stores the record that `buildNext` returns, unless it is the previous record itself. */
  async function commitChange(
    key: RecordKey & { draftKey?: DraftKey; original?: JsonObject },
    buildNext: (previous: AppRecord | null, timestamp: string) => AppRecord,
  ): Promise<AppRecord> {
    const { previous, next } = await database.runTransaction(async (transaction) => {
      const previous = await findRecordIncludingDeleted(transaction, key);
      const minimumTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      const next = buildNext(previous, new Date(Math.max(clock.now().getTime(), minimumTime)).toISOString());
      if (next !== previous) {
        assertConsentChangeAllowed(previous, next);
        await assertClientNotDeleted(transaction, next);
        await upsertDirtyRecord(transaction, next, isAccountLevelType(key.type) ? key.original : undefined);
      }
      if (key.draftKey) await deleteDraft(transaction, key.draftKey);
      if (next.deletedAt)
        await deleteDraft(transaction, { type: next.type, clientId: next.clientId, recordId: next.id });
      return { previous, next };
    });
    changes.emit({ origin: 'local', previousMediaIds: getMediaIds(previous?.data ?? {}) });
    return next;
  }

  function applyChanges(
    request: SaveRequest<RecordType>,
    previous: AppRecord | null,
    timestamp: string,
  ): AppRecord {
    const { type, id, clientId } = request;
    if (previous?.deletedAt) throw new WriteError('record_deleted', `Cannot edit deleted ${type} ${id}`);
    if (!isValidClientId(request, clientId)) {
      throw new WriteError('invalid_record', `Invalid clientId ${clientId} for ${type} ${id}`);
    }
    const input = previous
      ? mergeChanges(request, previous, timestamp)
      : { ...request.changes, createdAt: timestamp };
    const result = validateRecordData(type, input, toDateString(clock.now()));
    if (!result.success) {
      const paths = result.issues.map((issue) => issue.path.join('.')).join(', ');
      throw new WriteError('invalid_record', `Invalid fields in ${type} ${id}: ${paths}`);
    }
    if (previous && isJsonEqual(previous.data, result.data)) return previous;
    return { type, id, clientId, updatedAt: timestamp, deletedAt: null, data: result.data } as AppRecord;
  }

  async function setDeleted(key: RecordKey, isDeleted: boolean): Promise<void> {
    await commitChange(key, (previous, timestamp) => {
      if (!previous) throw new WriteError('record_deleted', `No ${key.type} with id ${key.id}`);
      if ((previous.deletedAt !== null) === isDeleted) return previous;
      if (isDeleted || previous.type !== 'client')
        return { ...previous, updatedAt: timestamp, deletedAt: timestamp };
      const data = { ...previous.data, restoreCount: previous.data.restoreCount + 1 };
      return { ...previous, updatedAt: timestamp, deletedAt: null, data };
    });
  }

  return {
    async saveRecord<Type extends RecordType>(request: SaveRequest<Type>) {
      assertCanEdit(request);
      const record = await commitChange(request, (previous, timestamp) =>
        applyChanges(request, previous, timestamp),
      );
      return record as AppRecord<Type>;
    },
    async deleteRecord(key) {
      if (key.type !== 'client') assertCanEdit(key);
      await setDeleted(key, true);
    },
    restoreClient: (clientId) => setDeleted({ type: 'client', id: clientId }, false),
  };
}
