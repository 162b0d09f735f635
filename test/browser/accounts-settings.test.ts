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

test('an employee resets a forgotten password, changes it, and deletes the login', async ({
  page,
  world,
  given,
}) => {
  const { user } = await given.employee();
  await page.goto('/settings');
  await button(page, 'Offer family A').click();
  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'Mobile number').fill(user.phone);
  await button(page, 'Send the code').click();
  await field(page, 'New password').fill('grecale58');
  await field(page, 'Code').fill(world.sms.lastCodeFor(user.phone));
  await button(page, 'Save and sign in').click();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('grecale58');
  await field(page, 'New password').fill('scirocco63');
  await expectAccessible(page);
  await button(page, 'Save the new password').click();
  await expect(text(page, 'Your password has changed. Sign in with the new one.')).toBeVisible();

  await enterPassword(page, user, 'scirocco63');
  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Delete my login').click();
  await field(page, 'Password').fill('scirocco63');
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your login has been deleted.')).toBeVisible();
});

test('switching the offer family signs out, and off the network login falls back to SMS', async ({
  page,
  world,
  given,
}) => {
  await signIn(page, await given.employee(), '/settings');
  await button(page, /^Switch offer family/).click();
  await button(page, 'Sign out and switch to B').click();
  await expect(text(page, 'Offer family B')).toBeVisible();

  await world.network.putInPhone(null);
  await button(page, 'Automatic login').click();
  await expect(heading(page, 'Sign in by SMS')).toBeVisible();
  await expect(text(page, /could not recognise your SIM/)).toBeVisible();
});

test('a manager registers on the portal, resets by e-mail, and signs out everywhere', async ({
  page,
  context,
  world,
  given,
}) => {
  const { vatNumber } = await given.company({ offerFamily: 'B' });
  const email = 'anna@portal.example';
  await page.goto('/settings');
  await button(page, 'Offer family B').click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  const opening = context.waitForEvent('page');
  await button(page, 'Register on the portal').click();

  const portal = await opening;
  await expect(portal).toHaveURL(`${world.panelUrl}/portal/B`);
  const form = portal.getByRole('region', { name: 'Register as a manager' });
  await field(form, 'VAT number').fill(vatNumber);
  await field(form, 'E-mail').fill(email);
  await field(form, 'Password').fill('password1');
  await button(form, 'Register').click();
  await expect(form.getByRole('status')).toHaveText(/too common/);
  await field(form, 'Password').fill(PASSWORD);
  await button(form, 'Register').click();
  await expect(form.getByRole('status')).toHaveText(/Go back to the app/);
  await expectAccessible(portal);
  await portal.close();

  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send the code').click();
  await expect.poll(() => world.mail.sentTo(email)).toHaveLength(1);
  await field(page, 'Code').fill(world.mail.sentTo(email)[0].text.slice(0, 6));
  await field(page, 'New password').fill('grecale58');
  await button(page, 'Save and sign in').click();

  await button(page, 'Sign out everywhere').click();
  const elsewhere = await given.signIn({ email, password: 'grecale58' });
  await button(page, 'End all sessions').click();
  await expect(text(page, 'You are signed out on every device.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Manager' })).toBeChecked();
  expect((await elsewhere.get('/lines')).status).toBe(401);
});
