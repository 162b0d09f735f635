import type { Surroundings } from './surroundings.ts';

export async function createNetwork(_surroundings: Surroundings) {
  return { async numberOf() {} };
}
