import { join } from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';
import { API_BASE } from '@telecom/contract/route';

import { chromiumOptions } from '../dev/chromium.ts';
import { createScratchDatabase } from '../dev/databases.ts';
import { startDemo } from '../dev/demo/demo.ts';
import { demoSession } from '../dev/demo/logins.ts';
import { startSignedIn } from '../dev/signed-in-page.ts';
import { readDevVariables } from '../dev/variables.ts';
import { startWorld, type World } from '../dev/world.ts';

const TALLEST = 2400;

const phone = { width: 360, height: 780 };
const desktop = { width: 1300, height: 780 };

const setups = {
  'phone-light': { viewport: phone, colorScheme: 'light', textSize: 16 },
  'phone-dark': { viewport: phone, colorScheme: 'dark', textSize: 16 },
  'phone-large': { viewport: phone, colorScheme: 'light', textSize: 32 },
  'desktop-light': { viewport: desktop, colorScheme: 'light', textSize: 16 },
  'desktop-dark': { viewport: desktop, colorScheme: 'dark', textSize: 16 },
  'desktop-large': { viewport: desktop, colorScheme: 'light', textSize: 32 },
} as const;

type Variant = keyof typeof setups;
export const variants = Object.keys(setups) as Variant[];

/** The built web app on a scratch database with the demo's data, and a browser to see it in. */
export async function openStudio() {
  await using starting = new AsyncDisposableStack();
  const variables = readDevVariables();
  const database = await createScratchDatabase(variables.DATABASE_URL);
  starting.defer(database.drop);
  const world = await startWorld(
    { ...variables, DATABASE_URL: database.url, PORT: 0 },
    { settings: { webRoot: join(import.meta.dirname, '../app/dist/web') } },
  );
  starting.defer(world.close);
  await startDemo(world);
  const browser = starting.use(await chromium.launch(chromiumOptions()));

  const running = starting.move();
  return {
    admit: (login: string | undefined, locale: string) => admit(world, browser, login, locale),
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}

async function admit(world: World, browser: Browser, login: string | undefined, locale: string) {
  const page = await browser.newPage({ locale, viewport: phone });
  const devTools = await page.context().newCDPSession(page);
  const session = login ? await demoSession(world, login) : undefined;
  if (session) await startSignedIn(page, session);

  async function firstIdOf(list: string): Promise<string> {
    const headers = { authorization: `Bearer ${session?.token}` };
    const response = await fetch(`${world.url}${API_BASE}/${list}`, { headers });
    const id = (await response.json()).items?.[0]?.id;
    if (!id) throw new Error(`This login has nothing in a list called "${list}".`);
    return id;
  }

  return {
    async open(path: string) {
      const parts = path
        .split(/(:[a-z-]+)/)
        .map(async (part) => (part.startsWith(':') ? firstIdOf(part.slice(1)) : part));
      await page.goto(world.url + (await Promise.all(parts)).join(''));
    },

    /** The app follows each of these settings as it changes, so no variant needs a reload. */
    async photograph(variant: Variant, stem: string, { whole = false } = {}) {
      const { viewport, colorScheme, textSize } = setups[variant];
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await untilDrawn(page);
      if (whole) {
        const height = Math.min(TALLEST, viewport.height + (await heightOutOfSight(page)));
        await page.setViewportSize({ ...viewport, height });
        await untilDrawn(page);
      }
      // An alert's pop-up comes and goes, and would cover part of the screen.
      const style = '[role=log][aria-label*=notific] { display: none !important }';
      await page.screenshot({ path: `${stem}-${variant}.png`, style });
    },
  };
}

async function untilDrawn(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  const loading = page.getByRole('progressbar', { name: /^(Loading|Caricamento)$/ });
  await loading.first().waitFor({ state: 'hidden' });
  await page.evaluate(async () => {
    await document.fonts.ready;
    // Lists and charts measure themselves in one frame, and draw in a later one.
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
  });
}

/** The page itself never scrolls, so Playwright's `fullPage` would show no more than the window. */
function heightOutOfSight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter((box) =>
      /auto|scroll/.test(getComputedStyle(box).overflowY),
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
}
