import type { Factor, Treatment } from './terms';

/**
 * The treatments that call for care when the file names a factor. The pairs follow common salon and device-maker
 * practice. No clinician has reviewed them, and they are not complete.
 */
export const CAUTION_PAIRS: Partial<Record<Factor, Treatment[]>> = {
  isotretinoin: ['peel', 'waxing', 'microdermabrasion', 'microneedling', 'laser'],
  retinoid: ['peel', 'waxing', 'microdermabrasion', 'dermaplaning'],
  exfoliatingAcid: ['peel', 'waxing'],
  photosensitisingAntibiotic: ['peel', 'waxing', 'led'],
  corticosteroid: ['waxing', 'microneedling'],
  anticoagulant: ['microneedling'],
  bleedingDisorder: ['microneedling'],
  salicylateAllergy: ['peel'],
  pregnant: ['peel', 'microneedling', 'radiofrequency', 'cavitation', 'microcurrent', 'pressotherapy'],
  breastfeeding: ['peel', 'microneedling', 'radiofrequency', 'cavitation'],
  implant: ['microcurrent', 'radiofrequency', 'cavitation'],
  epilepsy: ['microcurrent', 'led'],
  reactiveSkin: ['peel', 'microneedling'],
  diabetes: ['microneedling', 'microcurrent'],
  cancerTreatment: ['peel', 'microneedling', 'microcurrent', 'radiofrequency', 'pressotherapy'],
  autoimmune: ['peel', 'led'],
  thrombosis: ['pressotherapy'],
  heartDisease: ['pressotherapy', 'cavitation'],
  kidneyOrLiverDisease: ['cavitation'],
  hypertension: ['cavitation'],
};
