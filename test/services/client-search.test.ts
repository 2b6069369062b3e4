import * as fc from 'fast-check';

import { findSimilarClients, searchClients } from '~/services/queries/clients';
import { checkProperty } from '~/test/support/property';
import { openTestStorage, type TestStorage } from '~/test/support/test-storage';

let storage: TestStorage;
const searchFor = (query: string) =>
  searchClients(storage.database, { query, offset: 0, limit: 1000, now: storage.clock.now() });
const listLastNames = async (query: string) => (await searchFor(query)).map((client) => client.lastName);

beforeEach(async () => {
  storage = await openTestStorage();
  await storage.addClient({ phone: '612-345-678' });
  for (const lastName of ['Muñoz', 'Álvarez', 'de la Cruz', 'O’Neil', 'Blanco'])
    await storage.addClient({ firstName: 'Eve', lastName });
});

test.each([
  ['munoz', ['Muñoz']],
  ['ruiz ana', ['Ruiz']],
  ['  DE LA  cruz ', ['de la Cruz']],
  ["o'neil", ['O’Neil']],
  ['612 345', ['Ruiz']],
  ['+34 612 345 678', ['Ruiz']],
  ['\u202a612 345 678\u202c', ['Ruiz']],
  ['345 612', []],
  ['%', []],
  ['r_iz', []],
])('"%s" finds %j', async (query, expectedNames) => {
  expect(await listLastNames(query)).toEqual(expectedNames);
});

test('clients are sorted by last name, regardless of case and accents', async () => {
  expect(await listLastNames('')).toEqual(['Álvarez', 'Blanco', 'de la Cruz', 'Muñoz', 'O’Neil', 'Ruiz']);
});

test('search agrees with a letter-by-letter comparison', async () => {
  const plainLetters = { a: 'a', Á: 'a', 'a\u0301': 'a', n: 'n', ñ: 'n', U: 'u', ü: 'u', '%': '%', _: '_' };
  const buildWord = (maxLength: number) =>
    fc.array(fc.constantFrom(...Object.keys(plainLetters)), { minLength: 1, maxLength }).map((letters) => ({
      typed: letters.join(''),
      plain: letters.map((letter) => plainLetters[letter]).join(''),
    }));
  storage = await openTestStorage();
  const clients = [];
  for (const names of fc.sample(fc.tuple(buildWord(6), buildWord(6)), { seed: 1, numRuns: 80 })) {
    clients.push({
      names,
      id: (await storage.addClient({ firstName: names[0].typed, lastName: names[1].typed })).id,
    });
  }

  await checkProperty(
    fc.asyncProperty(fc.array(buildWord(3), { minLength: 1, maxLength: 2 }), async (terms) => {
      const expectedClients = clients.filter(({ names }) =>
        terms.every((term) => names.some((name) => name.plain.includes(term.plain))),
      );
      const foundClients = await searchFor(terms.map((term) => term.typed).join(' '));
      expect(new Set(foundClients.map(({ id }) => id))).toEqual(new Set(expectedClients.map(({ id }) => id)));
    }),
  );
});

test('a name with other accents and case is reported as already on file', async () => {
  expect(
    await findSimilarClients(storage.database, {
      id: 'new',
      firstName: ' eve',
      lastName: 'MUNOZ',
      phone: '',
    }),
  ).toMatchObject([{ data: { lastName: 'Muñoz' } }]);
});
