import {
  button,
  expect,
  expectAccessible,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';
import { aDevice, aPromotion, aRequest } from '../support/company-records.ts';
import { aUsage } from '../support/records.ts';

const counter = (page, name) => page.getByRole('button', { name });

test('acceptance 10: fixed-line request progress', async ({ page, panel, given }) => {
  const company = await given.company();
  const request = await given.feed('fixedLineRequests', aRequest(company.id));
  await openAs(page, await given.managerOf(company.id));
  await counter(page, 'Open requests 1').click();
  const step = (name) => page.getByRole('listitem', { name, exact: true });
  await expect(step('Received, current step, 2 Jan 2027')).toBeVisible();
  await expect(step('Activated, to come')).toBeVisible();
  await expectAccessible(page);
  await button(page, request.address).click();

  const requests = panel.getByRole('region', { name: 'Fixed-line requests' });
  async function moveTo(next) {
    await requests.getByLabel('Step').selectOption(next);
    await button(requests, `Move ${request.address}`).click();
    await expect(requests.getByRole('status')).toHaveText(`${request.address}: ${next}.`);
  }

  await moveTo('scheduled');
  await expect(page.getByRole('group', { name: 'Technician’s visit 15 January' })).toBeVisible();
  await moveTo('activated');
  await expect(page.getByRole('log', { name: 'New notification' })).toContainText(
    'Fixed line activated',
  );
  await expect(step('Activated, done, 8 Jan 2027')).toBeVisible();
  await expect(step('Received, done, 2 Jan 2027')).toBeVisible();

  await page.goto('/');
  await button(page, 'Notifications, 1 unread').click();
  await page
    .getByRole('button', { name: `Fixed line activated The line at ${request.address}` })
    .click();
  await expect(step('Activated, done, 8 Jan 2027')).toBeVisible();

  await page.goto('/fixed-line-requests');
  await expect(heading(page, 'No open requests')).toBeVisible();
  await given.feed('fixedLineRequests', aRequest(company.id, { step: 'cancelled' }));
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(step('Activated, done, 8 Jan 2027')).toBeVisible();
  await expect(step('Cancelled, current step, 2 Jan 2027')).toBeVisible();
});

test("a manager's Home follows the pool, the payment method and the promotions", async ({
  page,
  panel,
  world,
  given,
}) => {
  const line = await given.line({ number: '3476660001' });
  const { companyId } = line;
  await given.line({ companyId, kind: 'fixed', number: '0266600001' });
  await given.feed('usage', aUsage(line, { dataMb: 2048 }));
  await given.feed('promotions', aPromotion({ companyId }));

  async function submit(name, action, outcome) {
    const form = panel.getByRole('form', { name });
    await form.getByLabel('Company id').fill(companyId);
    await button(form, action).click();
    await expect(form.getByRole('status')).toContainText(outcome);
  }
  await submit('Payment method', 'Invalidate payment method', 'is not valid');
  await submit('Shared pool', "Set the pool's use", '100%');
  await submit('Promotion', 'Publish promotion', 'Published');

  await openAs(page, await given.managerOf(companyId));
  await expect(heading(page, 'Officina Prova S.r.l.')).toBeVisible();
  await expect(text(page, 'No data is left in the shared pool.')).toBeInViewport();
  await expect(text(page, 'Used up')).toBeVisible();
  await expect(button(page, '347 666 0001 2 GB')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Your payment method is not valid');
  await expectAccessible(page);

  const portal = page.context().waitForEvent('page');
  await button(page, 'Update it').click();
  await expect(await portal).toHaveURL(`${world.panelUrl}/portal/A`);
  await (await portal).close();
  await submit('Payment method', 'Restore it', 'is valid');
  await button(page, 'Refresh').click();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(page, 'Next promotion').click();
  await expect(button(page, 'Next promotion')).toBeDisabled();
  await text(page, 'Un mese di giga in regalo').click();
  await expect(page).toHaveURL(/\/promotions\/PR-/);
  await page.reload();
  await expect(text(page, '10 GB in più su ogni linea mobile.')).toBeVisible();
  await button(page, 'Back').click();

  await counter(page, 'Unpaid invoices 0').click();
  await expect(page).toHaveURL('/invoices?status=unpaid');
  await page.getByRole('link', { name: 'Home' }).click();

  await counter(page, 'Fixed lines 1').click();
  await expect(text(page, '02 6660 0001')).toBeVisible();
  await expect(text(page, '347 666 0001')).toBeHidden();
  await page.getByRole('searchbox').fill('999');
  await button(page, 'Show all lines').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(text(page, '347 666 0001')).toBeVisible();

  await page.goto('/lines?status=ceased');
  await expect(page.getByRole('radio', { name: 'Ceased' })).toBeInViewport({ ratio: 0.9 });
});

test('a manager sees how each device is paid, and opens its line', async ({ page, given }) => {
  const { companyId, id: lineId } = await given.line({ number: '3476660002' });
  await openAs(page, await given.managerOf(companyId));
  await button(page, 'Devices').click();
  await expect(heading(page, 'No devices')).toBeVisible();

  await given.feed(
    'devices',
    aDevice(companyId, { lineId, payStatus: 'late' }),
    aDevice(companyId, { model: 'Router 5G', payMode: 'oneOff', payStatus: 'completed' }),
  );
  await button(page, 'Refresh').click();
  await expect(text(page, 'One-off payment')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Late' }).click();
  await expect(text(page, 'Router 5G')).toBeHidden();

  await button(page, '347 666 0002').click();
  await expect(heading(page, '347 666 0002')).toBeVisible();
  await expect(text(page, 'IMEI •••• 4556')).toBeVisible();
  await expect(text(page, 'Instalments: 9 of 24, 15 to go')).toBeVisible();
});
