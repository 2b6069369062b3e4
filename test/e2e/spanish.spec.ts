import { en } from '~/lib/locales/en';
import { es } from '~/lib/locales/es';
import { expect, test } from '~/test/e2e/support/fixtures';
import { tourConsent, tourFile } from '~/test/e2e/support/screen-tour';

test.use({ locale: 'es-ES' });

function listWords(value: unknown): string[] {
  if (typeof value !== 'string') return Object.values(value).flatMap(listWords);
  return (
    value
      .replace(/\{\{\w+\}\}/g, '')
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

const SPANISH_WORDS = new Set([...listWords(es), 'may']);
const DATE_WORDS = 'monday tuesday wednesday thursday friday saturday sunday january jan apr aug dec'.split(
  ' ',
);
const ENGLISH_WORDS = new Set([...listWords(en), ...DATE_WORDS].filter((word) => !SPANISH_WORDS.has(word)));
const findEnglishWords = (text: string) => listWords(text).filter((word) => ENGLISH_WORDS.has(word));

test('a whole visit in Spanish has no English on screen or in the PDF', async ({ newApp: app }) => {
  async function checkScreen(): Promise<void> {
    await expect(app.getControl('progressbar', 'Cargando…')).toHaveCount(0);
    const labels = await app.page
      .locator('[aria-label]:visible')
      .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    expect(findEnglishWords([await app.page.locator('#root').innerText(), ...labels].join(' '))).toEqual([]);
  }

  await app.addClient('Sofía', 'Muñoz').then(checkScreen);
  await app.pressCard('Historial médico');
  await app.saveForm({ Medicación: 'roacutan' });
  await app.pressCard('Valoración corporal');
  await app.pressButton(/^Fecha:/).then(checkScreen);
  await app.saveForm({ Peso: '70,5', Estatura: '165' });
  await app.pressButton('Nueva consulta');
  await app.fillFields({ 'Tratamiento realizado': 'Peeling químico' }).then(checkScreen);
  await expect(app.page.getByRole('alert')).toContainText('Medicación: roacutan');
  await app.saveForm().then(checkScreen);
  await app.pressButton('2 semanas').then(checkScreen);
  await app.saveForm();
  await app.pressButton('Abrir la ficha');
  await tourFile(app, checkScreen, { hasEntries: false });
  await app.page.goto(`${app.page.url().split('?')[0]}/consents`);
  await tourConsent(app, checkScreen);
  await app.pressButton('Atrás');
  await app.pressCard('Exportar PDF');

  const pdf = await app.downloadPdf('Generar');
  expect(pdf.text).toContain('70,5 kg');
  expect(findEnglishWords(pdf.text)).toEqual([]);
});
