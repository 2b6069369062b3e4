import { randomUUID } from 'node:crypto';

import { type AppRecord, isKeyedByClientId, type RecordData, type RecordType } from '~/models/records';
import { openDatabase } from '~/services/db/database';
import { type ChangeEvent, createRecordWriter, type RecordWriter } from '~/services/db/record-writer';
import { createEmitter } from '~/services/emitter';
import { createMediaStore } from '~/services/media/media-store';

import { createTestPlatform } from './test-platform';

/** Shortcuts that create and edit records through the write path. */
export function createRecordFactory(getWriter: () => RecordWriter) {
  function addRecord<Type extends RecordType>(
    type: Type,
    clientId: string | null,
    data: Partial<RecordData<Type>>,
  ) {
    const id = clientId !== null && isKeyedByClientId(type) ? clientId : randomUUID();
    return getWriter().saveRecord({ type, id, clientId, changes: data });
  }

  return {
    addRecord,
    addClient: (data: Partial<RecordData<'client'>> = {}) =>
      addRecord('client', randomUUID(), { firstName: 'Ana', lastName: 'Ruiz', ...data }),
    editRecord: <Type extends RecordType>(
      { type, id, clientId }: AppRecord<Type>,
      changes: Partial<RecordData<Type>>,
    ) => getWriter().saveRecord({ type, id, clientId, changes }),
  };
}

/** One account's local storage on real SQLite. */
export async function openTestStorage({
  canEdit = (): boolean => true,
  platform = createTestPlatform(),
} = {}) {
  const database = await openDatabase(platform.databases, 'account.db');
  const changes = createEmitter<ChangeEvent>();
  const writer = createRecordWriter({ database, clock: platform.clock, changes, canEdit });
  const media = createMediaStore(database, platform.files.openDirectory('media'));
  return { ...platform, database, changes, writer, media, ...createRecordFactory(() => writer) };
}

export type TestStorage = Awaited<ReturnType<typeof openTestStorage>>;
