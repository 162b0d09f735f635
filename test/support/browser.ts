import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { startSignedIn } from '../../dev/signed-in-page.ts';
import { PASSWORD } from './given.ts';
import { NOW, startTestWorld } from './test-world.ts';

export { expect };

export const webRoot = join(import.meta.dirname, '../../app/dist/web');

const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Chromium itself logs each refusal from the API, and each request made while offline. */
const EXPECTED_BY_BROWSER =
  /^Failed to load resource: .*(status of 4\d\d|ERR_INTERNET_DISCONNECTED)/;

export const test = base.extend({
  /** Keeps a world for as long as the worker stays in one file. */
  worldOf: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      let current;
      await provide(async (file) => {
        if (current?.file !== file) {
          await current?.world.close();
          current = { file, world: await startTestWorld({ webRoot }) };
        }
        return current.world;
      });
      await current?.world.close();
    },
    { scope: 'worker' },
  ],

  /** One world for a whole test file. Its clock goes back to `NOW` before each test. */
  world: async ({ worldOf }, provide, { file }) => {
    const world = await worldOf(file);
    await world.clock.moveTo(NOW);
    await provide(world);
  },

  given: ({ world }, provide) => provide(world.given),
  baseURL: ({ world }, provide) => provide(world.url),

  /** In a window of its own, since a tab behind another draws only once a second. */
  panel: async ({ browser, world }, provide) => {
    await using window = await browser.newPage();
    await window.goto(world.panelUrl);
    await provide(window);
  },

  /** Fails its test on a console error, a request to another host or an axe violation. */
  page: async ({ page }, provide) => {
    const faults = watchForFaults(page);
    await provide(page);
    expect(faults).toEqual([]);
    await expectAccessible(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

export function watchForFaults(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    const isExpected =
      message.location().url.includes('/api/') && EXPECTED_BY_BROWSER.test(message.text());
    if (message.type() === 'error' && !isExpected)
      faults.push(`${message.text()} ${message.location().url}`);
  });
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    const isElsewhere = protocol.startsWith('http') && origin !== new URL(page.url()).origin;
    if (isElsewhere && !request.isNavigationRequest()) faults.push(`A request to ${origin}`);
  });
  return faults;
}

/** Runs by itself on a test's last screen. Call it on the screens along the way. */
export async function expectAccessible(page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axeSource);
  const faults = await page.evaluate(async (runOnly) => {
    const { violations } = await globalThis.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, tags);
  expect(faults).toEqual([]);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
/** Screens beneath the top one stay in the page, hidden, and an alert's pop-up comes and goes. */
export const text = (page, content) =>
  page
    .getByText(content)
    .filter({ visible: true })
    .and(page.locator(':not([aria-label="New notification"] *)'));

/** Opens `path` already signed in, as `given.employee()` or `given.managerOf()`. */
export async function openAs(page, session, path = '/') {
  await startSignedIn(page, session, { keepsReplies: true });
  await page.goto(path);
}

/** The same, through the sign-in screens. */
export async function signIn(page, { user }, path = '/') {
  await page.goto(path);
  await button(page, `Offer family ${user.offerFamily}`).click();
  await enterPassword(page, user);
  await expect(heading(page, 'Sign in')).toBeHidden();
}

export async function enterPassword(page, { email, phone }, password = PASSWORD) {
  if (email) await page.getByRole('radio', { name: 'Manager' }).click();
  await field(page, email ? 'E-mail' : 'Mobile number').fill(email ?? phone);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}
