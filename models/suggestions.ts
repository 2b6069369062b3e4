import { collapseWhitespace, foldText } from '~/models/text';

const MAX_SUGGESTION_LENGTH = 40;
const MAX_SUGGESTIONS = 5;

/** A comma before a digit is a decimal mark, as in "retinol 0,3%". */
const ITEM_SEPARATOR = /[;\n]|,(?!\d)/;

function splitItems(text: string): string[] {
  return text.split(ITEM_SEPARATOR).map(collapseWhitespace);
}

function isCompletionOf(suggestion: string, currentText: string): boolean {
  const partialItem = foldText(splitItems(currentText).at(-1) ?? '');
  return partialItem !== '' && foldText(suggestion).startsWith(partialItem);
}

/** Lists the distinct short items of comma-separated texts, in order of first appearance. */
export function listUsedItems(texts: string[]): string[] {
  const itemsByKey = new Map<string, string>();
  for (const item of texts.flatMap(splitItems)) {
    const key = foldText(item);
    if (item !== '' && item.length <= MAX_SUGGESTION_LENGTH && !itemsByKey.has(key))
      itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Picks items that are not in the text yet. Those that complete what she is typing come first. */
export function selectSuggestions(usedItems: string[], currentText: string): string[] {
  const presentKeys = splitItems(currentText).map(foldText);
  const candidates = usedItems.filter((item) => !presentKeys.includes(foldText(item)));
  const completions = candidates.filter((item) => isCompletionOf(item, currentText));
  return [...new Set([...completions, ...candidates])].slice(0, MAX_SUGGESTIONS);
}

/** Completes the item that she is typing, or appends the suggestion as a new item. */
export function applySuggestion(currentText: string, suggestion: string): string {
  const partialLength = isCompletionOf(suggestion, currentText)
    ? (currentText.split(ITEM_SEPARATOR).at(-1)?.length ?? 0)
    : 0;
  const keptText = currentText
    .slice(0, currentText.length - partialLength)
    .trimEnd()
    .replace(/[,;]$/, '');
  return keptText === '' ? suggestion : `${keptText}, ${suggestion}`;
}
