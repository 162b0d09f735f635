import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,app}/src/**/*.test.ts', 'test/{api,faults}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    setupFiles: ['test/support/seed.ts'],
    // Each file runs a server with its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // Each file has a world of its own, and importing the server anew would cost seconds each time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    env: {
      // Far from Rome, so that nothing passes by depending on the machine's zone.
      TZ: 'America/Los_Angeles',
      // For the processes that tests start.
      NODE_COMPILE_CACHE: `${import.meta.dirname}/node_modules/.cache/node`,
    },
  },
});
