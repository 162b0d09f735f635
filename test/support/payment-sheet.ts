import { button, field } from './browser.ts';

/** From any screen that has the Top up button. */
export async function openPaymentSheet(page, amount) {
  await button(page, 'Top up').first().click();
  await page.getByRole('radio', { name: amount }).click();
  await button(page, 'Go to payment').click();
}

export async function enterCard(page, number) {
  await field(page, 'Card number').fill(number);
  await field(page, 'Expiry').fill('12/35');
  await field(page, 'Security code').fill('123');
}

export async function payWith(page, number, amount = '€10,00') {
  await openPaymentSheet(page, amount);
  await enterCard(page, number);
  await page.keyboard.press('Enter');
}
