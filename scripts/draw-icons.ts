// Draws the app's icon and splash image from its mark: `node scripts/draw-icons.ts`.
import { chromium } from '@playwright/test';

import mark from '../app/src/ui/mark.json' with { type: 'json' };
import { chromiumOptions } from '../dev/chromium.ts';

const SIZE = 1024;

const images = [
  { path: 'app/assets/icon.png', viewBox: '0 0 48 48', background: '#063B4D' },
  // Android crops an adaptive icon to its middle two thirds.
  { path: 'app/assets/mark.png', viewBox: '-10 -10 68 68', background: 'none' },
];

await using browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const { path, viewBox, background } of images) {
  await page.setContent(`
    <svg viewBox="${viewBox}" style="position: fixed; inset: 0; background: ${background}">
      <path d="${mark.path}" stroke-width="${mark.strokeWidth}" stroke="#8BDFF2" stroke-linecap="round" fill="none" />
    </svg>
  `);
  await page.screenshot({ path, omitBackground: background === 'none' });
}
