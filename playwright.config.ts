import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template-database.ts',
  workers: 2,
  // Node runs these as they are.
  build: { external: ['**/{contract,server,dev}/**'] },
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // A page lives for seconds, so compiling ahead and optimising cost more than they save.
    launchOptions: chromiumOptions(
      '--js-flags=--max-lazy,--no-sparkplug,--no-maglev,--no-turbofan',
    ),
    actionTimeout: 20_000,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    // Each test would download the whole build. Those about the worker allow it.
    serviceWorkers: 'block',
  },
});
