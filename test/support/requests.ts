import { expect } from './browser.ts';

/** The stream never ends, and the map asks for its scripts and tiles as it draws. */
const isRead = ({ pathname }) =>
  pathname.startsWith('/api/') && !/\/(health|stream)$|tiles|\/map-/.test(pathname);

const loading = (page) => page.getByRole('progressbar', { name: 'Loading' });

/** As a link inside the app does, by way of Home so that the last screen closes. */
async function visit(page, path) {
  await page.evaluate(async (target) => {
    for (const address of ['/', target]) {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    }
  }, path);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

/** Requests reach the test in order, so this one arrives after all that the screen has begun. */
function untilAllHaveStarted(page) {
  return page.evaluate(async () => {
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    await fetch('/api/health');
  });
}

/**
 * Tours `paths`, in a page that is signed in, with nothing stored. The screens must start all their
 * requests while every reply is held back, and later draw themselves again without a reply.
 */
export async function expectRequestsSideBySide(page, paths) {
  const started = new Set();
  let replies = Promise.withResolvers();

  // From a page where the app is not running, since it would store its replies again.
  await page.goto('/manifest.json');
  await page.evaluate(() => localStorage.removeItem('replies'));
  await page.route(isRead, async (route) => {
    started.add(route.request().url());
    await replies.promise;
    await route.fallback();
  });
  await page.goto('/');
  await page.getByRole('heading', { level: 1 }).waitFor();

  for (const path of paths) await visit(page, path).then(() => untilAllHaveStarted(page));
  const unprompted = new Set(started);

  replies.resolve();
  for (const path of paths) {
    await visit(page, path);
    await expect(page).toHaveURL(path);
    await loading(page).first().waitFor({ state: 'hidden' });
    await untilAllHaveStarted(page);
  }
  expect([...started.difference(unprompted)], 'Requests that waited for a reply').toEqual([]);

  replies = Promise.withResolvers();
  for (const path of paths) {
    await visit(page, path);
    await expect(loading(page), `A second visit to ${path}`).toHaveCount(0);
  }
  replies.resolve();
}
