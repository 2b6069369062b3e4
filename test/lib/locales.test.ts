import { en } from '~/lib/locales/en';
import { es } from '~/lib/locales/es';
import { fillPlaceholders } from '~/models/consent';
import { createTestLocalizer } from '~/test/support/test-localizer';

function mapPlaceholders(messages: object): object {
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      typeof value === 'string' ? (value.match(/\{\{\w+\}\}/g) ?? []).sort() : mapPlaceholders(value),
    ]),
  );
}

test('Spanish has the same texts and placeholders as English', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test.each(['$t(common.back)', '{{days}}', "$& <O'Neil>"])(
  'the name %s is interpolated as plain text',
  (name) => {
    expect(createTestLocalizer().t('file.deleteTitle', { name })).toBe(`Delete ${name}?`);
  },
);

test.each([en, es].flatMap((messages) => Object.values(messages.starterTemplates)))(
  '"$title" names both people and the procedure',
  ({ body }) => {
    expect(
      fillPlaceholders(body, { clientName: 'Ana', professionalName: 'Marta', procedure: 'Peel' }),
    ).toMatch(/^[^{]*Ana[^{]*Marta[^{]*Peel[^{]*$/);
  },
);
