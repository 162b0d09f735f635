import { hash } from 'node:crypto';

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** The same seed always gives the same values. */
export function seededRandom(...seed: (string | number)[]) {
  const digest = hash('md5', seed.join(' '), 'buffer');
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32LE(at)));
  const int = (least: number, most: number) => uniformInt(generator, least, most);

  return {
    int,
    between: (least: number, most: number) => least + uniformFloat64(generator) * (most - least),
    chance: (probability: number) => uniformFloat64(generator) < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)]!,
    digits: (count: number) => Array.from({ length: count }, () => int(0, 9)).join(''),
  };
}
