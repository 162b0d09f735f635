import { demoAbroad } from '../../dev/demo/abroad.ts';
import {
  button,
  expect,
  expectAccessible,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';
import { untilStored } from '../support/offline.ts';
import { aUsage } from '../support/records.ts';

test.beforeEach(({ world }) => demoAbroad.setUp(world));

async function lookUp(page, typed, country) {
  await page.getByRole('searchbox').fill(typed);
  await page.getByRole('button', { name: new RegExp(`^${country}`) }).click();
  await expect(heading(page, country)).toBeVisible();
}

test('a traveller with no network finds prices and answers that they never opened before', async ({
  page,
  given,
}) => {
  const employee = await given.employee({ offer: { roamingDataMb: 5120 } });
  await given.feed('usage', aUsage(employee.line, { roaming: true, dataMb: 2048 }));
  await openAs(page, employee);
  for (const reply of ['getLine', 'getRoaming', 'listFaqs', 'getPlan', 'getUsage', 'listCharges'])
    await untilStored(page, reply);
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  for (const [name, content] of [
    ['Offer and options', 'This line has no options.'],
    ['Usage and charges', 'No charges in this cycle'],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(text(page, content)).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.getByRole('link', { name: 'Help' }).click();
  await expect(button(page, 'Where do I find my PIN and PUK?')).toBeVisible();
  await page.getByRole('link', { name: 'Home' }).click();
  await button(page, 'Abroad').click();
  await expect(text(page, 'Albania')).toBeVisible();
  await expectAccessible(page);

  await lookUp(page, 'olanda', 'Netherlands');
  await expect(text(page, /^Included in your offer/)).toBeVisible();
  await expect(page.getByRole('group', { name: /^Data left abroad 3\sGB/ })).toBeVisible();
  await button(page, 'Back').click();

  await page.route(/\.js$/, (route) => route.abort('internetdisconnected'));
  await lookUp(page, 'england', 'United Kingdom');
  for (const words of ['Not included in your offer', '€10,00', 'Vodafone UK']) {
    await expect(text(page, words)).toBeVisible();
  }
});

test('a manager at a desk sees a country beside the list, with no SIM', async ({ page, given }) => {
  const { companyId } = await given.line();
  await page.setViewportSize({ width: 1300, height: 800 });
  await openAs(page, await given.managerOf(companyId), '/abroad');

  await lookUp(page, 'moldavia', 'Moldova');
  await page.reload();
  await expect(text(page, 'Offers apply here as in Italy')).toBeVisible();
  await expect(text(page, '5G: not available')).toBeVisible();
  await expect(text(page, 'Data left abroad')).toBeHidden();

  await page.getByRole('searchbox').fill('atlantide');
  await expect(heading(page, 'No country matches')).toBeVisible();
});
