import { startSignedIn } from '../../dev/signed-in-page.ts';
import {
  button,
  enterPassword,
  expect,
  expectAccessible,
  field,
  heading,
  signIn,
  test as base,
  text,
  watchForFaults,
} from '../support/browser.ts';
import { aCharge } from '../support/charges.ts';
import { billingDecides, custodyOf } from '../support/custody.ts';
import { PASSWORD } from '../support/given.ts';
import { aSim, aUsage } from '../support/records.ts';

/** `page` is the employee's phone, and `desk` the manager's wide window. */
const test = base.extend({
  desk: async ({ browser }, provide) => {
    const window = await browser.newContext({ viewport: { width: 1300, height: 800 } });
    const desk = await window.newPage();
    const faults = watchForFaults(desk);
    await provide(desk);
    expect(faults).toEqual([]);
    await expectAccessible(desk);
    await window.close();
  },
});

async function open(page, { token, user }, path) {
  await startSignedIn(page, { token, user });
  await page.goto(path);
}

const row = (page, name) => page.getByRole('button', { name });

test('a new hire gets a used line, with its credit and none of its past', async ({
  page,
  desk,
  world,
  given,
}) => {
  const line = await given.line({ number: '3478880001' });
  await given.feed('usage', aUsage(line, { dataMb: 2650 }));
  const today = { date: '2027-01-08', description: 'Segreteria' };
  await given.feed('charges', aCharge(line, { description: 'Oroscopo' }), aCharge(line, today));

  await open(desk, await given.managerOf(line.companyId), `/lines/${line.id}/access`);
  await button(desk, 'Give to someone').click();
  await button(desk, 'Give the line').click();
  await expect(desk.getByRole('alert')).toHaveText('Enter a name.');
  await field(desk, 'New holder’s name').fill('Sara Gallo');
  await desk.keyboard.press('Enter');
  await expect(heading(desk, 'Sara Gallo')).toBeVisible();

  await page.goto('/');
  await button(page, 'Offer family A').click();
  await button(page, 'Register').click();
  await field(page, 'Mobile number').fill('347 888 0001');
  await button(page, 'Send the code').click();
  await field(page, 'New password').fill(PASSWORD);
  await field(page, 'Code').fill(world.sms.lastCodeFor(line.number));
  await page.getByRole('checkbox').press('Space');
  await button(page, 'Create my login').click();
  await expect(page.getByRole('group', { name: 'Credit €3,00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Data left 7,4 GB of 10 GB' })).toBeVisible();

  await row(page, 'Usage and charges').click();
  await expect(text(page, 'Your history of this line starts on 8 Jan 2027.')).toBeVisible();
  await expect(text(page, 'Segreteria')).toBeVisible();
  await expect(text(page, 'Oroscopo')).toBeHidden();

  await button(desk, 'Refresh').click();
  await expect(text(desk, 'Holder, registered on 8 Jan 2027')).toBeVisible();
});

test('a leaver is out in one step, and Activity says who did it', async ({ page, desk, given }) => {
  const line = await given.line({ number: '3478880002' });
  const manager = await given.managerOf(line.companyId);
  await custodyOf(manager, line).give('Luca Bruno');
  const leaver = await given.holderOf(line);
  await given.link(await given.employee({ companyId: line.companyId }), line);
  await signIn(page, leaver);

  await open(desk, manager, `/lines/${line.id}/access`);
  await expect(text(desk, 'Linked this SIM on 8 Jan 2027')).toBeVisible();
  await button(desk, 'End access').click();
  await expect(desk.getByRole('dialog')).toContainText('347 888 0002 · Luca Bruno');
  await button(desk, 'End access now').click();
  await expect(heading(desk, 'Access ended')).toBeVisible();
  await expect(text(desk, /Linked this SIM|Holder, registered/)).toHaveCount(0);

  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await enterPassword(page, leaver.user);
  await expect(page.getByRole('alert')).toHaveText('Wrong credentials');

  await desk.goto('/activity');
  await expect(row(desk, 'Access ended')).toContainText('347 888 0002 · Luca Bruno');
  await expect(row(desk, 'Access ended')).toContainText(`by ${manager.user.email}`);
});

test('a stolen phone is blocked from another device, and its SIM replaced', async ({
  page,
  desk,
  world,
  given,
}) => {
  const stolenPhone = await given.employee({ number: '3478880003' });
  const { line } = stolenPhone;
  const manager = await given.managerOf(line.companyId);
  await given.feed('sims', aSim(line));
  async function block(password) {
    await field(page, 'Password').fill(password);
    await button(page, 'Block now').click();
  }

  await signIn(page, stolenPhone, `/lines/${line.id}/lost-or-stolen`);
  await button(page, 'Block the SIM').click();
  await block('a guess 1');
  await expect(page.getByRole('alert')).toHaveText(/password/);
  await block(PASSWORD);
  await expect(heading(page, 'Block requested')).toBeVisible();
  await expect(text(page, /\bblocked/i)).toHaveCount(0);
  expect((await stolenPhone.get('/lines')).status).toBe(401);

  await billingDecides(world, line, 'Sistema in manutenzione');
  await expect(heading(page, 'Block rejected')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Sistema in manutenzione');
  await button(page, 'Back').click();
  await expect(text(page, 'its block was rejected. It may still work.')).toBeVisible();
  await button(page, 'What happens next').click();
  await row(page, 'Send the request again').click();
  await block(PASSWORD);
  await expect(heading(page, 'Block requested')).toBeVisible();
  await billingDecides(world, line);
  await expect(heading(page, 'SIM blocked')).toBeVisible();

  await open(desk, manager, '/notifications');
  await row(desk, 'lost or stolen').first().click();
  await row(desk, 'Order a replacement').click();
  await button(desk, 'Order the new SIM').click();
  await expect(text(desk, 'A new SIM is on order.')).toBeVisible();

  await billingDecides(world, line);
  for (const screen of [page, desk]) {
    await expect(text(screen, 'The SIM was replaced on 8 Jan 2027.')).toBeVisible();
  }
});
