import { seededRandom } from '../random.ts';

export function newSim(seed: string) {
  const random = seededRandom('sim', seed);
  return { iccid: `893999${random.digits(13)}`, pin: random.digits(4), puk: random.digits(8) };
}
