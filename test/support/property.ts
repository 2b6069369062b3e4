import { assert, type IProperty } from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. */
export function checkProperty<Values>(property: IProperty<Values>, runCount = 500) {
  return assert(property, { seed: 20270107, numRuns: runCount });
}
