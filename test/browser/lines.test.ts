import {
  button,
  expect,
  expectAccessible,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';
import { aLine, aUsage } from '../support/records.ts';

test('acceptance 12: line visibility', async ({ page, given }) => {
  const theirs = await given.line({ number: '3479990012', offer: { name: 'Offerta Altrui' } });
  await openAs(page, await given.employee());

  const reply = page.waitForResponse(`**/api/lines/${theirs.id}`);
  await page.goto(`/lines/${theirs.id}`);
  expect((await reply).status()).toBe(404);
  await expect(heading(page, 'Not available')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/999 0012|Offerta Altrui/);

  await button(page, 'Back').click();
  await expect(text(page, 'Data left')).toBeVisible();
});

test('a standard SIM shows no credit, and no bar for what is unlimited or not included', async ({
  page,
  given,
}) => {
  const employee = await given.employee({
    simType: 'standard',
    status: 'suspended',
    offer: { minutes: null, sms: 0 },
  });
  await given.feed('usage', aUsage(employee.line, { dataMb: 11_000, minutes: 740, sms: 1 }));
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAs(page, employee);

  for (const words of [
    'Unlimited',
    'Used: 740',
    'Not included',
    'Used up',
    'This line is suspended',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await expect(page.getByRole('progressbar', { name: /Minutes|SMS/ })).toHaveCount(0);
  await expect(page.getByRole('group', { name: /^Credit/ })).toHaveCount(0);
});

test('a line that does not load offers a retry', async ({ page, given }) => {
  const employee = await given.employee();
  const line = `**/api/lines/${employee.line.id}`;
  // A stream that opens would read the line again by itself.
  for (const url of [line, '**/notifications/stream']) {
    await page.route(url, (route) => route.abort('internetdisconnected'));
  }
  await openAs(page, employee);
  await expect(heading(page, 'This did not load')).toBeVisible();

  await page.unroute(line);
  await button(page, 'Try again').click();
  await expect(text(page, 'Data left')).toBeVisible();
});

test('a manager at a desk searches, sorts and opens lines, with the keyboard too', async ({
  page,
  given,
}) => {
  const { companyId, offerId } = await given.line({ number: '3475550001', status: 'suspended' });
  const numbers = Array.from({ length: 120 }, (_, index) => `${3475550002 + index}`);
  await given.feed('lines', ...numbers.map((number) => aLine({ companyId, offerId, number })));
  await page.setViewportSize({ width: 1300, height: 800 });
  await openAs(page, await given.managerOf(companyId), '/lines?status=suspended&sort=nonsense');
  const row = (name) => page.getByRole('row', { name });

  await expect(row(/^347/)).toHaveCount(1);
  await page.getByRole('radio', { name: 'All', exact: true }).press('Tab');
  await expect(page.getByRole('radio', { name: 'Suspended' })).toBeFocused();
  for (const name of ['Active', 'Any status']) {
    await page.keyboard.press('ArrowLeft');
    await expect(page.getByRole('radio', { name, checked: true })).toBeFocused();
  }
  await page.getByRole('searchbox').fill('555 0002');
  await expect(row('347 555 0001')).toBeHidden();
  await row('347 555 0002').click();
  await expect(page).toHaveURL(/line=/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('555 0002');
  await expect(heading(page, '347 555 0002')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Clear').click();
  await button(page, 'Number').click();
  await expect(row('347 555 0121')).toHaveAttribute('aria-rowindex', '2');

  // Far enough for a second page, and for the first rows to be reused.
  await button(page, 'Status').press('Tab');
  for (let last = 121; last > 61; last--) {
    await expect(page.locator(':focus')).toContainText(`555 ${String(last).padStart(4, '0')}`);
    await page.keyboard.press('ArrowDown');
  }
  await expect(row('347 555 0061')).toBeFocused();
  await expect(row('347 555 0061')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(40);

  await page.keyboard.press('Enter');
  await expect(heading(page, '347 555 0061')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('region', { name: 'Line', exact: true })).toBeFocused();
});
