import { qualityColours } from '@telecom/contract/features/coverage/rules';

import {
  button,
  expect,
  expectAccessible,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';
import { importText } from '../support/planning.ts';

// Two cells of 10 km: Milano, and the towns to its north.
const grid = `lat,lng,tech,quality,cellMetres
45.46,9.19,2G,excellent,10000
45.46,9.19,4G,good
45.46,9.19,5G,low
45.55,9.19,2G,low`;

const signal = (page, name) => page.getByRole('group', { name, exact: true });
const mapOf = (page) => page.getByRole('region', { name: 'Coverage map' });

/** The quality whose colour covers most of the middle of the map. */
async function qualityOnMap(page) {
  const { none: _, ...colours } = qualityColours.light;
  const { x, y, width, height } = await mapOf(page).boundingBox();
  const clip = { x: x + width / 2 - 30, y: y + height / 2 - 30, width: 60, height: 60 };
  const picture = [...(await page.screenshot({ clip }))];
  const pixels = await page.evaluate(async (bytes) => {
    const canvas = new OffscreenCanvas(60, 60).getContext('2d');
    canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
    return [...canvas.getImageData(0, 0, 60, 60).data];
  }, picture);
  const seen = Buffer.from(pixels).toString('hex').toUpperCase().match(/.{8}/g);
  const covers = (colour) => seen.filter((rgba) => `#${rgba}` === `${colour}FF`).length;
  return Object.keys(colours).find((quality) => covers(colours[quality]) > seen.length / 2);
}

test.beforeEach(({ world }) => importText(world, 'coverage', grid));

test('an employee searches an address, switches layers and taps the map', async ({
  page,
  given,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAs(page, await given.employee());
  await expect(button(page, 'Coverage')).toBeVisible();
  expect(requested.join()).not.toMatch(/coverage/i);

  await page.route('**/map-library', (route) => route.abort('internetdisconnected'), { times: 1 });
  await button(page, 'Coverage').click();
  await expect(heading(page, 'The map cannot be shown')).toBeVisible();
  await button(page, 'Back').click();

  const baseTile = page.waitForResponse('**/base-tiles/**', { timeout: 60_000 });
  await button(page, 'Coverage').click();
  expect((await baseTile).status()).toBe(200);
  await page.getByRole('searchbox').fill('Via Roma 12, 20121 Milano');
  await button(page, 'Milano (MI)').click();
  await expect(heading(page, 'Milano (MI)')).toBeVisible();
  for (const name of ['2G Excellent', '4G Good', '5G Low']) {
    await expect(signal(page, name)).toBeVisible();
  }

  await expect.poll(() => qualityOnMap(page)).toBe('good');
  await page.getByRole('radio', { name: '5G' }).click();
  await expect.poll(() => qualityOnMap(page)).toBe('low');

  await mapOf(page).click({ position: { x: 164, y: 50 } });
  await expect(text(page, /^Near .+ \(MI\)$/)).toBeVisible();
  await expect(signal(page, '2G Low')).toBeVisible();
  await expect(signal(page, '5G No signal')).toBeVisible();
  await expectAccessible(page);

  await mapOf(page).click({ position: { x: 20, y: 180 } });
  await expect(text(page, 'We have no coverage data for this point.')).toBeVisible();
});

test('search and card work with no WebGL and no location', async ({ page, context, given }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await context.grantPermissions([]);
  const { companyId } = await given.line();
  await openAs(page, await given.managerOf(companyId), '/coverage');
  await expect(heading(page, 'The map cannot be shown')).toBeVisible();

  await button(page, 'Use my location').click();
  await expect(text(page, 'The app may not use your location')).toBeVisible();
  await page.getByRole('searchbox').fill('Mailand');
  await page.keyboard.press('Enter');
  await expect(signal(page, '4G Good')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.55, longitude: 9.19 });
  await button(page, 'Use my location').click();
  await expect(heading(page, 'Your location')).toBeVisible();
  await expect(signal(page, '2G Low')).toBeVisible();
  expect(await page.evaluate(() => location.href + JSON.stringify(localStorage))).not.toMatch(
    /45\.55\b/,
  );
});
