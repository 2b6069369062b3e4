import { Markup } from '~/lib/markup';
import { colors } from '~/lib/theme';

// System fonts only: a web font can load after the page has been printed.
export const PDF_FONT_FAMILY = 'Helvetica Neue, Helvetica, Roboto, Arial, sans-serif';
const SERIF = 'Georgia, Noto Serif, serif';
const RULE = `0.6pt solid ${colors.border}`;
const MUTED = colors['muted-foreground'];
const FOOTER_FONT = `font: 8pt ${PDF_FONT_FAMILY}; color: ${MUTED};`;

export const PDF_STYLES = new Markup(`
  @page { @bottom-right { content: counter(page) " / " counter(pages); ${FOOTER_FONT} } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.45 ${PDF_FONT_FAMILY}; color: ${colors.foreground}; overflow-wrap: anywhere; font-variant-ligatures: none; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 9pt; border-bottom: 1.5pt solid ${colors.primary}; }
  header strong { font: bold 15pt ${SERIF}; color: ${colors.primary}; }
  header .issued { flex-shrink: 0; text-align: right; }
  h1 { margin-top: 18pt; font: bold 22pt/1.2 ${SERIF}; }
  h2 { padding: 18pt 0 4pt; font: bold 13pt ${SERIF}; color: ${colors.primary}; border-bottom: 0.8pt solid ${colors.primary}; }
  h3 { padding: 11pt 0 3pt; font-size: 10.5pt; }
  h3 span { font-weight: normal; color: ${MUTED}; }
  h2, h3 { break-after: avoid; }
  /* WebKit ignores break-after, so a heading also reserves room for the lines under it. */
  .heading { break-inside: avoid; }
  .heading::after { content: ""; display: block; height: 60pt; }
  .heading { margin-bottom: -60pt; }
  p, td { white-space: pre-wrap; orphans: 3; widows: 3; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4pt 8pt 4pt 0; text-align: left; vertical-align: top; border-bottom: ${RULE}; }
  th { font-weight: normal; color: ${MUTED}; }
  .fields th { width: 130pt; }
  tr, figure, .unbroken { break-inside: avoid; }
  tr.long { break-inside: auto; }
  .muted, figcaption { color: ${MUTED}; }
  .paragraph { padding-top: 6pt; }
  .alert, .caution { margin-top: 10pt; padding: 8pt 11pt; border-radius: 6pt; }
  .alert { color: ${colors.alert}; background: ${colors['alert-surface']}; border: 0.6pt solid ${colors['alert-border']}; }
  .caution { color: ${colors.caution}; background: ${colors['caution-surface']}; border: 0.6pt solid ${colors['caution-border']}; }
  .row { display: flex; gap: 12pt; padding-top: 9pt; break-inside: avoid; }
  .row > * { flex: 1; min-width: 0; }
  .row > .face { flex: 0 0 96pt; }
  .photo img, .photo .missing { display: block; max-width: 100%; max-height: 190pt; background: ${colors.muted}; border-radius: 5pt; }
  .missing { padding: 20pt 10pt; text-align: center; color: ${MUTED}; }
  figcaption { padding-top: 3pt; font-size: 8.5pt; }
  .ink { height: 62pt; margin-bottom: 4pt; border-bottom: 0.8pt solid ${colors.foreground}; }
  .ink img { max-width: 100%; height: 58pt; object-fit: contain; }
  svg { display: block; width: 100%; }
`);

/** Prints `text` at the foot of each page. Every character is a CSS escape, so that the text stays text. */
export function buildFooterStyle(text: string): Markup {
  const escapedText = [...text].map((character) => `\\${character.codePointAt(0)?.toString(16)} `).join('');
  return new Markup(`@page { @bottom-left { content: "${escapedText}"; ${FOOTER_FONT} } }`);
}
