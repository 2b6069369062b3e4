import * as fc from 'fast-check';

import { addCalendarDays } from '~/models/dates';
import { compareFacialAssessments } from '~/models/facial-changes';
import { buildMeasurementSeries, calculateBmi, findRepeatedLabels } from '~/models/progress';
import { getBlankData } from '~/models/records/blank-data';
import { checkProperty } from '~/test/support/property';
import { buildInstant } from '~/test/support/wire-records';

function buildAssessment(date: string, values: object) {
  return { ...getBlankData('bodyAssessment'), date, ...values };
}

const findSeries = (key: string, assessments: object[]) =>
  buildMeasurementSeries(assessments).find((series) => series.key === key);

test.each([
  [70, 165, 25.7],
  [80, 160, 31.3],
  [70, null, null],
  [null, 165, null],
])('%s kg at %s cm gives a BMI of %s', (weightKg, heightCm, expectedBmi) => {
  expect(calculateBmi(weightKg, heightCm)).toBe(expectedBmi);
});

test('BMI is the nearest tenth of the exact ratio, halves up', () => {
  checkProperty(
    fc.property(
      fc.integer({ min: 200, max: 3000 }),
      fc.integer({ min: 800, max: 2500 }),
      (hectograms, millimetres) => {
        const tenths = Math.round(calculateBmi(hectograms / 10, millimetres / 10) * 10);
        // The exact BMI in tenths is hectograms × 10^6 / millimetres². Cross-multiplied, no division is needed.
        expect(2 * hectograms * 1e6).toBeGreaterThanOrEqual((2 * tenths - 1) * millimetres ** 2);
        expect(2 * hectograms * 1e6).toBeLessThan((2 * tenths + 1) * millimetres ** 2);
      },
    ),
  );
});

test('a delta runs from the first to the latest entry that has the measurement, in any input order', () => {
  const entries = fc.uniqueArray(
    fc.record({ dayIndex: fc.nat(400), millimetres: fc.option(fc.integer({ min: 10, max: 3000 })) }),
    { selector: (entry) => entry.dayIndex },
  );
  checkProperty(
    fc.property(entries, (values) => {
      const millimetresByDay = new Map(
        values
          .filter((value) => value.millimetres !== null)
          .map((value) => [value.dayIndex, value.millimetres]),
      );
      const days = [...millimetresByDay.keys()];
      const expectedChange =
        days.length < 2
          ? null
          : (millimetresByDay.get(Math.max(...days)) - millimetresByDay.get(Math.min(...days))) / 10;
      const assessments = values.map(({ dayIndex, millimetres }) =>
        buildAssessment(addCalendarDays('2026-01-01', dayIndex), {
          waistCm: millimetres && millimetres / 10,
        }),
      );
      expect(findSeries('waistCm', assessments)?.change ?? null).toBe(expectedChange);
    }),
  );
});

test('entries of one day are ordered by creation', () => {
  const later = buildAssessment('2027-01-07', { waistCm: 76, createdAt: buildInstant(2) });
  const earlier = buildAssessment('2027-01-07', { waistCm: 80, createdAt: buildInstant(1) });
  expect(findSeries('waistCm', [later, earlier])?.change).toBe(-4);
});

test('the progress BMI combines the latest weight with the latest height', () => {
  const assessments = [
    buildAssessment('2026-09-05', { weightKg: 72, heightCm: 165 }),
    buildAssessment('2026-12-12', { weightKg: 70 }),
  ];
  expect(findSeries('bmi', assessments)).toMatchObject({ first: 26.4, latest: 25.7, change: -0.7 });
});

test('own labels match regardless of case, accents and spaces', () => {
  const assessments = [
    buildAssessment('2026-09-05', { otherMeasures: [{ label: 'Glúteo alto', cm: 100 }] }),
    buildAssessment('2026-12-12', { otherMeasures: [{ label: 'gluteoALTO', cm: 98 }] }),
  ];
  expect(buildMeasurementSeries(assessments)).toMatchObject([{ change: -2 }]);
});

test('a facial field that one assessment left blank is not a change', () => {
  const first = {
    ...getBlankData('facialAssessment'),
    skinType: 'oily',
    hydration: 'low',
    lesions: ['acne', 'spots'],
  };
  expect(
    compareFacialAssessments(first, {
      ...first,
      skinType: null,
      hydration: 'normal',
      lesions: ['spots', 'scars'],
    }),
  ).toEqual({
    changedFields: ['hydration'],
    lesions: { cleared: ['acne'], appeared: ['scars'], remaining: ['spots'] },
  });
});

test('a label that repeats another or a standard measurement is found', () => {
  expect(findRepeatedLabels(['waist', 'Knee', 'knee '], ['Waist'])).toEqual([0, 2]);
});
