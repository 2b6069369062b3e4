const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML or SVG source that is safe to embed as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

export type MarkupContent = Markup | string | number | false | null | undefined | MarkupContent[];

function serializeContent(content: MarkupContent): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated value except nested Markup. */
export function markup(literals: TemplateStringsArray, ...values: MarkupContent[]): Markup {
  return new Markup(literals.map((literal, index) => literal + serializeContent(values[index])).join(''));
}
