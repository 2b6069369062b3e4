import { addMonths } from 'date-fns/addMonths';

import type { RecordData } from '~/models/records';
import { foldText } from '~/models/text';

type MedicalHistory = RecordData<'medicalHistory'>;

const REVIEW_INTERVAL_MONTHS = 6;

/** Blank, or a typed "none" and nothing else. */
const NEGATIVE_ANSWER = /^(no|none|none known|n\/a|nada|ninguna|ninguno|ninguna conocida|-)?\.?$/;

export interface AlertItem {
  field: 'allergies' | 'medications' | 'conditions' | 'pregnancy';
  values: string[];
}

/** Returns a text field's value and those that lost a sync conflict, which count until they are dismissed. */
export function listTextValues(history: MedicalHistory, field: keyof MedicalHistory): string[] {
  const losingValues = history.conflicts
    .filter((conflict) => conflict.field === field)
    .map((conflict) => conflict.value);
  return [history[field], ...losingValues].filter(
    (value): value is string => typeof value === 'string' && !NEGATIVE_ANSWER.test(foldText(value)),
  );
}

export function listAlertItems(history: MedicalHistory | undefined): AlertItem[] {
  if (!history) return [];
  const items: AlertItem[] = [
    { field: 'allergies', values: listTextValues(history, 'allergies') },
    { field: 'medications', values: listTextValues(history, 'medications') },
    { field: 'conditions', values: [...history.conditions, ...listTextValues(history, 'otherConditions')] },
    {
      field: 'pregnancy',
      values: listTextValues(history, 'pregnancy').filter(
        (status) => status === 'pregnant' || status === 'breastfeeding',
      ),
    },
  ];
  return items.filter((item) => item.values.length > 0);
}

export function isReviewDue({ reviewedAt }: MedicalHistory, now: Date): boolean {
  return reviewedAt === null || addMonths(reviewedAt, REVIEW_INTERVAL_MONTHS) <= now;
}
