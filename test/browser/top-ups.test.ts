import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';
import { loseReply } from '../support/offline.ts';
import { enterCard, openPaymentSheet, payWith } from '../support/payment-sheet.ts';
import { aStoreTopUp, cards, takenIn, watchLedger } from '../support/payments.ts';

const credit = (page, amount) => page.getByRole('group', { name: `Credit ${amount}` });
const rows = (page, name) => page.getByRole('button', { name });

test('acceptance 4: successful top-up', async ({ page, given }) => {
  await openAs(page, await given.employee());
  await expect(credit(page, '€3,00')).toBeVisible();
  await openPaymentSheet(page, '€10,00');

  await field(page, 'Card number').pressSequentially('4242424242');
  await expect(field(page, 'Card number')).toHaveValue('4242 4242 42');
  await field(page, 'Expiry').pressSequentially('1226');
  await expect(page.getByRole('alert')).toHaveText('This card has expired.');
  await button(page, 'Pay €10,00').click();
  await expect(page.getByRole('alert')).toHaveText([/card number/, /expired/, /3 digits/]);
  await expectAccessible(page);

  await enterCard(page, cards.approved);
  const newCredit = Promise.withResolvers();
  await page.route('**/api/lines/*', (route) => newCredit.promise.then(() => route.continue()));
  await button(page, 'Pay €10,00').click();
  await expect(heading(page, 'Top-up succeeded')).toBeVisible();
  await expect(text(page, 'It has been added to the credit.')).toBeVisible();
  newCredit.resolve();
  await expect(text(page, 'The credit is now €13,00.')).toBeVisible();
  await page.reload();
  await expect(text(page, 'The credit is now €13,00.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(credit(page, '€13,00')).toBeVisible();

  await button(page, 'Top-ups').click();
  await rows(page, /In the app €10,00 Succeeded/).click();
  await expect(text(page, /^PG-\d+$/)).toBeVisible();
});

test('acceptance 5: declined top-up', async ({ page, given }) => {
  await openAs(page, await given.employee());
  await button(page, 'Top-ups').click();
  await expect(heading(page, 'No top-ups yet')).toBeVisible();

  await payWith(page, cards.declined, '€25,00');
  await expect(heading(page, 'Top-up failed')).toBeVisible();
  await expect(text(page, 'Your bank declined the payment.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByRole('radio', { name: '€25,00' })).toBeChecked();
  await button(page, 'Back').click();
  await expect(rows(page, /€25,00 Failed/)).toBeVisible();
  await expect(credit(page, '€3,00')).toBeVisible();
});

test('€5 twice is two top-ups, but a retry after a lost reply is not a third', async ({
  page,
  world,
  given,
}) => {
  const ledger = await watchLedger(world);
  await openAs(page, await given.employee());
  await payWith(page, cards.approved, '€5,00');
  await expect(heading(page, 'Top-up succeeded')).toBeVisible();
  await button(page, 'Close').click();

  await openPaymentSheet(page, '€5,00');
  await expect(field(page, 'Card number')).toBeEmpty();
  await page.route('**/api/lines/*/top-ups', loseReply, { times: 1 });
  await page.route(/top-ups\?attempt=/, (route) => route.abort('internetdisconnected'));
  await enterCard(page, cards.approved);
  await button(page, 'Pay €5,00').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: '€50,00' }).click();
  await button(page, 'Go to payment').click();
  await button(page, 'Pay €50,00').click();
  await expect(page.getByRole('alert')).toContainText('already');

  await page.goto('/');
  await payWith(page, cards.approved, '€5,00');
  await expect(heading(page, 'Top-up succeeded')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Top-ups').click();
  await expect(rows(page, /€5,00 Succeeded/)).toHaveCount(2);
  await expect(credit(page, '€13,00')).toBeVisible();
  expect(takenIn(await ledger())).toBe(1000);
});

test('a reload during a payment leads to its receipt, and the next payment is a new one', async ({
  page,
  given,
}) => {
  await openAs(page, await given.employee());
  const paid = Promise.withResolvers();
  await page.route('**/api/lines/*/top-ups', (route) => route.fetch().then(paid.resolve), {
    times: 1,
  });
  await payWith(page, cards.declined);
  await paid.promise;
  await page.reload();
  await expect(heading(page, 'Top-up failed')).toBeVisible();

  await button(page, 'Close').click();
  await payWith(page, cards.approved);
  await expect(text(page, 'The credit is now €13,00.')).toBeVisible();
});

test('a pending top-up survives closing the app, and follows the bank', async ({
  page,
  context,
  world,
  given,
}) => {
  const ledger = await watchLedger(world);
  const pending = rows(page, 'Top-up of €10,00 in progress');
  await openAs(page, await given.employee());
  await payWith(page, cards.needsApproval);
  await expect(heading(page, 'Top-up in progress')).toBeVisible();

  await page.goto('/');
  await expect(pending).toBeVisible();
  await expect(credit(page, '€3,00')).toBeVisible();
  await pending.click();
  const opening = context.waitForEvent('page');
  await button(page, 'Approve with your bank').click();
  const bank = await opening;
  await button(bank, 'Approve').click();
  await expect(text(bank, 'is approved')).toBeVisible();
  await bank.close();
  await expect(heading(page, 'Top-up succeeded')).toBeVisible();
  await button(page, 'Back').click();
  await expect(credit(page, '€13,00')).toBeVisible();
  await expect(pending).toBeHidden();

  await payWith(page, cards.needsApproval);
  await expect(heading(page, 'Top-up in progress')).toBeVisible();
  await button(page, 'Close').click();
  await expect(pending).toBeVisible();
  await world.gateway.answerBank((await ledger()).at(-1).sessionId, false);
  await expect(page.getByRole('alert')).toContainText('was not approved');
});

test("a manager filters the company's top-ups by line", async ({ page, given }) => {
  const first = await given.line({ number: '3476660001' });
  const second = await given.line({ number: '3476660002', companyId: first.companyId });
  await given.feed('topUps', aStoreTopUp(first), aStoreTopUp(second, { channel: 'auto' }));
  await openAs(page, await given.managerOf(first.companyId), '/top-ups');
  await expect(rows(page, 'Succeeded')).toHaveCount(2);

  await button(page, 'Filter by line').click();
  await page.getByRole('searchbox').fill('0002');
  await expect(rows(page.getByRole('dialog'), '347 666')).toHaveCount(1);
  await rows(page.getByRole('dialog'), '347 666 0002').click();
  await expect(page).toHaveURL(`/top-ups?lineId=${second.id}`);
  await expect(rows(page, 'Succeeded')).toHaveText([/347 666 0002.*Automatic/]);
  await button(page, 'All lines').click();
  await expect(rows(page, 'Succeeded')).toHaveCount(2);
});
