import { parseHttpsUrl } from '~/services/api/transport';

test.each([
  ['https://api.example.com ', 'https://api.example.com'],
  ['http://api.example.com', null],
  ['https://', null],
  [undefined, null],
])('the release app reads server address %s as %s', (url, expectedUrl) => {
  expect(parseHttpsUrl(url)).toBe(expectedUrl);
});
