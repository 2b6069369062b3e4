import * as fc from 'fast-check';

import { areSlotsOverlapping, findConsultationAppointment, needsStatus } from '~/models/scheduling';
import { checkProperty } from '~/test/support/property';
import { spawnEntryPoint } from '~/test/support/server-process';
import { buildInstant } from '~/test/support/wire-records';

const buildSlot = ([startMinute, durationMin]: number[]) => ({
  startAt: buildInstant(startMinute),
  durationMin,
});
const listMinutes = ([startMinute, durationMin]: number[]) =>
  Array.from({ length: durationMin }, (_, index) => startMinute + index);

/** Evaluates an expression in a process of its own, because a Jest worker cannot change its time zone. */
async function evaluateInTimeZone(timeZone: string, expression: string): Promise<string> {
  const imports =
    "Object.assign(globalThis, require('./models/scheduling'), require('./models/dates'), require('./test/support/test-localizer'));";
  const child = spawnEntryPoint(['--print', imports + expression], { TZ: timeZone });
  await child.exitCode;
  return child.getOutput().trim();
}

test('two slots overlap exactly when they share a minute', () => {
  const slot = fc
    .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
    .map((quarters) => quarters.map((count) => count * 15));
  checkProperty(
    fc.property(slot, slot, (first, second) => {
      expect(areSlotsOverlapping(buildSlot(first), buildSlot(second))).toBe(
        listMinutes(first).some((minute) => listMinutes(second).includes(minute)),
      );
    }),
  );
});

test.each([
  ['scheduled', 29, false],
  ['scheduled', 30, true],
  ['done', 30, false],
])(
  'a %s half-hour appointment, %i minutes after its start, needs a status: %s',
  (status, minute, isNeeded) => {
    expect(needsStatus({ ...buildSlot([0, 30]), status }, new Date(buildInstant(minute)))).toBe(isNeeded);
  },
);

test.each([
  ['Europe/Madrid', "getFollowUpStart('2027-03-20T09:00:00Z', 2)", '2027-04-03T08:00:00.000Z'],
  [
    'America/Los_Angeles',
    "moveToDay(new Date('2027-03-13T18:00:00Z'), toLocalDate('2027-03-14')).toISOString()",
    '2027-03-14T17:00:00.000Z',
  ],
  ['America/Los_Angeles', "createTestLocalizer().formatDate('1958-01-01')", '1 Jan 1958'],
  ['Pacific/Tongatapu', "createTestLocalizer().formatDate('1958-01-01')", '1 Jan 1958'],
  [
    'America/Los_Angeles',
    "createTestLocalizer().formatRelativeDateTime('2027-01-08T07:30:00Z')",
    'today, 23:30',
  ],
  [
    'Pacific/Tongatapu',
    "createTestLocalizer().formatRelativeDateTime('2027-01-07T21:00:00Z')",
    'tomorrow, 10:00',
  ],
])('in %s, %s is %s', async (timeZone, expression, expectedOutput) => {
  expect(await evaluateInTimeZone(timeZone, expression)).toBe(expectedOutput);
});

describe('the appointment of a consultation', () => {
  const buildLocalInstant = (day: number, hour: number) => new Date(2027, 0, day, hour).toISOString();
  const buildAppointment = (day: number, hour: number, status = 'scheduled') => ({
    data: { startAt: buildLocalInstant(day, hour), status },
  });

  test('is the nearest one, even if it is already done', () => {
    const appointments = [buildAppointment(7, 17), buildAppointment(7, 10, 'done')];
    expect(findConsultationAppointment(appointments, buildLocalInstant(7, 11))).toBe(appointments[1]);
  });

  test('is never on another day', () => {
    expect(findConsultationAppointment([buildAppointment(8, 0)], buildLocalInstant(7, 23))).toBeUndefined();
  });

  test('is never a cancelled one', () => {
    const appointments = [buildAppointment(7, 11, 'cancelled')];
    expect(findConsultationAppointment(appointments, buildLocalInstant(7, 11))).toBeUndefined();
  });
});
