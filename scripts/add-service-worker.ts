// Gives a web build the service worker that lets it start with no network, and names it in the page.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { generateSW, type RuntimeCaching } from 'workbox-build';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of the build.');

const LINK = '<link rel="serviceworker" href="/sw.js">';
const pagePath = join(folder, 'index.html');
const page = await readFile(pagePath, 'utf8');
if (!page.includes(LINK)) await writeFile(pagePath, page.replace('</head>', `${LINK}</head>`));

// The page comes from the server whenever that answers, so no copy can hold back a release.
// Workbox copies these functions into the worker as text: they can use nothing from this file.
const screens: RuntimeCaching = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: async ({ request }) =>
          new Request(request, { signal: AbortSignal.timeout(3000) }),
        fetchDidSucceed: async ({ response }) =>
          response.status >= 500 ? Promise.reject(new Error('The server is down.')) : response,
      },
    ],
  },
};

const { warnings } = await generateSW({
  swDest: join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: ['index.html', 'favicon.ico', 'manifest.json', '**/*.{js,css,woff2}', 'icons/*'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  directoryIndex: null,
  runtimeCaching: [screens],
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
