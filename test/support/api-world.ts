import { afterAll, afterEach, vi } from 'vitest';

import { NOW, startTestWorld } from './test-world.ts';

/** One world for a whole test file. Its clock goes back to `NOW` after each test. */
export async function worldForFile(options) {
  const world = await startTestWorld(options);
  afterEach(async () => {
    vi.restoreAllMocks();
    await world.clock.moveTo(NOW);
  });
  afterAll(() => world.close());
  return world;
}
