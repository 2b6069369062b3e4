import type { CautionSources } from '~/models/cautions';
import { buildMeasurementSeries } from '~/models/progress';
import { type AppRecord, ENTRY_TYPES, type EntryType, type RecordType } from '~/models/records';
import type { Phototype } from '~/models/records/facial-assessment';
import type { SqlReader } from '~/services/db/database';
import { listClientDrafts } from '~/services/db/drafts';
import { listClientRecords, listConflictedRecords, selectRecords } from '~/services/db/record-queries';
import { readIsFirstVisitClosed } from '~/services/first-visit';

import { readClientVisits } from './clients';

export type ClientFile = NonNullable<Awaited<ReturnType<typeof readClientFile>>>;

/** The newest record of each type. For a type that a client has once, that is the record itself. */
export type LatestRecords = { [Type in RecordType]?: AppRecord<Type> };

export async function readLatestRecords(reader: SqlReader, clientId: string): Promise<LatestRecords> {
  // With max(), SQLite takes rowid from the row that has the maximum. A deleted row has no sort key.
  const records = await selectRecords(
    reader,
    `WHERE deleted_at IS NULL AND rowid IN (
       SELECT row_id FROM (SELECT rowid AS row_id, max(sort_key) FROM records WHERE client_id = ? GROUP BY type))`,
    [clientId],
  );
  return Object.fromEntries(records.map((record) => [record.type, record]));
}

export function toCautionSources(latest: LatestRecords): CautionSources {
  return {
    history: latest.medicalHistory?.data,
    profile: latest.aestheticProfile?.data,
    routine: latest.skincareRoutine?.data,
    latestFacial: latest.facialAssessment?.data,
  };
}

interface FileTotals {
  consultationCount: number;
  noteCount: number;
  consentCount: number;
  completedConsentCount: number;
  /** From the latest assessment that recorded one. */
  phototype: Phototype | null;
}

async function readTotals(reader: SqlReader, clientId: string): Promise<FileTotals> {
  const ofType = 'FROM records WHERE client_id = ?1 AND sort_key IS NOT NULL AND type =';
  const [totals] = await reader.query<FileTotals>(
    `SELECT (SELECT count(*) ${ofType} 'consultation') AS consultationCount,
       (SELECT count(*) ${ofType} 'progressNote') AS noteCount,
       (SELECT count(*) ${ofType} 'consentForm') AS consentCount,
       (SELECT count(*) ${ofType} 'consentForm' AND data ->> 'status' = 'completed') AS completedConsentCount,
       (SELECT data ->> 'phototype' AS value ${ofType} 'facialAssessment' AND value IS NOT NULL ORDER BY sort_key DESC) AS phototype`,
    [clientId],
  );
  return totals as FileTotals;
}

/** Reads what the first screen of a file shows. Returns null for a missing or deleted client. */
export async function readClientFile(reader: SqlReader, clientId: string, now: Date) {
  const [latest, totals, visits, drafts, bodyAssessments, conflictedRecords, isFirstVisitClosed] =
    await Promise.all([
      readLatestRecords(reader, clientId),
      readTotals(reader, clientId),
      readClientVisits(reader, clientId, now),
      listClientDrafts(reader, clientId),
      listClientRecords(reader, { clientId, type: 'bodyAssessment' }),
      listConflictedRecords(reader, clientId),
      readIsFirstVisitClosed(reader, clientId),
    ]);
  if (!latest.client) return null;
  const measurements = buildMeasurementSeries(bodyAssessments.map((assessment) => assessment.data));
  return {
    client: latest.client,
    latest,
    ...totals,
    ...visits,
    drafts,
    measurements,
    conflictedRecords,
    isFirstVisitClosed,
  };
}

/** Lists everything dated in a file, newest first within each type. */
export function listEntries(reader: SqlReader, clientId: string): Promise<AppRecord<EntryType>[]> {
  return selectRecords<EntryType>(
    reader,
    'WHERE client_id = ? AND deleted_at IS NULL AND type IN (SELECT value FROM json_each(?)) ORDER BY sort_key DESC',
    [clientId, JSON.stringify(ENTRY_TYPES)],
  );
}
