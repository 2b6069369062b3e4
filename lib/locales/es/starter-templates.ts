function buildTreatmentConsent(clauses: {
  effects: string;
  alternatives: string;
  aftercare: string;
}): string {
  return [
    'Este documento recoge el consentimiento de {cliente} para que {profesional} realice lo siguiente: {procedimiento}.',
    `Efectos y riesgos. ${clauses.effects}`,
    `Alternativas. ${clauses.alternatives} También puedo decidir no tratarme. Los resultados varían de una persona a otra y no están garantizados.`,
    'Mi salud. Lo que he indicado sobre mis alergias, medicación, afecciones y un posible embarazo o lactancia es cierto y completo. Avisaré de cualquier cambio antes de cada sesión.',
    `Cuidados posteriores. ${clauses.aftercare} Si una reacción me preocupa o no remite, avisaré a mi profesional y acudiré al médico.`,
    'Mis datos. Mis datos de salud, mis fotos y este documento se guardan en mi ficha, en los dispositivos de mi profesional y en el servidor que los respalda, solo para atenderme. Puedo pedir verlos, corregirlos o eliminarlos.',
    'He podido hacer preguntas. Puedo retirar este consentimiento o interrumpir el tratamiento en cualquier momento.',
  ].join('\n\n');
}

export const starterTemplates = {
  facial: {
    title: 'Consentimiento para tratamiento facial',
    body: buildTreatmentConsent({
      effects:
        'Un tratamiento facial puede incluir limpieza, exfoliación, extracciones, masaje y mascarillas. Es habitual notar rojez, tirantez o algún granito durante uno o dos días. Son menos frecuentes los pequeños hematomas, la irritación o una reacción alérgica.',
      alternatives: 'Hemos hablado de un tratamiento más suave y del cuidado en casa.',
      aftercare:
        'Usaré protector solar y evitaré el calor y los exfoliantes durante el tiempo que se me indique.',
    }),
  },
  peel: {
    title: 'Consentimiento para peeling químico',
    body: buildTreatmentConsent({
      effects:
        'El peeling renueva la capa externa de la piel mediante ácidos. Son de esperar escozor, rojez, sequedad y descamación. Pueden aparecer ampollas, herpes labial, infección, manchas claras u oscuras y, rara vez, cicatrices.',
      alternatives:
        'Hemos hablado de una exfoliación más suave, del cuidado en casa y de acudir a dermatología.',
      aftercare:
        'Usaré protector solar a diario, no arrancaré la piel que se desprenda y evitaré el sol, la cera, los retinoides y los ácidos durante el tiempo que se me indique.',
    }),
  },
  microneedling: {
    title: 'Consentimiento para microagujas',
    body: buildTreatmentConsent({
      effects:
        'Unas agujas finas hacen muchas punciones pequeñas en la piel. Son de esperar molestias, puntos de sangrado, rojez e hinchazón. Pueden aparecer hematomas, herpes labial, infección, cambios de pigmentación y, rara vez, cicatrices.',
      alternatives: 'Hemos hablado de tratamientos sin agujas y de acudir a dermatología.',
      aftercare:
        'Mantendré la zona limpia, la protegeré del sol y evitaré el maquillaje, la piscina y los productos con activos durante el tiempo que se me indique.',
    }),
  },
  bodyTreatment: {
    title: 'Consentimiento para tratamiento corporal',
    body: buildTreatmentConsent({
      effects:
        'El tratamiento puede emplear masaje, presión, calor, ultrasonidos o corriente eléctrica. Es habitual notar calor, rojez y sensibilidad. Pueden aparecer hematomas, hinchazón, mareo y, rara vez, quemaduras. No es un tratamiento para perder peso.',
      alternatives: 'Hemos hablado de tratamientos manuales, del ejercicio y del cuidado en casa.',
      aftercare: 'Seguiré las indicaciones que reciba sobre líquidos, actividad, calor y sol.',
    }),
  },
  photos: {
    title: 'Consentimiento para el uso de fotos',
    body: [
      'Este documento recoge el permiso de {cliente} para que {profesional} muestre fotos tomadas antes, durante o después de lo siguiente: {procedimiento}.',
      'Dónde pueden aparecer. En el muestrario, la web y las redes sociales de mi profesional, y en material de formación. No se publicará mi nombre, pero es posible que se me reconozca.',
      'Lo que debo saber. Otras personas pueden copiar lo que se publica en internet, y esas copias no se pueden retirar. No recibiré ningún pago.',
      'Mi decisión. Este permiso es independiente de mi tratamiento. Negarlo no cambia la atención que recibo.',
      'Mis datos. Los originales y este documento se guardan en mi ficha. Puedo pedir verlos o eliminarlos.',
      'Puedo retirar este permiso en cualquier momento. Mi profesional dejará entonces de usar las fotos y retirará las que estén bajo su control.',
    ].join('\n\n'),
  },
};
