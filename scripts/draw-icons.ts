// Draws the app's icons and splash image from its mark: `node scripts/draw-icons.ts`.
import { chromium } from '@playwright/test';

import mark from '../app/src/ui/mark.json' with { type: 'json' };
import { chromiumOptions } from '../dev/chromium.ts';

const whole = { viewBox: '0 0 48 48', background: '#063B4D' };
// Android crops an adaptive icon to its middle two thirds.
const croppable = { ...whole, viewBox: '-10 -10 68 68' };

const images = [
  { path: 'app/assets/icon.png', size: 1024, ...whole },
  { path: 'app/assets/mark.png', size: 1024, ...croppable, background: 'none' },
  { path: 'app/public/icons/192.png', size: 192, ...whole },
  { path: 'app/public/icons/512.png', size: 512, ...whole },
  { path: 'app/public/icons/maskable.png', size: 512, ...croppable },
];

await using browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const { path, size, viewBox, background } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <svg viewBox="${viewBox}" style="position: fixed; inset: 0; background: ${background}">
      <path d="${mark.path}" stroke-width="${mark.strokeWidth}" stroke="#8BDFF2" stroke-linecap="round" fill="none" />
    </svg>
  `);
  await page.screenshot({ path, omitBackground: background === 'none' });
}
