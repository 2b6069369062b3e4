import { listDatedPhotos, selectDefaultPair } from '~/models/photo-comparison';
import { useAccountQuery } from '~/providers/queries';
import { findRecord, listClientRecords } from '~/services/db/record-queries';

/** A client's facial assessments, newest first, and the photos of all her assessments. */
export function useAssessments(clientId: string) {
  return useAccountQuery(['assessments', clientId], async ({ database }) => {
    const [client, facials, bodies] = await Promise.all([
      findRecord(database, { type: 'client', id: clientId }),
      listClientRecords(database, { clientId, type: 'facialAssessment' }),
      listClientRecords(database, { clientId, type: 'bodyAssessment' }),
    ]);
    return (
      client && {
        facials,
        photos: [facials, bodies].flatMap(listDatedPhotos),
        defaultPair: selectDefaultPair([facials, bodies]),
      }
    );
  });
}
