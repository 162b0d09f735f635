import type { Store } from './store.ts';

/** A clock that can be set to any moment, and runs on from there. */
export async function createMovableClock(store: Store) {
  let offsetMs = (await store.get<number>('clockOffsetMs')) ?? 0;

  return {
    now: () => new Date(Date.now() + offsetMs),

    async moveTo(moment: Date | string): Promise<void> {
      offsetMs = new Date(moment).getTime() - Date.now();
      await store.set('clockOffsetMs', offsetMs);
    },
  };
}
