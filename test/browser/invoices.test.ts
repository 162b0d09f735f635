import { readFile } from 'node:fs/promises';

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
import { anInvoice, aRow, givenInvoice, givenManager } from '../support/invoices.ts';

const listed = (page, { number }) =>
  page.getByRole('button', { name: number }).or(page.getByRole('row', { name: number }));

test('acceptance 8: invoice send validation', async ({ page, world }) => {
  const manager = await givenManager(world);
  const invoice = await givenInvoice(world, manager.companyId);
  await openAs(page, manager, '/invoices');
  await listed(page, invoice).click();

  const sheet = page.getByRole('dialog');
  const recipients = field(sheet, 'Recipients');
  await button(page, 'Send').click();
  await recipients.pressSequentially('anna@otto.example,luca@otto');
  await button(sheet, 'Send').click();
  await expect(text(sheet, 'luca@otto is not a valid e-mail address.')).toBeVisible();
  await recipients.fill('luca@otto.example');
  await button(sheet, 'Send').click();
  await expect(text(page, 'Invoice sent')).toBeVisible();
  await expect(text(page, /^Sent$/)).toHaveCount(2);

  const [mail] = world.mail.sentTo('luca@otto.example');
  expect(mail.recipients).toEqual(['anna@otto.example', 'luca@otto.example']);
  expect(String(mail.attachments[0].content)).toMatch(/^%PDF-/);
  expect(String(mail.attachments[0].content)).toContain(`Fattura ${invoice.number}`);

  await button(page, 'Send').click();
  await button(sheet, 'Add anna@otto.example').click();
  await recipients.fill('Bea Neri <b@otto.example>; c@otto.example, d@otto.example e@otto.example');
  await expect(button(sheet, 'Send')).toBeEnabled();
  await recipients.fill('sixth@otto.example');
  await recipients.press('Enter');
  await recipients.press('Enter');
  await expect(text(sheet, 'You can send to at most 5 addresses at a time.')).toBeVisible();
  await expect(button(sheet, 'Send')).toBeDisabled();
  expect((await manager.read(`/invoices/${invoice.id}/sends`)).items).toHaveLength(1);

  await button(sheet, 'Remove c@otto.example').click();
  await expect(button(sheet, 'Send')).toBeEnabled();
});

test('at a desk: the list beside its detail, what is missing, the rows and the files', async ({
  page,
  world,
  given,
}) => {
  const manager = await givenManager(world, { number: '3479990401' });
  const { companyId, line } = manager;
  await page.setViewportSize({ width: 1300, height: 800 });
  await openAs(page, manager, '/invoices');
  await expect(heading(page, 'No invoices issued yet')).toBeVisible();

  const whole = await givenInvoice(world, companyId, {
    dueAt: '2027-01-07',
    rows: [aRow(), aRow({ lineId: line.id, category: 'roaming', description: 'Dati in Svizzera' })],
  });
  const partial = anInvoice(companyId, { vatCents: 220, rowCount: 2 });
  await given.feed('invoices', partial, anInvoice(companyId));
  await given.feed('invoiceRows', aRow({ invoiceId: partial.id, position: 1, netCents: 750 }));
  await button(page, 'Refresh').click();
  await expect(text(page, 'The PDF is not ready yet.')).toBeVisible();
  await expect(text(page, 'The items of this invoice are not available yet.')).toBeVisible();

  const newest = page.getByRole('row').nth(1);
  await newest.press('Tab');
  await expect(page.getByRole('region', { name: 'Invoice' })).toBeFocused();
  const newer = await givenInvoice(world, companyId);
  await expect(newest).toContainText(newer.number);
  await expect(text(page, 'The items of this invoice are not available yet.')).toBeVisible();
  await expect(newest).toHaveAttribute('aria-current', 'false');

  await page.getByRole('row').nth(2).press('ArrowDown');
  await expect(listed(page, partial)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/invoices?invoiceId=${partial.id}`);
  await page.reload();
  await expect(
    text(page, 'One item is still missing. The items add up to €2,50 less'),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(heading(page, `Invoice ${whole.number}`)).toBeVisible();
  await expect(listed(page, partial)).toBeHidden();
  await expect(page).toHaveURL('/invoices?status=overdue');

  for (const format of ['PDF', 'XML']) {
    const download = page.waitForEvent('download');
    await button(page, `Download ${format}`).click();
    expect((await download).suggestedFilename()).toBe(
      `fattura-${whole.number.replace('/', '-')}.${format.toLowerCase()}`,
    );
    expect(await readFile(await (await download).path(), 'latin1')).toContain(whole.number);
  }

  const viewed = page
    .context()
    .waitForEvent('response', (response) => response.url().includes('/invoice-files/'));
  await button(page, 'View PDF').click();
  expect((await viewed).headers()).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^inline/),
  });
  await page.bringToFront();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Usage abroad' }).click();
  await expect(text(page, '347 999 0401 · Usage abroad')).toBeVisible();
  await expect(text(page, 'Canone Prova 10')).toBeHidden();
  await page.getByRole('radio', { name: 'All items' }).click();
  await expect(text(page, 'Canone Prova 10')).toBeVisible();
  await page.getByRole('searchbox').fill('0401');
  await expect(page).toHaveURL(/q=0401/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('0401');
});

test('the panel issues and pays an invoice, and a send outlasts its mail outage', async ({
  page,
  panel,
  world,
}) => {
  const manager = await givenManager(world, { company: { vatNumber: '99000440101' } });
  const invoices = panel.getByRole('region', { name: 'Invoices' });
  await invoices.getByLabel('VAT number').fill('99000440101');
  await button(invoices, 'Issue').click();
  await expect(text(invoices, /^Issued/)).toBeVisible();
  await button(panel, 'Take the mail server down').click();
  await expect(text(panel, 'Mail will wait.')).toBeVisible();

  const [{ id, number }] = (await manager.read('/invoices')).items;
  await openAs(page, manager, `/invoices/${id}`);
  await button(page, 'Send').click();
  await field(page, 'Recipients').fill('anna@attesa.example, nobody@refused.example');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Mail is unavailable. It will go out by itself.')).toHaveCount(2);
  await expect(text(page, /^Queued$/)).toHaveCount(2);

  await button(panel, 'Bring it back').click();
  await expect(text(panel, 'To anna@attesa.example')).toBeVisible();
  await expect(text(page, /^Sent$/)).toBeVisible();
  await expect(text(page, /^Failed$/)).toBeVisible();
  await expect(text(page, 'Invoice sent')).toBeHidden();
  const attachment = await panel.getByRole('link', { name: '.pdf' }).first().getAttribute('href');
  expect(await (await fetch(world.panelUrl + attachment)).text()).toMatch(/^%PDF-/);

  await button(panel, `Pay ${number}`).click();
  await expect(button(panel, `Pay ${number}`)).toBeHidden();
  await button(page, 'Refresh').click();
  await expect(text(page, /^Paid$/)).toBeVisible();
});
