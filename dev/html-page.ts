import { html } from 'htm/preact';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

/** A whole page of one of the stand-ins. */
export function htmlPage(
  { title, styles, lang = 'en' }: { title: string; styles: string; lang?: string },
  body: ComponentChildren,
): string {
  return `<!doctype html>${render(html`
    <html lang=${lang}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML=${{ __html: styles }} />
      </head>
      <body>${body}</body>
    </html>
  `)}`;
}
