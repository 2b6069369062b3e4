import type { DateString } from '~/models/dates';
import type { RecordData } from '~/models/records';
import { getChronologyKey } from '~/models/records/entry-date';
import { foldText } from '~/models/text';

type BodyAssessment = RecordData<'bodyAssessment'>;

const STANDARD_MEASUREMENTS = ['waistCm', 'weightKg', 'hipCm', 'heightCm', 'celluliteGrade'] as const;

export type Measurement =
  { field: (typeof STANDARD_MEASUREMENTS)[number] | 'bmi' } | { field: 'otherMeasures'; label: string };

export interface SeriesPoint {
  date: DateString;
  value: number;
}

export interface Series {
  key: string;
  measurement: Measurement;
  /** Oldest first, and never empty. */
  points: SeriesPoint[];
  first: number;
  latest: number;
  /** Null when there is only one value. */
  change: number | null;
}

const PRECISION = 10_000;

function toFixedPoint(value: number): number {
  return Math.round(value * PRECISION);
}

/** Rounds to one decimal, halves up. Integers keep the halves exact: 80 kg at 160 cm is 31.3, not 31.2. */
export function calculateBmi(weightKg: number | null, heightCm: number | null): number | null {
  if (weightKg === null || heightCm === null) return null;
  const numerator = BigInt(toFixedPoint(weightKg)) * BigInt(PRECISION * 100_000);
  const denominator = BigInt(toFixedPoint(heightCm) ** 2);
  const two = BigInt(2);
  return Number((two * numerator + denominator) / (two * denominator)) / 10;
}

function foldLabel(label: string): string {
  return foldText(label).replace(/[ _]/g, '');
}

/** Returns the indexes of the labels that repeat an earlier label or one of `standardLabels`. */
export function findRepeatedLabels(labels: string[], standardLabels: string[]): number[] {
  return labels.flatMap((label, index) =>
    [...standardLabels, ...labels.slice(0, index)].some((other) => foldLabel(other) === foldLabel(label))
      ? index
      : [],
  );
}

/**
 * Builds one series per measurement, ordered by date and then creation. Own labels match regardless of case,
 * accents and spaces. BMI uses the latest weight and the latest height recorded up to each entry.
 */
export function buildMeasurementSeries(assessments: BodyAssessment[]): Series[] {
  const seriesByKey = new Map<string, Series>();

  function addPoint(measurement: Measurement, date: DateString, value: number | null): void {
    if (value === null) return;
    const key =
      measurement.field === 'otherMeasures' ? `other:${foldLabel(measurement.label)}` : measurement.field;
    const previous = seriesByKey.get(key);
    const first = previous?.first ?? value;
    const change = previous ? (toFixedPoint(value) - toFixedPoint(first)) / PRECISION : null;
    const points = [...(previous?.points ?? []), { date, value }];
    seriesByKey.set(key, {
      key,
      measurement: previous?.measurement ?? measurement,
      points,
      first,
      latest: value,
      change,
    });
  }

  const getLatest = (key: string) => seriesByKey.get(key)?.latest ?? null;
  const chronological = [...assessments].sort((first, second) =>
    getChronologyKey(first) < getChronologyKey(second) ? -1 : 1,
  );
  for (const assessment of chronological) {
    const { date, weightKg, heightCm, otherMeasures } = assessment;
    for (const field of STANDARD_MEASUREMENTS) addPoint({ field }, date, assessment[field]);
    if (weightKg !== null || heightCm !== null)
      addPoint({ field: 'bmi' }, date, calculateBmi(getLatest('weightKg'), getLatest('heightCm')));
    for (const { label, cm } of otherMeasures) addPoint({ field: 'otherMeasures', label }, date, cm);
  }

  const displayOrder: Measurement['field'][] = [
    'waistCm',
    'weightKg',
    'bmi',
    'hipCm',
    'otherMeasures',
    'celluliteGrade',
    'heightCm',
  ];
  return displayOrder.flatMap((field) =>
    [...seriesByKey.values()].filter((series) => series.measurement.field === field),
  );
}
