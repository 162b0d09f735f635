import { formatPhone } from '@telecom/contract/phone';

import {
  button,
  enterPassword,
  expect,
  expectAccessible,
  field,
  heading,
  openAs,
  signIn,
  test,
  text,
} from '../support/browser.ts';
import { givenInvoice } from '../support/invoices.ts';
import { banner, stamp, storage, untilInstalled, untilStored } from '../support/offline.ts';
import { enterCard, openPaymentSheet } from '../support/payment-sheet.ts';
import { anOption } from '../support/records.ts';

const tab = (page, name) => page.getByRole('link', { name });
const row = (page, name) => page.getByRole('button', { name });

/** Lets the server answer, and keeps its replies from the page until `release` is called. */
async function holdReplies(page, url) {
  const [asked, released] = [Promise.withResolvers(), Promise.withResolvers()];
  await page.route(url, async (route) => {
    const response = await route.fetch();
    asked.resolve();
    await released.promise;
    await route.fulfill({ response });
  });
  return { asked: asked.promise, release: released.resolve };
}

/** Opens the app again an hour later. The API answers nothing until the result is called. */
async function returnOnSilentNetwork(page) {
  const released = Promise.withResolvers();
  // Away from the app first, or a reply on its way would be stored under the later time.
  await page.goto('/manifest.json');
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.route('**/api/**', (route) => released.promise.then(() => route.continue()));
  await page.goto('/');
  return released.resolve;
}

async function signOut(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: offline cache', async ({ page, context, given }) => {
    const employee = await given.employee({ creditCents: 1234 });
    await page.clock.setSystemTime('2027-01-08T17:30:00+01:00');
    await signIn(page, employee);
    await untilStored(page, 'getLine');
    await untilInstalled(page);
    await expect(stamp(page)).toHaveCount(0);

    async function expectFridaysHome() {
      await expect(text(page, '€12,34')).toBeVisible();
      await expect(banner(page)).toContainText(/Updated at 8 Jan, 17:3\d/);
      await expect(button(page, 'Top up')).toBeDisabled();
    }
    await context.setOffline(true);
    await expectFridaysHome();

    // From Friday to Monday, through more than one restart.
    for (const day of ['09', '11']) {
      await page.clock.setSystemTime(`2027-01-${day}T09:00:00+01:00`);
      await page.reload();
      await expectFridaysHome();
    }
    await expectAccessible(page);

    await tab(page, 'Help').click();
    await row(page, /^Chat/).click();
    await field(page, 'Your message').fill('How much credit do I have?');
    await expect(button(page, 'Send')).toBeDisabled();

    await given.feed('lines', { ...employee.line, creditCents: 900 });
    await context.setOffline(false);
    await expect(button(page, 'Send')).toBeEnabled();
    await button(page, 'Back').click();
    await tab(page, 'Home').click();
    await expect(text(page, '€9,00')).toBeVisible();
    await expect(button(page, 'Top up')).toBeEnabled();
    await expect(banner(page).or(stamp(page))).toHaveCount(0);

    // A screen with nothing stored fills by itself once the connection is back.
    await context.setOffline(true);
    await row(page, 'SIM details').click();
    await expect(heading(page, 'Not saved on this device')).toBeVisible();
    await expect(banner(page)).toHaveText('You are offline');
    await expectAccessible(page);
    await context.setOffline(false);
    await expect(heading(page, 'Not saved on this device')).toBeHidden();
  });

  test("a late reply to the last user reaches neither the next one's screen nor the disk", async ({
    page,
    context,
    given,
  }) => {
    const first = await given.employee({ creditCents: 7711, company: { name: 'Primula' } });
    const second = await given.employee({ creditCents: 2200 });
    await signIn(page, first);
    await untilStored(page, 'getLine');
    await untilInstalled(page);

    const url = `**/api/lines/${first.line.id}`;
    const reply = await holdReplies(page, url);
    await button(page, 'Refresh').click();
    await reply.asked;
    await signOut(page);
    await enterPassword(page, second.user);
    await untilStored(page, 'getLine');
    const landed = page.waitForResponse(url);
    reply.release();
    await (await landed).finished();

    await context.setOffline(true);
    await page.reload();
    await expect(text(page, '€22,00')).toBeVisible();
    const found = (await storage(page)) + (await page.locator('body').textContent());
    for (const trace of [first.user.id, first.user.phone, first.token, '€77,11', 'Primula']) {
      expect(found).not.toContain(trace);
    }
  });
});

test('a manager can read but not change anything offline, and nothing is sent later', async ({
  page,
  context,
  world,
  given,
}) => {
  await given.feed('options', anOption({ name: 'Giga Extra' }));
  const line = await given.line();
  const invoice = await givenInvoice(world, line.companyId);
  await openAs(page, await given.managerOf(line.companyId), `/invoices/${invoice.id}`);
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));

  async function expectDisabledWhileOffline(control, insist) {
    await expect(control).toBeEnabled();
    await context.setOffline(true);
    await expect(control).toBeDisabled();
    await expect(text(page, 'You are offline')).toHaveCount(1);
    await expect(stamp(page)).toHaveCount(1);
    await insist?.();
    await context.setOffline(false);
    await expect(control).toBeEnabled();
  }

  await expectDisabledWhileOffline(button(page, 'Send'));
  await expectDisabledWhileOffline(button(page, 'View PDF'));

  await page.goto(`/lines/${line.id}/access`);
  await expectDisabledWhileOffline(button(page, 'Give to someone'));
  await expectDisabledWhileOffline(button(page, 'End access'));
  await page.goto(`/lines/${line.id}/lost-or-stolen`);
  await expectDisabledWhileOffline(button(page, 'Block the SIM'));

  await page.goto(`/lines/${line.id}/offer`);
  await row(page, 'Giga Extra').click();
  await expectDisabledWhileOffline(row(page.getByRole('dialog'), /^Activate/));

  await page.goto(`/lines/${line.id}`);
  await openPaymentSheet(page, '€10,00');
  await enterCard(page, '4242 4242 4242 4242');
  await expectDisabledWhileOffline(row(page.getByRole('dialog'), /^(Pay|Try again)/), async () => {
    await field(page, 'Security code').press('Enter');
    await expect(page.getByRole('alert')).toHaveText(/cannot reach the server/);
  });

  await page.goto('/lines?q=nobody');
  await expect(page.getByRole('heading', { name: /^No / })).toBeVisible();
  await tab(page, 'Invoices').click();
  await untilStored(page, 'listInvoices\\"');
  expect(await storage(page)).not.toMatch(/nobody|4242 ?4242/);
  expect(writes).toEqual([]);
});

test('Home paints before the server answers, says how old it is, and recovers by itself', async ({
  page,
  given,
}) => {
  const employee = await given.employee({ creditCents: 1234 });
  const url = `**/api/lines/${employee.line.id}`;
  await page.clock.install();
  await signIn(page, employee);
  await untilStored(page, 'getLine');

  const release = await returnOnSilentNetwork(page);
  await given.feed('lines', { ...employee.line, creditCents: 900 });
  await expect(text(page, '€12,34')).toBeVisible();
  await expect(text(page, 'Data left')).toBeVisible();
  await expect(stamp(page)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  release();
  await expect(text(page, '€9,00')).toBeVisible();
  await expect(stamp(page)).toBeHidden();

  await page.route(url, (route) => route.abort('internetdisconnected'));
  await button(page, 'Refresh').click();
  await expect(text(page, 'Could not refresh')).toBeVisible();
  await expect(text(page, '€9,00')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.clock.fastForward(30_000);
  await expect(text(page, 'Could not refresh')).toBeHidden();
});

test("a manager's Home paints before the server answers", async ({ page, given }) => {
  const line = await given.line({ company: { name: 'Primula' } });
  await signIn(page, await given.managerOf(line.companyId));
  await untilStored(page, 'getCompany');
  await untilStored(page, 'getSavingsTotal');

  const release = await returnOnSilentNetwork(page);
  await expect(text(page, 'Primula')).toBeVisible();
  await expect(row(page, /Mobile lines/)).toContainText('1');
  await expect(stamp(page)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  release();
  await expect(stamp(page)).toBeHidden();
});

test('what the server has refused does not come back offline, nor outlive a sign-out in another tab', async ({
  page,
  context,
  given,
}) => {
  const employee = await given.employee();
  const holder = await given.employee({ companyId: employee.line.companyId, creditCents: 4200 });
  await given.link(employee, holder.line);
  await signIn(page, employee);
  await page.getByRole('radio', { name: formatPhone(holder.line.number) }).click();
  const holdersCredit = 'creditCents\\":4200';
  await untilStored(page, holdersCredit);

  await holder.request('DELETE', `/linkers/${employee.user.id}`);
  await button(page, 'Refresh').click();
  await expect.poll(() => storage(page)).not.toContain(holdersCredit);
  await expect.poll(() => page.evaluate(() => localStorage.replies)).not.toContain(holder.line.id);

  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  // The server is not told, so only the browser can end the first tab's session.
  await otherTab.route('**/api/auth/logout', (route) => route.abort());
  await signOut(otherTab);
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await storage(page)).not.toContain(employee.user.id);
});

test('a stored reply that this release cannot draw is fetched again', async ({
  context,
  given,
}) => {
  // Not the usual page, which would fail on the error that React logs.
  const page = await context.newPage();
  await openAs(page, await given.employee());
  await untilStored(page, 'getLine');
  await page.addInitScript(() => {
    localStorage.replies = localStorage.replies.replaceAll('"usage":', '"formerUsage":');
  });
  const reply = await holdReplies(page, '**/api/lines/*');
  const crash = page.waitForEvent('console', (message) => message.text().includes('TypeError'));
  await page.reload();
  await crash;
  reply.release();
  await expect(text(page, 'Data left')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('while the device claims to have no network, the server has the last word, both ways', async ({
  page,
  given,
}) => {
  await page.clock.install();
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openAs(page, await given.employee());
  await expect(button(page, 'Top up')).toBeEnabled();

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.clock.fastForward(5000);
  await expect(button(page, 'Top up')).toBeDisabled();
});
