import { execFile } from 'node:child_process';
import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';
import { serveWebApp } from '@telecom/server/http/web-app';
import Fastify from 'fastify';

import { button, heading, text, webRoot } from '../support/browser.ts';
import { cachedPaths, untilInstalled } from '../support/offline.ts';

test.use({ serviceWorkers: 'allow' });

const ENTRY = /\/_expo\/[^"]+\/main-\w+\.js/;
const entryOf = async (page) => (await page.content()).match(ENTRY)[0];

/** The build again, with the new hash that any change gives its entry script. */
async function buildRelease(digit) {
  const folder = test.info().outputPath(`release-${digit}`);
  await cp(webRoot, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const html = await readFile(join(folder, 'index.html'), 'utf8');
  const [former] = html.match(ENTRY);
  const entry = former.replace(/\w{32}/, digit.repeat(32));
  await rename(join(folder, former), join(folder, entry));
  await writeFile(join(folder, 'index.html'), html.replace(former, entry));
  await promisify(execFile)(process.execPath, ['scripts/add-service-worker.ts', folder]);
  return { folder, entry };
}

let server;
test.afterEach(() => server.close());

/** Takes the place of the last server, at the same address. */
async function deploy(folder) {
  const port = server?.addresses()[0]?.port ?? 0;
  await server?.close();
  server = Fastify({ forceCloseConnections: true });
  await serveWebApp(server, folder);
  server.get('/silent', () => new Promise(() => {}));
  server.get('/broken', (_, reply) => reply.code(502).send('Bad gateway'));
  server.get('/api/broken', (_, reply) => reply.code(502).send('Bad gateway'));
  return server.listen({ host: '127.0.0.1', port });
}

test('the app installs, starts without its server, and moves to a new release', async ({
  page,
  context,
}) => {
  const building = buildRelease('1');
  const firstScreen = heading(page, 'Choose your offer');
  const url = await deploy(webRoot);
  await page.goto(url);
  await untilInstalled(page);

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    url: `${url}/manifest.json`,
    errors: [],
  });
  const paths = (await cachedPaths(page)).join();
  expect(paths).toContain('/customer-');
  expect(paths).not.toMatch(/map-library|maplibre/);

  await page.goto(`${url}/api/broken`);
  await expect(text(page, 'Bad gateway')).toBeVisible();
  for (const path of ['/broken', '/silent']) {
    await page.goto(url + path);
    await expect(firstScreen).toBeVisible();
  }

  // A page that opens gets the new release at once. One that was open is offered it.
  const formerEntry = await entryOf(page);
  const release = await building;
  await deploy(release.folder);
  const newTab = await context.newPage();
  await newTab.goto(url);
  expect(await entryOf(newTab)).toBe(release.entry);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(text(page, 'A new version is ready')).toBeVisible();
  await expect(heading(newTab, 'Choose your offer')).toBeVisible();
  await expect(text(newTab, 'A new version is ready')).toBeHidden();
  expect(await cachedPaths(page)).not.toContain(formerEntry);

  await server.close();
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await expect(firstScreen).toBeVisible();
  expect(await entryOf(page)).toBe(release.entry);
});
