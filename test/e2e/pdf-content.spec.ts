import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { SAMPLE_PROFILE } from '~/dev/sample-data/featured-client';
import { printHtmlToPdf } from '~/dev/server/print-route';
import { SECTION_TYPES, type SectionType } from '~/models/records';
import { buildPdfSource } from '~/services/pdf/build-pdf-source';
import { buildPageStyle, selectPaper } from '~/services/pdf/paper';
import { readPdf } from '~/test/e2e/support/read-pdf';
import { createTestLocalizer } from '~/test/support/test-localizer';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';

const AT = '2026-12-12T12:00:00.000Z';

/** Each section's stored data, and the text that it must print besides its "…-value" strings. */
const SECTIONS: Record<SectionType, [data: object, expectedTexts: string[]]> = {
  client: [
    {
      birthDate: '1958-03-14',
      sex: 'female',
      phone: 'phone-value',
      email: 'a@email-value.es',
      occupation: 'occupation-value',
      referral: 'referral-value',
      notes: 'clientnotes-value',
    },
    ['14 Mar 1958', 'Female'],
  ],
  medicalHistory: [
    {
      allergies: 'allergies-value',
      medications: 'medications-value',
      conditions: ['cold_sores'],
      otherConditions: 'condition-value',
      surgeries: 'surgeries-value',
      pregnancy: 'breastfeeding',
      notes: 'medicalnotes-value',
      reviewedAt: new Date(2026, 10, 2, 12).toISOString(),
      conflicts: [{ field: 'surgeries', value: 'conflict-value', updatedAt: AT }],
    },
    ['Medical alert', 'Cold sores', 'Breastfeeding', '2 Nov 2026'],
  ],
  aestheticProfile: [
    {
      previousTreatments: 'previous-value',
      sunExposure: 'high',
      smoker: false,
      alcohol: 'occasional',
      waterLitres: 1.5,
      sleepHours: 0,
      diet: 'diet-value',
      exercise: 'exercise-value',
      observations: 'observations-value',
    },
    ['Sun exposure High', 'Does not smoke', 'Occasional', '1.5 L', 'night 0 h'],
  ],
  facialAssessment: [
    {
      date: '2026-09-05',
      skinType: 'oily',
      phototype: 4,
      hydration: 'low',
      sensitivity: 'moderate',
      lesions: ['acne', 'scars'],
      lesionMarks: [{ zone: 'chin', lesion: 'acne' }],
      photoIds: ['absent'],
      notes: 'facialnotes-value',
    },
    [
      '5 Sep',
      'Oily',
      'IV: rarely burns',
      'Hydration Low',
      'Sensitivity Moderate',
      'Acne, Scars',
      'Chin: Acne',
      'Image missing',
    ],
  ],
  skincareRoutine: [
    {
      steps: [
        { period: 'pm', order: 0, product: 'step-value', category: 'eye_care', frequency: 'as_needed' },
      ],
    },
    ['Evening', 'Eye care', 'As needed'],
  ],
  bodyAssessment: [
    {
      date: '2026-10-06',
      weightKg: 70,
      heightCm: 165,
      waistCm: 80,
      hipCm: 99,
      otherMeasures: [{ label: 'site-value', cm: 55 }],
      celluliteGrade: 0,
      flaccidity: 'severe',
      notes: 'bodynotes-value',
    },
    ['6 Oct 2026', '70 kg', '165 cm', 'BMI 25.7', '80 cm', '99 cm', '55 cm', '0: none', 'Severe'],
  ],
  consultation: [
    {
      at: AT,
      reason: 'reason-value',
      treatment: 'treatment-value',
      products: 'products-value',
      plan: 'plan-value',
      course: { id: randomUUID(), name: 'course-value', plannedSessions: 6 },
    },
    ['Dec 2026', 'session 1 of 6'],
  ],
  progressNote: [{ date: '2026-08-19', text: 'progress-value' }, ['19 Aug 2026']],
  consentForm: [
    {
      title: 'title-value',
      body: 'body-value',
      procedure: 'procedure-value',
      guardianName: 'guardian-value',
    },
    ['Unfinished: nobody has signed'],
  ],
  appointment: [
    {
      startAt: '2027-02-10T12:00:00Z',
      durationMin: 45,
      type: 'follow_up',
      status: 'no_show',
      notes: 'appointment-value',
    },
    ['Feb 2027', '45 min', 'Follow-up', 'No-show'],
  ],
};

function listExpectedTexts(section: SectionType): string[] {
  const [data, expectedTexts] = SECTIONS[section];
  return [...expectedTexts, ...JSON.stringify(data).match(/\w+-value/g)];
}

let storage: TestStorage;
let clientId: string;

async function printSections(sections: readonly SectionType[]) {
  const context = {
    ...storage,
    professional: { id: randomUUID(), ...SAMPLE_PROFILE },
    localizer: createTestLocalizer(),
    onProgress: () => undefined,
  };
  const { html } = await buildPdfSource(context, { clientId, sections, includesPhotos: true });
  return readPdf(await printHtmlToPdf(html + buildPageStyle(selectPaper('GB'))));
}

test.beforeEach(async () => {
  storage = await openTestStorage();
  clientId = (await storage.addClient()).id;
  const consultation = await storage.addRecord('consultation', clientId, SECTIONS.consultation[0]);
  for (const section of SECTION_TYPES.filter((type) => type !== 'consultation')) {
    await storage.addRecord(section, clientId, {
      ...SECTIONS[section][0],
      ...(section === 'progressNote' && { consultationId: consultation.id }),
    });
  }
});

test('every stored field is printed', async () => {
  const { text } = await printSections(SECTION_TYPES);
  expect(
    SECTION_TYPES.flatMap(listExpectedTexts).filter((expectedText) => !text.includes(expectedText)),
  ).toEqual([]);
});

test('the medical alert comes before every section', async () => {
  expect((await printSections(SECTION_TYPES)).text).toMatch(/Ana Ruiz Medical alert .* General data/);
});

for (const section of SECTION_TYPES) {
  test(`nothing from ${section} is printed when it is unticked`, async () => {
    const { text } = await printSections(SECTION_TYPES.filter((type) => type !== section));
    expect(listExpectedTexts(section).filter((expectedText) => text.includes(expectedText))).toEqual([]);
  });
}

test('markup in a note is printed as text', async () => {
  const text = '<script>alert("x")</script> <img src=x> &amp;';
  await storage.addRecord('progressNote', clientId, { date: '2027-01-01', text });
  expect((await printSections(['progressNote'])).text).toContain(text);
});

test('a long text keeps every line across pages', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => `line ${index}`);
  await storage.addRecord('medicalHistory', clientId, { notes: lines.join('\n') });
  const { pages } = await printSections(['medicalHistory']);
  expect(pages.join('\n').match(/line \d+$/gm)).toEqual(lines);
});

test('wherever the page ends, headings keep their text and signature blocks stay whole', async () => {
  for (let lineCount = 1; lineCount <= 30; lineCount++) {
    const body = `Opening paragraph\n\n${'More text.\n'.repeat(lineCount)}\nClosing paragraph`;
    await storage.addRecord('consentForm', clientId, { title: 'Form title', procedure: 'Peel', body });
  }
  const { pages } = await printSections(['consentForm']);
  const countPerPage = (text: string) => pages.map((page) => page.split(text).length - 1);
  expect(countPerPage('Form title')).toEqual(countPerPage('Opening paragraph'));
  expect(countPerPage('Not signed')).toEqual(countPerPage('· Professional').map((count) => 2 * count));
});
