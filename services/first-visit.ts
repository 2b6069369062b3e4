import type { Database, SqlReader } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';
import type { ChangeEvent } from '~/services/db/record-writer';
import type { Emitter } from '~/services/emitter';

const buildMetadataKey = (clientId: string) => `firstVisitClosed/${clientId}`;

export async function readIsFirstVisitClosed(reader: SqlReader, clientId: string): Promise<boolean> {
  return (await readMetadata(reader, buildMetadataKey(clientId))) !== null;
}

/** Stops this device from offering the first-visit pass for a client. */
export async function closeFirstVisit(
  { database, changes }: { database: Database; changes: Emitter<ChangeEvent> },
  clientId: string,
): Promise<void> {
  await writeMetadata(database, buildMetadataKey(clientId), true);
  changes.emit({ origin: 'deviceOnly', previousMediaIds: [] });
}
