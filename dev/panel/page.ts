import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { html } from 'htm/preact';

import { htmlPage } from '../html-page.ts';
import type { World } from '../world.ts';
import { runInBrowser } from './in-browser.ts';
import type { Section } from './section.ts';

export const formScript = html`<script dangerouslySetInnerHTML=${{ __html: `(${runInBrowser.toString()})()` }} />`;

export const panelStyles = await readFile(join(import.meta.dirname, 'panel.css'), 'utf8');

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

  return htmlPage(
    { title: 'Operator panel', styles: panelStyles },
    html`
      <header>
        <h1>Operator panel</h1>
        <p>
          You play the telecom operator here. The app sees what you do as it would the real thing.
        </p>
      </header>
      <main>${cards}</main>
      ${formScript}
    `,
  );
}
