import type { Localizer } from '~/lib/localizer';
import type { SqlReader } from '~/services/db/database';
import { selectRecords } from '~/services/db/record-queries';
import type { RecordWriter } from '~/services/db/record-writer';

/**
 * A starter is read from the locale until she edits or deletes it. It is then stored under its fixed id, so a
 * second device cannot create it again.
 */
const STARTER_IDS = {
  facial: '6c6f7a61-6e61-4000-8000-000000000001',
  peel: '6c6f7a61-6e61-4000-8000-000000000002',
  microneedling: '6c6f7a61-6e61-4000-8000-000000000003',
  bodyTreatment: '6c6f7a61-6e61-4000-8000-000000000004',
  photos: '6c6f7a61-6e61-4000-8000-000000000005',
};

export interface Template {
  id: string;
  title: string;
  body: string;
}

export async function listTemplates(reader: SqlReader, { messages }: Localizer): Promise<Template[]> {
  const records = await selectRecords<'consentTemplate'>(
    reader,
    "WHERE client_id IS NULL AND type = 'consentTemplate' ORDER BY sort_key",
  );
  const ownTemplates = records
    .filter((record) => record.deletedAt === null)
    .map(({ id, data }) => ({ id, title: data.title, body: data.body }));
  const starters = (Object.keys(STARTER_IDS) as (keyof typeof STARTER_IDS)[])
    .map((name) => ({ id: STARTER_IDS[name], ...messages.starterTemplates[name] }))
    .filter((starter) => !records.some((record) => record.id === starter.id));
  return [...ownTemplates, ...starters];
}

export async function deleteTemplate(writer: RecordWriter, { id, title, body }: Template): Promise<void> {
  // An untouched starter has no record yet to mark as deleted.
  const record = await writer.saveRecord({
    type: 'consentTemplate',
    id,
    clientId: null,
    changes: { title, body },
    original: { title, body },
  });
  await writer.deleteRecord(record);
}
