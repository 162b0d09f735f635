import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  openAs,
  signIn,
  test,
  text,
} from '../support/browser.ts';
import { givenFleet } from '../support/fleet.ts';
import { givenInvoice, givenManager } from '../support/invoices.ts';

const tab = (page, name) => page.getByRole('link', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name });

/** The browser's own button. `page.goBack` would wait for a change of address. */
async function pressBrowserBack(page) {
  const devTools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("a manager's common jobs start on Home, and the keyboard never loses its place", async ({
  page,
  world,
}) => {
  const manager = await givenManager(world, { number: '3475560001' });
  const invoice = await givenInvoice(world, manager.companyId);
  await page.setViewportSize({ width: 1300, height: 800 });
  await openAs(page, manager);

  await button(page, 'Find a line').press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Find a line')).toBeFocused();
  await page.keyboard.press('Enter');
  await page.getByRole('searchbox').pressSequentially('5560009\n');
  await expect(heading(page, 'No line matches')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('1\n');
  await expect(heading(page, '347 556 0001')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Find a line')).toBeFocused();

  await button(page, 'Block a SIM').press('Enter');
  await row(page, '347 556 0001').press('Enter');
  await expect(page).toHaveURL(`/lines/${manager.line.id}/lost-or-stolen`);
  await row(page, /^Block/).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Lost or stolen')).toBeVisible();
  await pressBrowserBack(page);
  await expect(button(page, 'Block a SIM')).toBeFocused();

  await button(page, 'Send an invoice').press('Enter');
  await row(page, invoice.number).press('Enter');
  await expect(field(page, 'Recipients')).toBeFocused();
  await page.keyboard.type('conti@prova.example\n\n');
  await expect(text(page, 'Invoice sent')).toBeVisible();
  await expect(page).toHaveURL(`/invoices/${invoice.id}`);
});

test('Back, a reload and a mistyped address, with a long list on a phone', async ({
  page,
  world,
}) => {
  const numbers = Array.from({ length: 40 }, (_, index) => `347 557 ${1000 + index}`);
  const { manager } = await givenFleet(
    world,
    numbers.map((number) => ({ number })),
  );
  await signIn(page, manager, '/linez');
  await expect(page).toHaveTitle('Page not found · Area Business');
  await expectAccessible(page);
  await button(page, 'Back to the start').click();

  await row(page, 'Mobile lines').click();
  await tab(page, 'Invoices').click();
  await tab(page, 'Lines').click();
  await expect(page).toHaveURL('/lines?kind=mobile');

  // Far enough for the first rows to have left the page.
  await row(page, numbers[0]).focus();
  for (const number of numbers.slice(1)) {
    await row(page, number).waitFor();
    await page.keyboard.press('Tab');
    await expect(row(page, number)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('347 557 1039 · Area Business');
  await page.goBack();
  await expect(row(page, '347 557 1039')).toBeFocused();
  await expect(row(page, '347 557 1039')).toBeInViewport();

  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/lines\/.+/);
  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/lines');
});

test('a list that is scrolled to its end during a refresh goes on afterwards', async ({
  page,
  world,
}) => {
  const numbers = Array.from({ length: 51 }, (_, index) => `347 558 ${1000 + index}`);
  const { manager } = await givenFleet(
    world,
    numbers.map((number) => ({ number })),
  );
  const scrollTo = (number) =>
    expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(row(page, number)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  await openAs(page, manager, '/lines');
  await row(page, numbers[0]).waitFor();

  const refresh = Promise.withResolvers();
  await page.route(/api\/lines\b/, (route) => refresh.promise.then(() => route.continue()));
  await button(page, 'Refresh').click();
  await row(page, numbers[0]).hover();
  await scrollTo(numbers[49]);
  refresh.resolve();
  await scrollTo(numbers[50]);
});
