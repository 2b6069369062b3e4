import { findRoutineCautions, findTreatmentCautions, listFindings } from '~/models/cautions';
import { isReviewDue, listAlertItems } from '~/models/medical-alert';
import { getBlankData } from '~/models/records/blank-data';
import { CONDITIONS } from '~/models/records/medical-history';

const buildHistory = (values: object) => ({ ...getBlankData('medicalHistory'), ...values });
const buildRoutine = (product: string, category = '') => ({
  ...getBlankData('skincareRoutine'),
  steps: [{ period: 'pm', product, category }],
});
const listQuotes = (sources: object, treatment: string) =>
  findTreatmentCautions(listFindings(sources), treatment).map((finding) => finding.quote);

test.each([
  [{ medications: 'roacutan' }, 'Peeling químico', ['roacutan']],
  [{ medications: 'omeprazol, ISOTRETINOÍNA20mg' }, 'láser', ['ISOTRETINOÍNA20mg']],
  [{ medications: 'isotretinoin' }, 'dermaplaning', []],
  [{ medications: 'Sintrom' }, 'micro agujas', ['Sintrom']],
  [{ medications: 'Roacután' }, 'TCA 15%', ['Roacután']],
  [{ conditions: ['pacemaker'] }, 'Alta frecuencia', ['pacemaker']],
  [{ medications: 'aspirin' }, 'peel', []],
  [{ allergies: 'látex, aspirina' }, 'peels', ['aspirina']],
  [{ allergies: 'doxycycline' }, 'wax', []],
  [{ notes: 'Alérgica a la aspirina' }, 'peel', ['Alérgica a la aspirina']],
  [{ notes: 'Sana. No está embarazada.' }, 'peel', ['No está embarazada']],
  [{ conditions: ['epilepsy'] }, 'LED mask', ['epilepsy']],
  [{ conditions: ['epilepsy'] }, 'chilled mask', []],
  [{ pregnancy: 'pregnant' }, 'presoterapia', ['pregnant']],
  [{ pregnancy: 'breastfeeding' }, 'presoterapia', []],
  [{ conflicts: [{ field: 'medications', value: 'Accutane' }] }, 'waxing', ['Accutane']],
])('history %j with treatment "%s" quotes %j', (history, treatment, expectedQuotes) => {
  expect(listQuotes({ history: buildHistory(history) }, treatment)).toEqual(expectedQuotes);
});

test.each(CONDITIONS.filter((condition) => condition !== 'thyroid'))(
  'the ticked condition %s is a factor',
  (condition) => {
    expect(listFindings({ history: buildHistory({ conditions: [condition] }) })).not.toEqual([]);
  },
);

test.each([
  ['Retinol 0,3%', ''],
  ['Night cream', 'retinoid'],
])('"%s" in the routine warns on a brow wax', (product, category) => {
  expect(listQuotes({ routine: buildRoutine(product, category) }, 'brow wax')).toEqual([product]);
});

test.each([
  ['pregnant', 2],
  ['none', 0],
])('hydroquinone in the routine with pregnancy status %s gives %i findings', (pregnancy, expectedCount) => {
  expect(
    findRoutineCautions(
      listFindings({ history: buildHistory({ pregnancy }), routine: buildRoutine('Hidroquinona') }),
    ),
  ).toHaveLength(expectedCount);
});

test('"none known" and an unknown pregnancy raise no alert', () => {
  expect(listAlertItems(buildHistory({ noKnownAllergies: true }))).toEqual([]);
});

test.each([
  ['2027-01-06T12:00:00Z', false],
  ['2027-01-08T12:00:00Z', true],
])('on %s, a review from 7 July is due: %s', (now, isDue) => {
  expect(isReviewDue(buildHistory({ reviewedAt: '2026-07-07T12:00:00Z' }), new Date(now))).toBe(isDue);
});

test.each([
  ['Ninguna.', 0],
  ['no latex', 1],
])('the typed allergy "%s" gives %i alert items', (allergies, expectedCount) => {
  expect(listAlertItems(buildHistory({ allergies }))).toHaveLength(expectedCount);
});
