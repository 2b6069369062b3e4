import { isJsonEqual } from '~/models/json';

/** Removes `item` if the list has an equal one, and otherwise appends it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  const otherItems = items.filter((candidate) => !isJsonEqual(candidate, item));
  return otherItems.length < items.length ? otherItems : [...items, item];
}
