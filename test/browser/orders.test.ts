import { button, expect, test, text } from '../support/browser.ts';
import { creditOf, topUp } from '../support/payments.ts';

test('the panel holds a credit back, rejects it, and shows the refund', async ({
  page,
  world,
  given,
}) => {
  const employee = await given.employee({ number: '3476660009' });
  await page.goto(world.panelUrl);
  const orders = page.getByRole('region', { name: 'Orders', exact: true });
  await orders.getByLabel('Credits for top-ups').selectOption('wait');
  await button(orders, 'Save').click();
  await expect(text(orders, 'Saved.')).toBeVisible();

  await topUp(employee);
  expect(await creditOf(employee)).toBe(1300);
  await button(orders.getByRole('row', { name: '347 666 0009' }), 'Reject').click();
  await expect(page.getByRole('row', { name: '€10,00 Refunded' })).toBeVisible();
  expect(await creditOf(employee)).toBe(300);
});
