import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof createRandom>;

/** A repeatable source of random values. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  const nextInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    /** Both bounds are inclusive. */
    nextInteger,
    nextBoolean: (probability: number) => nextInteger(0, 9999) < probability * 10_000,
    nextId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
