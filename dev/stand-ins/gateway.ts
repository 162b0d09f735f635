import type { Surroundings } from './surroundings.ts';

export async function createGateway(_surroundings: Surroundings) {
  return {
    async createSession() {},
    async charge() {},
    async statusOf() {},
    async verifyCallback() {},
    async refund() {},
  };
}
