import { buildPdfFileName } from '~/services/pdf/file-name';

test.each([
  ['de la Muñoz', 'de-la-Muñoz-Ana-2027-01-07.pdf'],
  ['../"a"\\b:\n', 'a-b-Ana-2027-01-07.pdf'],
])('last name %j gives %s', (lastName, expectedName) => {
  expect(buildPdfFileName([lastName, 'Ana', '2027-01-07'])).toBe(expectedName);
});
