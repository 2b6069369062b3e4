import type { Localizer } from '~/lib/localizer';
import { type Markup, markup, type MarkupContent } from '~/lib/markup';
import type { LabelledField } from '~/services/describe/fields';

/** A longer value may continue on the next page. */
const UNBROKEN_ROW_MAX_LENGTH = 400;

export interface PdfContext {
  localizer: Localizer;
  /** Data URIs by media id. Null marks a file that is not on this device; a file that is not listed is left out. */
  images: Map<string, string | null>;
}

export function renderSection(title: string, blocks: MarkupContent[], { localizer }: PdfContext): Markup {
  const content = blocks.some(Boolean)
    ? blocks
    : markup`<p class="paragraph muted">${localizer.t('common.notRecorded')}</p>`;
  return markup`<section><div class="heading"><h2>${title}</h2></div>${content}</section>`;
}

export function renderSubheading(title: string, detail?: string | null): Markup {
  return markup`<div class="heading"><h3>${title}${detail && markup` <span>· ${detail}</span>`}</h3></div>`;
}

/** Returns null when no field has a value. Otherwise a blank field reads "Not recorded". */
export function renderFields(
  fields: Pick<LabelledField, 'label' | 'value'>[],
  { localizer }: PdfContext,
): Markup | null {
  if (fields.every(({ value }) => value === '')) return null;
  const rows = fields.map(
    ({
      label,
      value,
    }) => markup`<tr class="${value.length > UNBROKEN_ROW_MAX_LENGTH && 'long'}"><th>${label}</th>
      <td class="${value === '' && 'muted'}">${value || localizer.t('common.notRecorded')}</td></tr>`,
  );
  return markup`<table class="fields">${rows}</table>`;
}

export function renderTable(headings: string[], rows: string[][]): Markup | null {
  if (rows.length === 0) return null;
  return markup`<table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    ${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}
  </table>`;
}

/** Lays cells out in rows of equal columns. A page break can fall only between rows. */
export function renderGrid(cells: Markup[], columnCount: number): Markup[] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => {
    const columns = Array.from(
      { length: columnCount },
      (_, columnIndex) => markup`<div>${cells[rowIndex * columnCount + columnIndex]}</div>`,
    );
    return markup`<div class="row">${columns}</div>`;
  });
}

export function renderImage(mediaId: string, { images, localizer }: PdfContext): Markup {
  const dataUri = images.get(mediaId);
  return dataUri
    ? markup`<img src="${dataUri}" alt="">`
    : markup`<div class="missing">${localizer.t('pdf.imageMissing')}</div>`;
}
