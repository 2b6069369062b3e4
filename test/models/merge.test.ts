import * as fc from 'fast-check';

import { getBlankData } from '~/models/records/blank-data';
import { listConflictChoices } from '~/models/sync/conflict-choices';
import { resolveRecord } from '~/models/sync/resolve-record';
import { checkProperty } from '~/test/support/property';
import { buildEdit, buildInstant, buildRecord } from '~/test/support/wire-records';

const history = buildRecord('medicalHistory', 'client', {
  ...getBlankData('medicalHistory'),
  allergies: 'latex',
  conditions: ['diabetes'],
});
const applyPushes = (stored: object, ...pushes: object[]) =>
  pushes.reduce((record, pushed) => resolveRecord(record, pushed, buildInstant(59)).record, stored).data;

test('edits to different fields both survive, in either order', () => {
  checkProperty(
    fc.property(
      fc.string(),
      fc.string(),
      fc.nat(9),
      fc.nat(9),
      (allergies, notes, firstMinute, secondMinute) => {
        const edits = [
          buildEdit(history, { allergies }, firstMinute),
          buildEdit(history, { notes }, secondMinute),
        ];
        expect(applyPushes(history, ...edits)).toEqual({ ...history.data, allergies, notes });
        expect(applyPushes(history, ...edits.reverse())).toEqual({ ...history.data, allergies, notes });
      },
    ),
  );
});

test('a set keeps the additions and removals of both sides', () => {
  const photoIds = fc.subarray([...'abcdefghijkl']);
  checkProperty(
    fc.property(photoIds, photoIds, photoIds, (base, first, second) => {
      const isKept = (id: string) =>
        base.includes(id)
          ? first.includes(id) && second.includes(id)
          : first.includes(id) || second.includes(id);
      const assessment = buildRecord('facialAssessment', 'client', { photoIds: base });
      const merged = applyPushes(
        assessment,
        buildEdit(assessment, { photoIds: first }, 1),
        buildEdit(assessment, { photoIds: second }, 2),
      );
      expect([...merged.photoIds].sort()).toEqual([...'abcdefghijkl'].filter(isKept));
    }),
  );
});

test('a tie goes to the stored copy, and the other value is kept', () => {
  expect(
    applyPushes(
      history,
      buildEdit(history, { pregnancy: 'none' }, 1),
      buildEdit(history, { pregnancy: 'pregnant' }, 1),
    ),
  ).toMatchObject({
    pregnancy: 'none',
    conflicts: [{ field: 'pregnancy', value: 'pregnant' }],
  });
});

test('an older push without a base loses whole', () => {
  expect(
    applyPushes(history, buildEdit(history, { notes: 'new' }, 2), {
      ...buildEdit(history, { surgeries: 'old' }, 1),
      base: undefined,
    }),
  ).toMatchObject({ notes: 'new', surgeries: '' });
});

test('an older copy offered after a restore does not silently bring back cleared values', () => {
  const staleCopy = { ...history, reoffered: true };
  expect(
    applyPushes(history, buildEdit(history, { allergies: '', conditions: [] }, 5), staleCopy),
  ).toMatchObject({
    allergies: '',
    conditions: [],
    conflicts: [{ value: 'latex' }, { value: ['diabetes'] }],
  });
});

test.each([
  ['allergies', 'nuts', ['keepBoth', 'replace', 'dismiss']],
  ['pregnancy', 'pregnant', ['replace', 'dismiss']],
])('a conflict in %s with "%s" offers %j', (field, value, expectedActions) => {
  const conflict = { field, value, updatedAt: buildInstant(1) };
  const choices = listConflictChoices(
    { ...history, data: { ...history.data, conflicts: [conflict] } },
    conflict,
    '2027-01-07',
  );
  expect(choices.map((choice) => choice.action)).toEqual(expectedActions);
});
