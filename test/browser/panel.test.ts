import { button, expect, test, text } from '../support/browser.ts';

test('the panel shows SMS, adds usage and moves time', async ({ page, world, given }) => {
  await page.goto(world.panelUrl);
  const employee = await given.employee();
  const { id, number } = employee.line;
  await expect(text(page, world.sms.lastCodeFor(number))).toBeVisible();

  const usage = page.getByRole('region', { name: 'Add usage' });
  await usage.getByLabel('Mobile number').fill(number);
  for (const dataMb of [1024, 2048]) {
    await button(usage, 'Add to today').click();
    await expect
      .poll(async () => (await employee.read(`/lines/${id}`)).usage.data.used)
      .toBe(dataMb);
  }

  await button(page, '+1 day').click();
  await expect(text(page, /Saturday,? 9 January 2027/)).toBeVisible();
});
