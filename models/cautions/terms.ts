/**
 * The words for each treatment and risk factor, in English and Spanish, separated by commas and written without
 * accents. A word also matches its plural, and a trailing "*" matches any ending.
 */

export const TREATMENT_TERMS = {
  peel: 'peel, peeling, pilin*, exfoliacion quimica, chemical exfoliation, quimioexfoliacion, tca, jessner, glycolic, glicolico, salicylic, salicilico, mandelic*',
  waxing: 'wax, waxing, waxed, cera, sugaring, depilacion',
  microdermabrasion:
    'microdermabrasion, microdermoabrasion, microderm, dermabrasion, dermoabrasion, punta de diamante',
  microneedling: 'microneedl*, needling, dermapen, dermaroller, microaguja, micro aguja, micropuncion',
  laser: 'laser, ipl, pulsed light, luz pulsada, fotodepilacion, fotorrejuvenecimiento, photorejuvenation',
  dermaplaning: 'dermaplan*',
  led: 'led, light therapy, phototherapy, fototerapia',
  radiofrequency: 'radiofrequency, radio frequency, radiofrecuencia, radio frecuencia, rf, indiba',
  cavitation: 'cavitation, cavitacion, ultracavitacion',
  microcurrent:
    'microcurrent, micro current, microcorriente, micro corriente, galvanic*, high frequency, alta frecuencia',
  pressotherapy: 'pressotherapy, presotherapy, presoterapia',
};

export const FACTOR_TERMS = {
  isotretinoin:
    'isotretinoin*, accutane, roaccutan*, roacutan*, absorica, amnesteem, claravis, myorisan, zenatane, oratane, dercutane, isoacne, acnemin, mayesta',
  retinoid:
    'retinol, retinal, retinald*, retinoid*, retinoic*, tretinoin*, retin a, renova, ziana, adapalen*, differin*, epiduo, tazaroten*, tazorac',
  exfoliatingAcid:
    'aha, bha, glycolic, glicolico, salicylic, salicilico, lactic acid, acido lactico, mandelic*, benzoyl, benzoilo',
  hydroquinone: 'hydroquinone, hidroquinona',
  photosensitisingAntibiotic:
    'doxycyclin*, doxiciclina, minocyclin*, minociclina, tetracyclin*, tetraciclina, lymecycline, ciprofloxacin*',
  corticosteroid:
    'corticosteroid*, corticoesteroide, corticoid*, steroid, esteroide, cortison*, hydrocortisone, hidrocortisona, prednison*, prednisolon*, dexamethasone, dexametasona, betamethasone, betametasona',
  anticoagulant:
    'anticoagula*, blood thinner, warfarin*, aldocumar, acenocoumarol, acenocumarol, sintrom, dabigatran, pradaxa, rivaroxaban, xarelto, apixaban, eliquis, edoxaban, lixiana, heparin*',
  bleedingDisorder:
    'bleeding disorder, haemophilia, hemophilia, hemofilia, trastorno de coagulacion, trastorno de la coagulacion',
  salicylateAllergy: 'aspirin*, salicyl*, salicil*, acetylsalicylic, acetilsalicilico, aas',
  pregnant: 'pregnant, pregnancy, embarazada, embarazo, gestante',
  breastfeeding: 'breastfeeding, breast feeding, lactancia, amamantando',
  implant: 'pacemaker, marcapasos, metal implant, implante metalico, protesis metalica',
  epilepsy: 'epilep*',
  reactiveSkin: 'cold sore, herpes, keloid, queloide, rosacea, eczema, eccema, psoriasis, soriasis',
  diabetes: 'diabet*',
  cancerTreatment: 'cancer, chemo, chemotherapy, radiotherapy, quimio, quimioterapia, radioterapia, oncolog*',
  autoimmune: 'autoimmune, autoinmune, lupus',
  thrombosis: 'thrombosis, trombosis, dvt',
  heartDisease: 'heart disease, heart failure, cardiopatia, enfermedad cardiaca, insuficiencia cardiaca',
  kidneyOrLiverDisease:
    'kidney disease, liver disease, kidney failure, enfermedad renal, enfermedad hepatica, insuficiencia renal, insuficiencia hepatica',
  hypertension: 'hypertensi*, hipertens*, high blood pressure, tension alta, presion alta',
};

export type Treatment = keyof typeof TREATMENT_TERMS;
export type Factor = keyof typeof FACTOR_TERMS;
