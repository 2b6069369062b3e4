import { getBlankData } from '~/models/records/blank-data';
import { applySuggestion, listUsedItems } from '~/models/suggestions';
import { buildTimeline } from '~/models/timeline';
import { buildInstant } from '~/test/support/wire-records';

const buildEntry = (type: string, id: string, data: object) => ({
  type,
  id,
  updatedAt: buildInstant(0),
  data: { ...getBlankData(type), ...data },
});
const consultation = buildEntry('consultation', 'visit', { at: '2026-12-12T12:00:00Z' });
const linkedNote = buildEntry('progressNote', 'note', { date: '2026-12-19', consultationId: 'visit' });
const assessment = buildEntry('facialAssessment', 'assessment', { date: '2026-12-15' });

test('the timeline is newest first, with a linked note under its consultation', () => {
  expect(buildTimeline([consultation, linkedNote, assessment])).toMatchObject([
    { entry: assessment },
    { entry: consultation, linkedNotes: [linkedNote] },
  ]);
});

test('a note whose consultation was deleted stands alone', () => {
  expect(buildTimeline([linkedNote])).toMatchObject([{ entry: linkedNote }]);
});

test('used items are split at commas, but not at a decimal comma', () => {
  expect(listUsedItems(['Retinol 0,3%, Sérum', 'serum;  mask '])).toEqual(['Retinol 0,3%', 'Sérum', 'mask']);
});

test.each([
  ['', 'Clay mask'],
  ['Toner, cl', 'Toner, Clay mask'],
  ['Toner', 'Toner, Clay mask'],
  ['Toner, ', 'Toner, Clay mask'],
])('the chip "Clay mask" turns "%s" into "%s"', (text, expectedText) => {
  expect(applySuggestion(text, 'Clay mask')).toBe(expectedText);
});
