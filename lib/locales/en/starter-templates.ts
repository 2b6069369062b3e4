function buildTreatmentConsent(clauses: {
  effects: string;
  alternatives: string;
  aftercare: string;
}): string {
  return [
    'This form records the consent of {client} for {professional} to carry out the following: {procedure}.',
    `Effects and risks. ${clauses.effects}`,
    `Alternatives. ${clauses.alternatives} I may also choose no treatment. Results differ from person to person and are not guaranteed.`,
    'My health. What I have said about my allergies, medication, conditions and any pregnancy or breastfeeding is true and complete. I will report any change before each session.',
    `Aftercare. ${clauses.aftercare} If a reaction worries me or does not settle, I will tell my professional and see a doctor.`,
    'My data. My health details, photos and this form are kept in my client file, on my professional’s devices and on the server that backs them up, for my care only. I may ask to see, correct or delete them.',
    'I have been able to ask questions. I may withdraw this consent, or stop the treatment, at any time.',
  ].join('\n\n');
}

export const starterTemplates = {
  facial: {
    title: 'Consent to a facial',
    body: buildTreatmentConsent({
      effects:
        'A facial may include cleansing, exfoliation, extractions, massage and masks. Redness, tightness or a few breakouts are common for a day or two. Small bruises, irritation or an allergic reaction are less common.',
      alternatives: 'We have discussed a gentler facial and care at home.',
      aftercare: 'I will use sunscreen, and avoid heat and exfoliants for as long as I am advised.',
    }),
  },
  peel: {
    title: 'Consent to a chemical peel',
    body: buildTreatmentConsent({
      effects:
        'A peel uses acids to renew the outer skin. Stinging, redness, dryness and flaking are expected. Blisters, cold sores, infection, lighter or darker patches and, rarely, scars can occur.',
      alternatives: 'We have discussed milder exfoliation, care at home and seeing a dermatologist.',
      aftercare:
        'I will use sunscreen daily, leave flaking skin alone, and avoid sun, waxing, retinoids and acids for as long as I am advised.',
    }),
  },
  microneedling: {
    title: 'Consent to microneedling',
    body: buildTreatmentConsent({
      effects:
        'Fine needles make many small punctures in the skin. Discomfort, pinpoint bleeding, redness and swelling are expected. Bruising, cold sores, infection, changes in pigment and, rarely, scars can occur.',
      alternatives: 'We have discussed treatments without needles and seeing a dermatologist.',
      aftercare:
        'I will keep the area clean, protect it from the sun, and avoid make-up, swimming and active products for as long as I am advised.',
    }),
  },
  bodyTreatment: {
    title: 'Consent to a body treatment',
    body: buildTreatmentConsent({
      effects:
        'The treatment may use massage, pressure, heat, ultrasound or electric current. Warmth, redness and tenderness are common. Bruising, swelling, dizziness and, rarely, burns can occur. It is not a treatment for weight loss.',
      alternatives: 'We have discussed manual treatments, exercise and care at home.',
      aftercare: 'I will follow the advice I am given about fluids, activity, heat and sun.',
    }),
  },
  photos: {
    title: 'Consent to the use of photos',
    body: [
      'This form records the permission of {client} for {professional} to show photos taken before, during or after the following: {procedure}.',
      'Where they may appear. In my professional’s portfolio, website and social media, and in training material. My name will not be published, but I may be recognised.',
      'What I should know. Other people can copy what is published online, and such copies cannot be recalled. I will not be paid.',
      'My choice. This permission is separate from my treatment. Refusing it does not change the care I receive.',
      'My data. The originals and this form are kept in my client file. I may ask to see or delete them.',
      'I may withdraw this permission at any time. My professional will then stop using the photos and take down those under their control.',
    ].join('\n\n'),
  },
};
