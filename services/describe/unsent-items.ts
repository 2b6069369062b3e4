import type { Localizer } from '~/lib/localizer';
import type { RecordType } from '~/models/records';
import { getFullName } from '~/models/records/client';
import type { SqlReader } from '~/services/db/database';
import { findRecord } from '~/services/db/record-queries';
import { listDirtyRecords, listUnsentMedia } from '~/services/sync/pending-work';

import { getFieldLabel } from './fields';
import { findLabel } from './options';

const MAX_ITEMS_PER_KIND = 30;

export interface UnsentItem {
  title: string;
  /** Null for the account's own records, and for a deleted client's. */
  client: { id: string; name: string } | null;
  refusal: string | null;
}

/** Translates the server's "<field path>: <issue>". */
function describeRecordRefusal(type: RecordType, reason: string, localizer: Localizer): string {
  const [path = '', issue = ''] = reason.split(': ');
  const { validation, sync } = localizer.messages;
  return `${getFieldLabel(type, path.split('.')[0] ?? '', localizer)}: ${findLabel(validation, issue) ?? sync.refusals.invalidValue}`;
}

/** Describes what is waiting to be sent, refused items first. */
export async function listUnsentItems(reader: SqlReader, localizer: Localizer): Promise<UnsentItem[]> {
  const { records, sync } = localizer.messages;
  const recordItems = (await listDirtyRecords(reader, MAX_ITEMS_PER_KIND)).map(
    ({ type, clientId, refusalReason }) => ({
      clientId,
      title: records[type],
      refusal: refusalReason && describeRecordRefusal(type, refusalReason, localizer),
    }),
  );
  const fileItems = (await listUnsentMedia(reader))
    .slice(0, MAX_ITEMS_PER_KIND)
    .map(({ kind, clientId, refusalReason }) => ({
      clientId,
      title: sync.mediaKinds[kind],
      refusal: refusalReason && (findLabel(sync.refusals, refusalReason) ?? sync.refusals.unsupported_media),
    }));

  const items = [...recordItems, ...fileItems].sort(
    (first, second) => Number(first.refusal === null) - Number(second.refusal === null),
  );
  return Promise.all(
    items.map(async ({ clientId, ...item }) => {
      const client = await findRecord(reader, { type: 'client', id: clientId ?? '' });
      return { ...item, client: client && { id: client.id, name: getFullName(client.data) } };
    }),
  );
}
