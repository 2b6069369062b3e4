import type { RecordData } from '~/models/records';

type FacialAssessment = RecordData<'facialAssessment'>;

const GRADED_FIELDS = ['skinType', 'hydration', 'sensitivity', 'phototype'] as const;

/** A field that either assessment left blank has not been compared, so it is not a change. */
export function compareFacialAssessments(first: FacialAssessment, latest: FacialAssessment) {
  return {
    changedFields: GRADED_FIELDS.filter(
      (field) => first[field] !== null && latest[field] !== null && first[field] !== latest[field],
    ),
    lesions: {
      cleared: first.lesions.filter((lesion) => !latest.lesions.includes(lesion)),
      appeared: latest.lesions.filter((lesion) => !first.lesions.includes(lesion)),
      remaining: latest.lesions.filter((lesion) => first.lesions.includes(lesion)),
    },
  };
}
