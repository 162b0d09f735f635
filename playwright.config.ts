import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium.ts';

const { executablePath, args } = chromiumOptions();

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/template-database.ts',
  // A test spends part of its time waiting, so three keep two cores busy.
  workers: 3,
  fullyParallel: true,
  // Node runs these as they are.
  build: { external: ['**/{contract,server,dev}/**'] },
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // No page lives long enough to repay optimising its code.
    launchOptions: {
      executablePath,
      args: [...args, '--js-flags=--max-lazy --no-opt --no-maglev'],
    },
    actionTimeout: 20_000,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    // Each test would download the whole build. Those about the worker allow it.
    serviceWorkers: 'block',
  },
});
