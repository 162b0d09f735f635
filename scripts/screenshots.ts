// Photographs screens of the built web app, with the demo's data:
// node scripts/screenshots.ts [--login NAME] [--out FOLDER] [--language en] PATH…
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { chromiumOptions } from '../dev/chromium.ts';
import { createScratchDatabase } from '../dev/databases.ts';
import { startDemo } from '../dev/demo/demo.ts';
import { demoSession } from '../dev/demo/logins.ts';
import { startSignedIn } from '../dev/signed-in-page.ts';
import { readDevVariables } from '../dev/variables.ts';
import { startWorld } from '../dev/world.ts';

const viewports = { phone: { width: 360, height: 780 }, desktop: { width: 1300, height: 780 } };

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    login: { type: 'string' },
    out: { type: 'string', default: 'test-results/screenshots' },
    language: { type: 'string', default: 'it' },
  },
});

await using running = new AsyncDisposableStack();
const variables = readDevVariables();
const database = await createScratchDatabase(variables.DATABASE_URL);
running.defer(database.drop);
const webRoot = join(import.meta.dirname, '../app/dist/web');
const world = await startWorld(
  { ...variables, DATABASE_URL: database.url, PORT: 0 },
  { settings: { webRoot } },
);
running.defer(world.close);
await startDemo(world);

const browser = running.use(await chromium.launch(chromiumOptions()));
const page = await browser.newPage({ locale: values.language });
if (values.login) await startSignedIn(page, await demoSession(world, values.login));

for (const path of paths) {
  for (const [device, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.goto(world.url + path);
      await page.getByRole('heading').first().waitFor();
      await page
        .getByRole('progressbar', { name: /^(Loading|Caricamento)$/ })
        .first()
        .waitFor({ state: 'hidden' });
      const name = path.slice(1).replace(/\W+/g, '-') || 'home';
      await page.screenshot({ path: join(values.out, `${name}-${device}-${colorScheme}.png`) });
    }
  }
}
