import { formatPhone } from '@telecom/contract/phone';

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
  watchForFaults,
} from '../support/browser.ts';
import { claimedRoom, ownRoom } from '../support/chat.ts';
import { PASSWORD } from '../support/given.ts';
import { storage, untilStored } from '../support/offline.ts';

const said = (page, content) => text(page.getByRole('log'), content);

async function write(page, message) {
  await field(page, 'Your message').fill(message);
  await page.keyboard.press('Enter');
}

test('two windows: a real figure, the hand-off, the agent’s reply and the closing', async ({
  page,
  browser,
  given,
}) => {
  const employee = await given.employee({ creditCents: 427 });
  const office = await browser.newContext({ viewport: { width: 1300, height: 780 } });
  const desk = await office.newPage();
  const faults = watchForFaults(desk);
  await desk.goto('/agent');
  await field(desk, 'E-mail').fill((await given.agent()).user.email);
  await field(desk, 'Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
  await expect(heading(desk, 'Your chats')).toBeVisible();

  await openAs(page, employee, '/help');
  await page.getByRole('button', { name: /^Chat/ }).click();
  await button(page, 'How much credit do I have left?').click();
  await expect(said(page, 'is €4,27')).toBeVisible();
  await field(page, 'Your message').fill('I want a real');
  await button(page, 'Top up').click();
  await expect(page).toHaveURL(`/lines/${employee.line.id}/top-up`);
  await button(page, 'Back').click();
  await expect(field(page, 'Your message')).toHaveValue('I want a real');
  await write(page, 'I want a real person');
  await expect(text(page, 'Waiting for an agent')).toBeVisible();

  await desk.getByRole('button', { name: formatPhone(employee.line.number) }).click();
  await expect(said(desk, 'I want a real person')).toBeVisible();
  await expect(desk.getByRole('region', { name: 'Customer' })).toContainText('€4,27');
  await button(desk, 'Take this chat').click();
  await expect(text(page, 'You are talking to an agent')).toBeVisible();
  await write(desk, 'Hello, this is <b>Sara</b>.');
  await expect(said(page, 'Hello, this is <b>Sara</b>.')).toBeVisible();
  await write(page, 'All clear now');
  await expect(said(desk, 'All clear now')).toBeVisible();
  await expectAccessible(desk);

  await button(desk, 'Close chat').click();
  await expect(text(page, 'This chat is closed')).toBeVisible();
  await expect(text(desk, 'The chats that you take appear here')).toBeVisible();
  await desk.getByRole('link', { name: 'Settings' }).click();
  await expect(button(desk, 'Sign out')).toBeVisible();
  await expect(text(desk, /Delete my login|offer family|Not available/)).toHaveCount(0);
  expect(faults).toEqual([]);
  await office.close();

  await page.reload();
  await expect(said(page, 'Hello, this is <b>Sara</b>.')).toBeVisible();
});

test('an unsent message outlasts a restart but not the session, and one whose acknowledgement is lost is shown once, as sent', async ({
  page,
  given,
}) => {
  let network = 'down';
  await page.routeWebSocket(/\/api\/chat\//, (socket) => {
    if (network === 'down') return socket.close();
    const server = socket.connectToServer();
    server.onMessage((event) => {
      if (network === 'up' || JSON.parse(event).type === 'state') return socket.send(event);
      network = 'down';
      return socket.close();
    });
  });
  await signIn(page, await given.employee(), '/chat');

  await write(page, 'x'.repeat(1001));
  await expect(text(page, 'Too long: 1.001 characters of 1.000')).toBeVisible();
  await write(page, 'my balance');
  await expect(text(page, 'Assistant unavailable, try later')).toBeVisible();
  await expect(said(page, 'Not sent')).toBeVisible();
  await expectAccessible(page);

  network = 'up';
  await write(page, 'hello');
  await expect(text(page, 'The automatic assistant is answering.')).toBeVisible();
  await expect(said(page, 'Sending…')).toHaveCount(0);
  await page.reload();
  await write(page, 'When does the offer renew?');
  await expect(said(page, /renews on/)).toBeVisible();
  await expect(said(page, 'my balance')).toBeVisible();
  await expect(said(page, 'Not sent')).toBeVisible();
  await expect(text(page, /is €3,00|Assistant unavailable/)).toHaveCount(0);

  network = 'loses the acknowledgement';
  await button(page, 'Send again').click();
  await expect.poll(() => network).toBe('down');
  network = 'up';
  await write(page, 'thanks');
  await expect(said(page, 'You are welcome')).toBeVisible();
  await expect(said(page, 'my balance')).toHaveCount(1);
  await expect(said(page, 'is €3,00')).toHaveCount(1);
  await expect(text(page, /Not sent|Assistant unavailable/)).toHaveCount(0);

  network = 'down';
  await page.reload();
  await write(page, 'a private matter');
  await untilStored(page, 'a private matter');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await storage(page)).not.toContain('a private matter');
});

test('Send is disabled offline, and what the agent did meanwhile arrives after', async ({
  page,
  context,
  world,
  given,
}) => {
  const employee = await given.employee();
  const otherDevice = await ownRoom(world, employee);
  for (let turn = 1; turn <= 26; turn++) await otherDevice.ask(`credit (${turn})`);

  await openAs(page, employee, '/chat');
  await expect(said(page, 'credit (26)')).toBeInViewport();
  await button(page, 'Show earlier messages').click();
  await expect(said(page, 'credit (1)')).toBeVisible();
  await button(page, 'Talk to a person').click();
  await expect(text(page, 'Waiting for an agent')).toBeVisible();

  await context.setOffline(true);
  await field(page, 'Your message').fill('Still there?');
  await expect(button(page, 'Send')).toBeDisabled();
  const desk = await claimedRoom(world, await given.agent(), otherDevice);
  await desk.reply('First answer');
  await desk.reply('Second answer');
  await desk.release('closed');
  await world.clock.moveTo('2027-01-08T10:10:00Z');
  await expect(said(page, 'First answer')).toHaveCount(0);

  await context.setOffline(false);
  await expect(said(page, /(First|Second) answer/)).toHaveText(['First answer', 'Second answer']);
  await expect(said(page, 'Second answer')).toBeInViewport();
  await expect(text(page, 'This chat is closed')).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();
});
