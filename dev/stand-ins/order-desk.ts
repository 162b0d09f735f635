import type { Surroundings } from './surroundings.ts';

export async function createOrderDesk(_surroundings: Surroundings) {
  return { async submitOrder() {} };
}
