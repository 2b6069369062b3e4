import { foldText } from '~/models/text';

/** Latin letters, with precomposed or combining accents. Digits end a word, as in "roacutan20mg". */
const WORD = /[a-zà-öø-ɏ]+(?:[\u0300-\u036f]+[a-zà-öø-ɏ]*)*/gi;

export interface TermMatch<Key> {
  key: Key;
  /** The clause that holds the match, as it was written, so that "not pregnant" is never quoted as "pregnant". */
  quote: string;
}

/** A comma or a point before a digit is a decimal mark. */
const CLAUSE_SEPARATOR = /[;\n]|[,.](?!\d)/;

function extractClause(text: string, index: number): string {
  const [clauseEnd = ''] = text.slice(index).split(CLAUSE_SEPARATOR);
  return `${text.slice(0, index).split(CLAUSE_SEPARATOR).at(-1) ?? ''}${clauseEnd}`.trim();
}

function matchesWord(word: string | undefined, pattern: string): boolean {
  // Comparing the first letter rejects most patterns without building a string.
  if (word === undefined || word[0] !== pattern[0]) return false;
  if (pattern.endsWith('*')) return word.startsWith(pattern.slice(0, -1));
  return word === pattern || word === `${pattern}s` || word === `${pattern}es`;
}

/** Returns a function that finds a table's terms in a text, as whole words and regardless of case and accents. */
export function createTermMatcher<Key extends string>(termsByKey: Record<Key, string>) {
  const phrases = (Object.keys(termsByKey) as Key[]).flatMap((key) =>
    termsByKey[key].split(', ').map((term) => ({ key, patterns: term.split(' ') })),
  );

  return function matchTerms(text: string): TermMatch<Key>[] {
    const words = [...text.matchAll(WORD)].map((match) => ({
      folded: foldText(match[0]),
      start: match.index,
    }));
    return words.flatMap((word, index) =>
      phrases
        .filter(({ patterns }) =>
          patterns.every((pattern, offset) => matchesWord(words[index + offset]?.folded, pattern)),
        )
        .map(({ key }) => ({
          key,
          quote: extractClause(text, word.start),
        })),
    );
  };
}
