import { formatPhone } from '@telecom/contract/phone';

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
import { dumpDatabase } from '../support/dump.ts';
import { aSim } from '../support/records.ts';

async function enterCode(page, world, line) {
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(world.sms.lastCodeFor(line.number));
}

async function tapAutomaticLogin(page, world, line) {
  await world.network.putInPhone(line.number);
  await page.goto('/');
  await button(page, 'Offer family A').click();
  await button(page, 'Automatic login').click();
}

test('acceptance 2: linked SIM limit', async ({ page, world, given }) => {
  const employee = await given.employee();
  const { companyId } = employee.line;
  await given.link(employee, await given.line({ companyId }));
  const second = await given.line({ companyId });

  await openAs(page, employee);
  await button(page, 'Linked SIMs').click();
  await button(page, 'Add SIM').click();
  await field(page, 'Mobile number').fill(second.number);
  await button(page, 'Send the code').click();
  await enterCode(page, world, second);
  await expectAccessible(page);
  await button(page, 'Link this SIM').click();

  await expect(text(page, 'You can link at most two additional SIMs.')).toBeVisible();
  await expect(button(page, 'Add SIM')).toBeDisabled();

  await button(page, `Remove ${formatPhone(second.number)}`).click();
  await button(page, 'Remove the link').click();
  await expect(button(page, 'Add SIM')).toBeEnabled();
});

test('the chosen SIM survives a reload, and gives way when its holder ends the link', async ({
  page,
  given,
}) => {
  const employee = await given.employee();
  const holder = await given.employee({ companyId: employee.line.companyId, creditCents: 4200 });
  await given.link(employee, holder.line);

  await openAs(page, employee);
  await page.getByRole('radio', { name: formatPhone(holder.line.number) }).click();
  await page.reload();
  await expect(text(page, '€42,00')).toBeVisible();
  await expectAccessible(page);

  await holder.request('DELETE', `/linkers/${employee.user.id}`);
  await expect(heading(page, formatPhone(employee.line.number))).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'SIM to show' })).toBeHidden();
});

test('after an automatic login, a change asks for the SMS code once, over an open sheet', async ({
  page,
  world,
  given,
}) => {
  const { line } = await given.employee();
  const tablet = await given.line({ companyId: line.companyId });
  await tapAutomaticLogin(page, world, line);
  await button(page, 'Linked SIMs').click();
  await button(page, 'Add SIM').click();
  await field(page, 'Mobile number').fill(tablet.number);

  await button(page, 'Send the code').click();
  await button(page.getByRole('dialog', { name: 'Confirm that it is you' }), 'Close').click();
  await expect(page.getByRole('alert')).toHaveText(/Nothing was changed/);
  expect(world.sms.sentTo(tablet.number)).toEqual([]);

  await button(page, 'Send the code').click();
  await button(page, `Text a code to ${formatPhone(line.number)}`).click();
  await enterCode(page, world, line);
  await button(page, 'Confirm and continue').click();

  await expect(button(page, 'Link this SIM')).toBeVisible();
  await enterCode(page, world, tablet);
  await button(page, 'Link this SIM').click();
  await expect(button(page, `Remove ${formatPhone(tablet.number)}`)).toBeVisible();
});

test('the PUK shows only after the password, and no secret is kept anywhere', async ({
  page,
  context,
  world,
  given,
}) => {
  const [password, puk] = ['marked-password-7', '90817263'];
  const line = await given.line();
  const sim = await given.feed('sims', aSim(line, { puk }));
  async function reveal(typed) {
    await field(page, 'Password').fill(typed);
    await button(page, 'Show').click();
  }

  await tapAutomaticLogin(page, world, line);
  await page.getByRole('checkbox').click();
  await button(page, 'Create my login').click();
  await button(page, 'SIM details').click();
  await expect(text(page, sim.iccid)).toBeVisible();

  await button(page, 'Show PIN and PUK').click();
  await button(page, `Text a code to ${formatPhone(line.number)}`).click();
  await enterCode(page, world, line);
  await field(page, 'New password').fill(password);
  await button(page, 'Set the password').click();

  await reveal(`${password}-mistyped`);
  await expect(page.getByRole('alert')).toHaveText('This is not your password.');
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await reveal(password);
  await expect(text(page, puk)).toBeVisible();

  const storage = JSON.stringify([
    await context.storageState({ indexedDB: true }),
    await page.evaluate(() => [Object.entries(sessionStorage), history.state, location.href]),
  ]);
  const code = world.sms.lastCodeFor(line.number);
  for (const kept of [storage, world.logs.join(''), await dumpDatabase(world)]) {
    expect(kept).toContain(line.id);
    // Six digits may turn up by chance within an id, or as a time's microseconds.
    expect(kept).not.toMatch(new RegExp(`${password}|${puk}|(?<![\\w.])${code}\\b`));
  }

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.visibilityState;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText(puk)).toHaveCount(0);

  await button(page, 'Show PIN and PUK').click();
  await reveal(password);
  await expect(text(page, puk)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'SIM details').click();
  await expect(button(page, 'Show PIN and PUK')).toBeVisible();
  await expect(page.getByText(puk)).toHaveCount(0);
});
