import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Returns true with the given probability. */
  drawBoolean(probability: number): boolean;
  /** Repeat an item in `items` to weight it. */
  drawItem<const Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return {
    drawBoolean: (probability) =>
      unsafeUniformIntDistribution(0, 999, generator) < probability * 1000,
    drawItem(items) {
      const item = items[unsafeUniformIntDistribution(0, items.length - 1, generator)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
