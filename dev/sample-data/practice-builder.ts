import { addCalendarDays, toDateString, toLocalDate } from '~/models/dates';
import type { MediaKind } from '~/models/media';
import { isKeyedByClientId, type RecordData, type RecordType } from '~/models/records';
import type { PushedRecord } from '~/models/sync/wire';

import { createRandom } from './random';

export type PracticeBuilder = ReturnType<typeof createPracticeBuilder>;

/** Collects records and files in the wire format, dated relative to `now`. */
export function createPracticeBuilder(now: Date, seed = 1) {
  const random = createRandom(seed);
  const records: PushedRecord[] = [];
  const files: { id: string; kind: MediaKind; bytes: Promise<Buffer> }[] = [];
  const getDay = (dayOffset: number) => addCalendarDays(toDateString(now), dayOffset);

  function addRecord<Type extends RecordType>(
    type: Type,
    clientId: string | null,
    data: Partial<RecordData<Type>>,
    id = random.nextId(),
  ): string {
    const recordId = clientId !== null && isKeyedByClientId(type) ? clientId : id;
    records.push({
      type,
      id: recordId,
      clientId,
      updatedAt: now.toISOString(),
      remoteVersion: 0,
      deletedAt: null,
      data,
      base: {},
    });
    return recordId;
  }

  return {
    random,
    records,
    files,
    getDay,
    addRecord,
    /** `time` is a local time, as HH:mm. */
    getInstant: (dayOffset: number, time: string) =>
      toLocalDate(`${getDay(dayOffset)}T${time}`).toISOString(),
    addClient: (data: Partial<RecordData<'client'>>) => addRecord('client', random.nextId(), data),
    addFile(kind: MediaKind, bytes: Promise<Buffer>): string {
      const id = random.nextId();
      files.push({ id, kind, bytes });
      return id;
    },
  };
}
