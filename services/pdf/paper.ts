/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595, height: 842, margin: 46 };
const LETTER: Paper = { width: 612, height: 792, margin: 46 };
const LETTER_REGIONS = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function selectPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
}

/** The CSS page box, for printers that take their margins from the document. */
export function buildPageStyle({ width, height, margin }: Paper): string {
  return `<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }</style>`;
}
