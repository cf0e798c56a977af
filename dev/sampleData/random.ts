/** A seeded source of values, so that the same seed gives the same records. */
export interface Random {
  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number;
  createId(): string;
}

export function createRandom(seed: number): Random {
  // The constants of the MINSTD linear congruential generator.
  const modulus = 2 ** 31 - 1;
  const multiplier = 48_271;
  let state = seed;

  function getInteger(limit: number): number {
    state = (state * multiplier) % modulus;
    return state % limit;
  }

  const createHexGroup = (): string => getInteger(modulus).toString(16).padStart(8, '0');
  return { getInteger, createId: () => Array.from({ length: 4 }, createHexGroup).join('-') };
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
