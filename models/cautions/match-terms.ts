import { foldText } from '~/models/text';

/** Latin letters, with precomposed or combining accents. Digits end a word, as in "roacutan20mg". */
const WORD = /[a-zà-öø-ɏ]+(?:[\u0300-\u036f]+[a-zà-öø-ɏ]*)*/gi;

export interface TermMatch<Key> {
  key: Key;
  /** The matching words as they were written. */
  quote: string;
}

function matchesWord(word: string | undefined, pattern: string): boolean {
  if (word === undefined) return false;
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
      end: match.index + match[0].length,
    }));
    return words.flatMap((word, index) =>
      phrases
        .filter(({ patterns }) =>
          patterns.every((pattern, offset) => matchesWord(words[index + offset]?.folded, pattern)),
        )
        .map(({ key, patterns }) => ({
          key,
          quote: text.slice(word.start, words[index + patterns.length - 1]?.end),
        })),
    );
  };
}
