import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { html } from 'htm/preact';
import { render } from 'preact-render-to-string';

import type { World } from '../world.ts';
import { runInBrowser } from './in-browser.ts';
import type { Section } from './section.ts';

const styles = await readFile(join(import.meta.dirname, 'panel.css'), 'utf8');

export async function renderPage(world: World, sections: Section[]): Promise<string> {
  const cards = await Promise.all(
    sections.map(
      async (section) => html`
        <section aria-label=${section.title}>
          <h2>${section.title}</h2>
          ${await section.render(world)}
        </section>
      `,
    ),
  );

  return `<!doctype html>${render(html`
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Operator panel</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML=${{ __html: styles }} />
      </head>
      <body>
        <header>
          <h1>Operator panel</h1>
          <p>You play the telecom operator here. The app sees what you do as it would the real thing.</p>
        </header>
        <main>${cards}</main>
        <script dangerouslySetInnerHTML=${{ __html: `(${runInBrowser.toString()})()` }} />
      </body>
    </html>
  `)}`;
}
