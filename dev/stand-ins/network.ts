import type { Surroundings } from './surroundings.ts';

const KEY = 'SIM in the phone';

/** Stands in for the mobile network: every connection comes from the SIM that is "in the phone". */
export async function createNetwork({ store }: Surroundings) {
  let inPhone = (await store.get<string | null>(KEY)) ?? null;

  return {
    numberOf: async () => inPhone,

    /** Null takes the SIM out, as on Wi-Fi. */
    async putInPhone(number: string | null): Promise<void> {
      inPhone = number;
      await store.set(KEY, number);
    },
  };
}
