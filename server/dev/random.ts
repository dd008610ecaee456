import { hash } from 'node:crypto';

const UINT32_RANGE = 2 ** 32;

export interface Random {
  /** In [0, 1). */
  nextFraction: () => number;
  /** Both bounds are included. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns up to `count` distinct items in random order. */
  sampleItems: <Item>(items: readonly Item[], count: number) => Item[];
}

/** Returns a generator that yields the same sequence for the same `seed`. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function nextFraction(): number {
    return hash('md5', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() / UINT32_RANGE;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('pickItem needs at least one item');
      return item;
    },
    sampleItems: (items, count) =>
      items
        .map((item) => ({ item, sortKey: nextFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
