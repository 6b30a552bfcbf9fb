import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  isBelow(probability: number): boolean;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  generator.jump();

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(uniformFloat64(generator) * (maximum - minimum + 1));
  }

  return {
    isBelow: (probability) => uniformFloat64(generator) < probability,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
