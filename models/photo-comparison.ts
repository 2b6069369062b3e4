import type { DateString } from '~/models/dates';
import type { AppRecord } from '~/models/records';

type Assessment = AppRecord<'facialAssessment' | 'bodyAssessment'>;

export interface DatedPhoto {
  id: string;
  date: DateString;
}

export interface PhotoPair {
  before: DatedPhoto;
  after: DatedPhoto;
}

/** Lists the photos of assessments, given newest first, from the oldest to the newest. */
export function listDatedPhotos(assessments: Assessment[]): DatedPhoto[] {
  return [...assessments]
    .reverse()
    .flatMap(({ data }) => data.photoIds.map((id) => ({ id, date: data.date })));
}

function pairFirstAndLast(photos: DatedPhoto[]): PhotoPair | undefined {
  const [before, after] = [photos[0], photos.at(-1)];
  return before && after && before !== after ? { before, after } : undefined;
}

/** Pairs the leading photos of the first and latest assessment of one kind, or failing that any two photos. */
export function selectDefaultPair(assessmentsByKind: Assessment[][]): PhotoPair | undefined {
  const pairs = assessmentsByKind.map((assessments) =>
    pairFirstAndLast(
      assessments.flatMap((assessment) => listDatedPhotos([assessment]).slice(0, 1)).reverse(),
    ),
  );
  return pairs.find(Boolean) ?? pairFirstAndLast(assessmentsByKind.flatMap(listDatedPhotos));
}
