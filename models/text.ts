/** Combining accents, and the invisible direction and joining marks that pasted text can carry. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Latin letters that Unicode decomposition leaves unchanged. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** NUL and unpaired surrogates, which PostgreSQL cannot hold as text. With the u flag, a valid pair does not match. */

const UNSTORABLE_CHARACTER = /[\u0000\ud800-\udfff]/u;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the comparison form of `text`: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  const unaccented = text.toLowerCase().normalize('NFD').replace(IGNORED_MARKS, '');
  return collapseWhitespace(
    unaccented.replace(/[ßæœøłđðþı]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter),
  );
}

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

export function removeUnstorableCharacters(text: string): string {
  return text.split(UNSTORABLE_CHARACTER).join('');
}

/**
 * Parses a decimal typed with a comma or a point. Returns null for blank text and NaN for anything else
 * that is not a number.
 */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(/\s*[.,]\s*/, '.');
  if (normalized === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
