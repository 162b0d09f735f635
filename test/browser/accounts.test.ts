import {
  button,
  enterPassword,
  expect,
  expectAccessible,
  field,
  heading,
  signIn,
  test,
  text,
} from '../support/browser.ts';
import { PASSWORD } from '../support/given.ts';
import { aUsage } from '../support/records.ts';

async function openSignIn(page) {
  await page.goto('/');
  await button(page, 'Offer family A').click();
}

test('acceptance 1: employee registration', async ({ page, world, given }) => {
  const line = await given.line({ number: '3471230001' });
  await given.feed('usage', aUsage(line, { dataMb: 2650, minutes: 72 }));

  await page.goto('/');
  await expect(heading(page, 'Choose your offer')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Offer family A').click();
  await button(page, 'Register').click();
  await field(page, 'Mobile number').fill('347 123 0001');
  await button(page, 'Send the code').click();

  await field(page, 'New password').fill('short');
  await button(page, 'Create my login').click();
  await expect(page.getByRole('alert')).toHaveText([
    /6 digits/,
    /at least 8 characters/,
    /your consent/,
  ]);
  await expectAccessible(page);

  await field(page, 'Code').fill(world.sms.lastCodeFor(line.number));
  await field(page, 'New password').fill('password1');
  await page.getByRole('checkbox').press('Space');
  await button(page, 'Create my login').click();
  await expect(page.getByRole('alert')).toHaveText(/too common/);

  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Create my login').click();
  await expect(heading(page, '347 123 0001')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Credit €3,00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Data left 7,4 GB of 10 GB' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Renews 1 Feb in 24 days' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Minutes: 72 of 500' })).toBeVisible();
  await expect(text(page, /Figures as of 8 Jan, 11:0\d\. Latest usage: 5 Jan/)).toBeVisible();

  await page.reload();
  await expect(heading(page, '347 123 0001')).toBeVisible();
});

test('a wrong password says so, and an unreachable server offers a retry', async ({
  page,
  context,
  given,
}) => {
  const { user } = await given.employee();
  await openSignIn(page);
  await enterPassword(page, user, 'libeccio42');
  await expect(page.getByRole('alert')).toHaveText('Wrong credentials');
  await expectAccessible(page);

  await context.setOffline(true);
  await enterPassword(page, user);
  await expect(page.getByRole('alert')).toHaveText(/cannot reach the server/);
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(text(page, 'Data left')).toBeVisible();
});

test('a first sign-in by code survives Back and a reload, and asks for consent', async ({
  page,
  world,
  given,
}) => {
  const { number } = await given.line();
  await openSignIn(page);
  await button(page, 'Use an SMS code').click();
  await field(page, 'Mobile number').fill(number);
  await button(page, 'Send the code').click();
  await expect(field(page, 'Code')).toBeFocused();
  await page.goBack();
  await expect(field(page, 'Mobile number')).toHaveValue(number);
  await page.goForward();
  await page.reload();
  await button(page, 'Change number').click();
  await field(page, 'Mobile number').fill(number);
  await button(page, 'Send the code').click();
  await button(page, 'Send it again').click();
  await expect(text(page, /Another code/)).toBeVisible();

  await field(page, 'Code').fill(world.sms.lastCodeFor(number));
  await button(page, 'Sign in').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Create my login').click();
  await expect(text(page, 'Data left')).toBeVisible();
});

test('after a sign-in under the other family, one tap switches', async ({ page, given }) => {
  const { user } = await given.employee({ company: { offerFamily: 'B' } });
  await openSignIn(page);
  await enterPassword(page, user);
  await button(page, 'Switch to family B').click();
  await expect(text(page, 'Data left')).toBeVisible();
});

test('an expired session leads back to Sign-in, and then to the screen that was asked for', async ({
  page,
  world,
  given,
}) => {
  const employee = await given.employee();
  await signIn(page, employee);
  await expect(text(page, 'Data left')).toBeVisible();

  async function followLinkAt(moment) {
    await page.goto('about:blank');
    await world.clock.moveTo(moment);
    await page.goto(`/lines/${employee.line.id}/usage`);
    await expect(text(page, 'Your session has ended. Sign in again.')).toBeVisible();
  }
  await followLinkAt('2027-02-08T10:00Z');
  await enterPassword(page, employee.user);
  await expect(heading(page, 'Usage and charges')).toBeVisible();

  await followLinkAt('2027-03-11T10:00Z');
  const someoneElse = await given.employee();
  await enterPassword(page, someoneElse.user);
  await expect(text(page, 'Data left')).toBeVisible();
});

test('signing out ends the session, and keeps the chosen language', async ({
  page,
  world,
  given,
}) => {
  const employee = await given.employee();
  await employee.post('/auth/logout');
  await signIn(page, employee, '/settings');
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expectAccessible(page);
  await button(page, 'Esci').click();

  const sessions = world.db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', employee.user.id);
  await expect.poll(() => sessions.execute()).toEqual([]);
  await page.reload();
  await expect(heading(page, 'Accedi')).toBeVisible();
});
