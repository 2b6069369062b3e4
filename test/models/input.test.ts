import * as fc from 'fast-check';

import { joinBirthDate } from '~/models/birth-date';
import { validateRecordData } from '~/models/records/validation';
import { parseDecimal, removeUnstorableCharacters } from '~/models/text';
import { checkProperty } from '~/test/support/property';
import { buildInstant } from '~/test/support/wire-records';

const TODAY = '2027-01-07';
const VALID_DATA = {
  client: { firstName: 'Ana', lastName: 'Ruiz' },
  bodyAssessment: { date: TODAY },
  appointment: { startAt: buildInstant(0), durationMin: 60, type: 'follow_up' },
};
const validateField = (type: string, field: string, value: unknown) =>
  validateRecordData(type, { ...VALID_DATA[type], [field]: value }, TODAY);

test('a decimal reads the same with a comma, a point and stray spaces', () => {
  checkProperty(
    fc.property(fc.nat(300), fc.nat(9), fc.constantFrom(',', '.', ', '), (whole, tenth, mark) => {
      expect(parseDecimal(` ${whole}${mark}${tenth} `)).toBe((whole * 10 + tenth) / 10);
    }),
  );
});

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['70,', 70],
  ['1,2,3', NaN],
  ['1e2', NaN],
  ['7 0', NaN],
])('"%s" is parsed as %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['bodyAssessment', 'weightKg', 20, 300],
  ['bodyAssessment', 'heightCm', 80, 250],
  ['bodyAssessment', 'waistCm', 1, 300],
  ['bodyAssessment', 'hipCm', 1, 300],
  ['appointment', 'durationMin', 15, 480],
])('%s.%s accepts %i to %i', (type, field, min, max) => {
  expect([min - 1, min, max, max + 1].map((value) => validateField(type, field, value).success)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  ['birthDate', '2027-01-08'],
  ['birthDate', '1990-02-30'],
  ['email', 'ana@example'],
  ['firstName', '  '],
  ['notes', 'x'.repeat(20_001)],
])('invalid client field %s is refused (case %#)', (field, value) => {
  expect(validateField('client', field, value)).toMatchObject({ issues: [{ path: [field] }] });
});

test.each([
  ['lastName', ' de  la Cruz ', 'de la Cruz'],
  ['email', ' Ana@Example.COM ', 'ana@example.com'],
])('client field %s is normalized', (field, value, expectedValue) => {
  expect(validateField('client', field, value).data[field]).toBe(expectedValue);
});

test.each([
  ['58', '1958-03-04'],
  ['09', '2009-03-04'],
  ['1958', '1958-03-04'],
])('birth year "%s" gives %s', (year, expectedDate) => {
  expect(joinBirthDate({ day: '4', month: '3', year }, TODAY)).toBe(expectedDate);
});

test('removing unstorable characters keeps a whole emoji', () => {
  expect(removeUnstorableCharacters('a\u0000🌿\ud83c')).toBe('a🌿');
});
