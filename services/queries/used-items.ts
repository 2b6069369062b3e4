import { listUsedItems } from '~/models/suggestions';
import type { SqlReader } from '~/services/db/database';
import { listClientRecords, selectRecords } from '~/services/db/record-queries';

const RECENT_CONSULTATION_COUNT = 150;

/** Lists the treatments and products used before: this client's first, then the rest of the practice's. */
export async function readUsedItems(reader: SqlReader, clientId: string) {
  const consultations = [
    ...(await listClientRecords(reader, {
      clientId,
      type: 'consultation',
      limit: RECENT_CONSULTATION_COUNT,
    })),
    ...(await selectRecords<'consultation'>(
      reader,
      `WHERE type = 'consultation' AND deleted_at IS NULL
         AND client_id NOT IN (SELECT id FROM records WHERE type = 'client' AND deleted_at IS NOT NULL)
       ORDER BY sort_key DESC LIMIT ?`,
      [RECENT_CONSULTATION_COUNT],
    )),
  ];
  return {
    treatment: listUsedItems(consultations.map(({ data }) => data.treatment)),
    products: listUsedItems(consultations.map(({ data }) => data.products)),
  };
}
