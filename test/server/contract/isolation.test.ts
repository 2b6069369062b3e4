import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD, type TestUser } from '~/test/support/api-client';
import { createImage } from '~/test/support/images';
import { registerServerFixture, STORAGE_FACTORIES } from '~/test/support/test-server';
import { buildClient, buildEdit, buildInstant, buildRecord } from '~/test/support/wire-records';

const client = buildClient({ notes: 'confidential' });
const assessment = buildRecord('facialAssessment', client.id, { date: '2027-01-07', photoIds: ['photo'] });
const guessedClient = buildEdit({ ...client, data: {} }, { firstName: 'X', lastName: 'Y' }, 9);

describe.each(STORAGE_FACTORIES)('account isolation on %s', (_name, createStorage) => {
  const fixture = registerServerFixture(createStorage);

  async function readOwnerData() {
    const { user } = fixture;
    return [
      await user.pullAllRecords(),
      (await user.call('GET /media/photo')).bytes,
      (await user.call('GET /account')).body.professional,
    ];
  }

  beforeEach(async () => {
    await fixture.user.pushRecords([client, assessment]);
    await fixture.user.uploadMedia('photo', await createImage('jpeg'));
  });

  test.each<[string, (other: TestUser) => Promise<unknown>]>([
    ['GET /sync', (other) => other.pullAllRecords()],
    ['GET /account', (other) => other.call('GET /account')],
    ['POST /sync', (other) => other.pushRecords([guessedClient])],
    ['DELETE /clients/:id', (other) => other.call(`DELETE /clients/${client.id}`)],
    [
      'PUT /media/:id',
      async (other) => other.uploadMedia('photo', await createImage('jpeg', { color: 'blue' })),
    ],
    ['DELETE /account', (other) => other.call('DELETE /account', { json: { password: TEST_PASSWORD } })],
    ['POST /auth/logout', (other) => other.call('POST /auth/logout', { json: other.session })],
    [
      'POST /sync of a profile',
      (other) =>
        other.pushRecords([
          buildRecord(
            'professional',
            '',
            { name: 'X' },
            { id: fixture.user.session.professional.id, clientId: null },
          ),
        ]),
    ],
    [
      'POST /auth/reset/confirm',
      async (other) => {
        await other.call('POST /auth/reset', { json: { email: other.email } });
        const { code } = await fixture.server.takeMail(other.email);
        return other.call('POST /auth/reset/confirm', {
          json: { email: fixture.user.email, code, password: 'another password' },
        });
      },
    ],
    [
      'the purge',
      async (other) => {
        await other.pushRecords([{ ...guessedClient, deletedAt: buildInstant(9) }, assessment]);
        return fixture.server.advanceDays(30, fixture.user).then(() => null);
      },
    ],
  ])('%s by another account reads and changes nothing', async (_route, sendRequest) => {
    const expectedData = await readOwnerData();
    const reply = await sendRequest(await fixture.server.signUp());
    expect(JSON.stringify(reply)).not.toMatch(new RegExp(`confidential|${fixture.user.email}`));
    expect(await readOwnerData()).toEqual(expectedData);
  });

  test('GET /media/:id by another account finds nothing, even when its own record names the file', async () => {
    const other = await fixture.server.signUp();
    await other.pushRecords([assessment]);
    expect((await other.call('GET /media/photo')).status).toBe(404);
  });

  test.each([
    'GET /account',
    'DELETE /account',
    'GET /sync',
    'POST /sync',
    `DELETE /clients/${randomUUID()}`,
    'GET /media/photo',
    'PUT /media/photo',
  ])('route %# refuses an unknown token', async (route) => {
    expect((await fixture.server.call(route, { token: 'unknown' })).status).toBe(401);
  });
});
