import type { RecordData } from '~/models/records';

import type { PracticeBuilder } from './practice-builder';

interface SampleClient {
  name: [firstName: string, lastName: string];
  age: number;
  history?: Partial<RecordData<'medicalHistory'>>;
  lastVisit?: [dayOffset: number, treatment: string, products: string];
  appointment?: [dayOffset: number, time: string, durationMin: number];
}

const SAMPLE_CLIENTS: SampleClient[] = [
  {
    name: ['Lucía', 'Ortega'],
    age: 41,
    lastVisit: [-29, 'Radiofrequency', 'Conductive gel'],
    appointment: [0, '09:00', 45],
  },
  { name: ['Nora', 'Keane'], age: 29, appointment: [1, '10:00', 60] },
  {
    name: ['Iris', 'Tanaka'],
    age: 37,
    lastVisit: [-14, 'Brow wax', 'Aloe gel'],
    appointment: [1, '16:15', 30],
  },
  {
    name: ['Sofía', 'Muñoz'],
    age: 24,
    history: { medications: 'Roacután 20 mg' },
    lastVisit: [-17, 'Calming facial', 'Oat mask'],
    appointment: [4, '12:00', 60],
  },
  {
    name: ['Carmen', 'Álvarez'],
    age: 68,
    history: { medications: 'Sintrom', conditions: ['pacemaker', 'hypertension'] },
    lastVisit: [-220, 'Facial massage', 'Rosehip oil'],
    appointment: [6, '11:00', 60],
  },
  {
    name: ['Priya', 'Rao'],
    age: 33,
    history: { pregnancy: 'pregnant' },
    lastVisit: [-4, 'Hydrating facial', 'Hyaluronic serum'],
    appointment: [24, '17:00', 45],
  },
  { name: ['Elena', 'Marín'], age: 52, lastVisit: [-66, 'Microneedling', 'Peptide serum'] },
  { name: ['Mateo', 'de la Cruz'], age: 16, lastVisit: [-35, 'Deep cleanse', 'Clay mask'] },
];

export function addOtherClients({ addClient, addRecord, getDay, getInstant }: PracticeBuilder): void {
  for (const [
    index,
    {
      name: [firstName, lastName],
      age,
      history,
      lastVisit,
      appointment,
    },
  ] of SAMPLE_CLIENTS.entries()) {
    const clientId = addClient({
      firstName,
      lastName,
      birthDate: getDay(-366 * age),
      phone: `655 010 20${index}`,
    });
    if (lastVisit) {
      const [dayOffset, treatment, products] = lastVisit;
      const at = getInstant(dayOffset, '12:00');
      addRecord('consultation', clientId, { at, treatment, products });
      addRecord('medicalHistory', clientId, { noKnownAllergies: true, reviewedAt: at, ...history });
    }
    if (appointment) {
      const [dayOffset, time, durationMin] = appointment;
      addRecord('appointment', clientId, {
        startAt: getInstant(dayOffset, time),
        durationMin,
        type: lastVisit ? 'follow_up' : 'consultation',
      });
    }
  }
}
