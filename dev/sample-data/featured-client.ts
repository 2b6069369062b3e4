import { en } from '~/lib/locales/en';
import { fillPlaceholders } from '~/models/consent';

import { drawPortrait, drawSignature } from './images';
import type { PracticeBuilder } from './practice-builder';

export const SAMPLE_PROFILE = { name: 'Marta Vidal', businessName: 'Estudio Vidal', licenseNo: 'EST-20417' };

function addPeelCourse({ addRecord, getDay, getInstant, random }: PracticeBuilder, clientId: string): void {
  const course = { id: random.nextId(), name: 'Peel course', plannedSessions: 6 };
  const session = {
    reason: 'Marks on both cheeks',
    treatment: 'Mandelic peel',
    products: 'Mandelic acid 30%, ceramide mask',
    course,
  };
  addRecord('consultation', clientId, {
    at: getInstant(-124, '10:00'),
    reason: 'Dull skin and marks after the summer',
    treatment: 'Hydrating facial',
    products: 'Hyaluronic serum, ceramide mask',
    plan: 'Build up hydration, then start a light peel course.',
  });
  addRecord('consultation', clientId, {
    ...session,
    at: getInstant(-69, '11:30'),
    plan: 'Tolerated 3 minutes. Try 4 next time.',
  });
  const consultationId = addRecord('consultation', clientId, {
    ...session,
    at: getInstant(-27, '11:30'),
    plan: 'Review in 4 weeks; same strength if calm.',
  });
  addRecord('progressNote', clientId, {
    date: getDay(-20),
    text: 'Redness settled after two days. No peeling.',
    consultationId,
  });
  addRecord('progressNote', clientId, {
    date: getDay(-9),
    text: 'Sent a message: make-up sits better and the left cheek is clearly lighter.',
  });
  addRecord('appointment', clientId, {
    startAt: getInstant(0, '16:30'),
    durationMin: 60,
    type: 'consultation',
    notes: 'Third peel',
  });
}

function addAssessments({ addRecord, addFile, getDay }: PracticeBuilder, clientId: string): void {
  const addPhotos = (spotCount: number) =>
    [undefined, '40 110 130 169', '130 110 130 169'].map((viewBox) =>
      addFile('photo', drawPortrait(spotCount, viewBox)),
    );
  const skin = { skinType: 'combination', phototype: 3, sensitivity: 'moderate' } as const;
  addRecord('facialAssessment', clientId, {
    ...skin,
    date: getDay(-124),
    hydration: 'low',
    lesions: ['acne', 'spots'],
    lesionMarks: [
      { zone: 'left_cheek', lesion: 'spots' },
      { zone: 'right_cheek', lesion: 'spots' },
      { zone: 'forehead', lesion: 'acne' },
      { zone: 'chin', lesion: 'acne' },
    ],
    photoIds: addPhotos(22),
    notes: 'Tight after cleansing. Marks darken in summer.',
  });
  addRecord('facialAssessment', clientId, {
    ...skin,
    date: getDay(-27),
    hydration: 'normal',
    lesions: ['spots'],
    lesionMarks: [{ zone: 'right_cheek', lesion: 'spots' }],
    photoIds: addPhotos(4),
  });

  const measurements = [
    [-124, 72, 80, 58],
    [-93, 71.4, 79, 57.5],
    [-69, 70.8, 77.5, 57],
    [-27, 70, 76, 56.5],
  ] as const;
  for (const [dayOffset, weightKg, waistCm, thighCm] of measurements) {
    addRecord('bodyAssessment', clientId, {
      date: getDay(dayOffset),
      weightKg,
      waistCm,
      heightCm: 165,
      otherMeasures: [{ label: 'left_thigh', cm: thighCm }],
      flaccidity: 'mild',
    });
  }
}

function addSignedConsent({ addRecord, addFile, getInstant }: PracticeBuilder, clientId: string): void {
  const { name: professionalName, ...credentials } = SAMPLE_PROFILE;
  const names = { clientName: 'Ana Ruiz', professionalName, procedure: 'Mandelic peel, whole face' };
  const { title, body } = en.starterTemplates.peel;
  addRecord('consentForm', clientId, {
    ...names,
    ...credentials,
    title,
    sourceBody: body,
    body: fillPlaceholders(body, names),
    status: 'completed',
    clientSignatureId: addFile('signature', drawSignature('client')),
    clientSignedAt: getInstant(-69, '11:24'),
    proSignatureId: addFile('signature', drawSignature('professional')),
    proSignedAt: getInstant(-69, '11:26'),
  });
}

/** Adds Ana Ruiz, whose file uses every section. */
export function addFeaturedClient(builder: PracticeBuilder): void {
  const { addClient, addRecord, getDay, getInstant } = builder;
  const clientId = addClient({
    firstName: 'Ana',
    lastName: 'Ruiz',
    birthDate: getDay(-12_600),
    sex: 'female',
    phone: '612 345 678',
    email: 'ana.ruiz@example.com',
    occupation: 'Architect',
    referral: 'Lucía Ortega',
    notes: 'Prefers unscented products.',
  });
  addRecord('medicalHistory', clientId, {
    allergies: 'aspirin, latex',
    medications: 'levothyroxine',
    conditions: ['thyroid'],
    surgeries: 'Appendectomy as a teenager',
    pregnancy: 'none',
    reviewedAt: getInstant(-27, '11:30'),
  });
  addRecord('aestheticProfile', clientId, {
    previousTreatments: 'Occasional facials',
    sunExposure: 'high',
    smoker: false,
    alcohol: 'occasional',
    waterLitres: 1.5,
    sleepHours: 7,
    diet: 'Varied, little dairy',
    exercise: 'Runs outdoors three times a week',
    observations: 'Visits building sites and forgets to reapply sunscreen.',
  });
  const steps = [
    ['am', 'Gentle gel cleanser', 'cleanser', 'daily'],
    ['am', 'Vitamin C 10%', 'serum', 'daily'],
    ['am', 'Mineral SPF 50', 'sunscreen', 'daily'],
    ['pm', 'Cleansing balm', 'cleanser', 'daily'],
    ['pm', 'Retinol 0.3%', 'retinoid', 'every_other_day'],
    ['pm', 'Ceramide cream', 'moisturiser', 'daily'],
  ] as const;
  addRecord('skincareRoutine', clientId, {
    steps: steps.map(([period, product, category, frequency], order) => ({
      period,
      order,
      product,
      category,
      frequency,
    })),
  });
  addPeelCourse(builder, clientId);
  addAssessments(builder, clientId);
  addSignedConsent(builder, clientId);
}
