import { listTextValues } from '~/models/medical-alert';
import type { RecordData } from '~/models/records';
import type { RoutineStep } from '~/models/records/skincare-routine';
import { foldText } from '~/models/text';

import { createTermMatcher } from './match-terms';
import { CAUTION_PAIRS } from './pairs';
import { type Factor, FACTOR_TERMS, TREATMENT_TERMS } from './terms';

const matchFactors = createTermMatcher(FACTOR_TERMS);
const matchTreatments = createTermMatcher(TREATMENT_TERMS);

export type FindingSource =
  | 'allergies'
  | 'medications'
  | 'conditions'
  | 'surgeries'
  | 'pregnancy'
  | 'notes'
  | 'previousTreatments'
  | 'routine'
  | 'lesions';

/** Something in a client's file that can call for care. */
export interface Finding {
  factor: Factor;
  source: FindingSource;
  /** The file's own words, or the value of the choice that was ticked. */
  quote: string;
}

export interface CautionSources {
  history?: RecordData<'medicalHistory'>;
  profile?: RecordData<'aestheticProfile'>;
  routine?: RecordData<'skincareRoutine'>;
  latestFacial?: RecordData<'facialAssessment'>;
}

function isFactorInContext(factor: Factor, source: FindingSource, text: string): boolean {
  // Aspirin is a factor only as an allergy, and an allergy to a drug does not mean that she takes it.
  if (factor === 'salicylateAllergy') return source === 'allergies' || /all?erg/.test(foldText(text));
  return source !== 'allergies';
}

function findInText(source: FindingSource, texts: string[]): Finding[] {
  return texts.flatMap((text) =>
    matchFactors(text)
      .filter(({ key }) => isFactorInContext(key, source, text))
      .map(({ key, quote }) => ({ factor: key, source, quote })),
  );
}

/** The value of a choice is English words joined by underscores, so the same terms match it. */
function findInChoices(source: FindingSource, values: string[]): Finding[] {
  return values.flatMap((value) =>
    findInText(source, [value]).map((finding) => ({ ...finding, quote: value })),
  );
}

function findInRoutine({ steps, conflicts }: RecordData<'skincareRoutine'>): Finding[] {
  const losingSteps = conflicts.flatMap(({ field, value }) =>
    field === 'steps' ? (value as RoutineStep[]) : [],
  );
  return [...steps, ...losingSteps].flatMap(({ product, category }) =>
    findInText('routine', [product, category]).map((finding) => ({ ...finding, quote: product })),
  );
}

function findInHistory(history: RecordData<'medicalHistory'>): Finding[] {
  return [
    ...(['allergies', 'medications', 'surgeries', 'notes'] as const).flatMap((field) =>
      findInText(field, listTextValues(history, field)),
    ),
    ...findInChoices('conditions', history.conditions),
    ...findInText('conditions', listTextValues(history, 'otherConditions')),
    ...findInChoices('pregnancy', listTextValues(history, 'pregnancy')),
  ];
}

export function listFindings({ history, profile, routine, latestFacial }: CautionSources): Finding[] {
  return [
    ...(history ? findInHistory(history) : []),
    ...findInText('previousTreatments', [profile?.previousTreatments ?? '']),
    ...(routine ? findInRoutine(routine) : []),
    ...findInChoices('lesions', latestFacial?.lesions ?? []),
  ];
}

/** Returns the findings that call for care with any treatment named in `treatmentText`. */
export function findTreatmentCautions(findings: Finding[], treatmentText: string): Finding[] {
  const treatments = matchTreatments(treatmentText);
  return findings.filter(({ factor }) => treatments.some(({ key }) => CAUTION_PAIRS[factor]?.includes(key)));
}

/** Returns the pregnancy or breastfeeding status with the routine's retinoids and hydroquinone, if she has both. */
export function findRoutineCautions(findings: Finding[]): Finding[] {
  const statuses = findings.filter(({ factor }) => factor === 'pregnant' || factor === 'breastfeeding');
  const products = findings.filter(
    ({ source, factor }) => source === 'routine' && (factor === 'retinoid' || factor === 'hydroquinone'),
  );
  return statuses.length > 0 && products.length > 0 ? [...statuses, ...products] : [];
}
