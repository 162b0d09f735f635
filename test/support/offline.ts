import { expect } from './browser.ts';

export const banner = (page) => page.getByRole('status').filter({ hasText: 'You are offline' });
export const stamp = (page) => page.getByRole('status').filter({ hasText: 'Updated at' });

export const storage = (page) => page.evaluate(() => JSON.stringify(localStorage));

export const untilStored = (page, content) => expect.poll(() => storage(page)).toContain(content);

export function untilInstalled(page) {
  const state = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  return expect.poll(state, { timeout: 60_000 }).toBe('activated');
}

/** The paths of the files that the service worker holds. */
export function cachedPaths(page) {
  return page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** A route's handler: the server does the work, and the page hears nothing of it. */
export const loseReply = (route) => route.fetch().then(() => route.abort('internetdisconnected'));
