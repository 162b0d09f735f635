import { forwardByMail, forwardBySms } from '@telecom/server/features/notifications/forward';
import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { aPromotion } from '../../support/company-records.ts';
import { anInvoice, givenManager } from '../../support/invoices.ts';
import { inboxOf, notify, openStream } from '../../support/notifications.ts';
import { readAllPages } from '../../support/pages.ts';
import { aUsage } from '../../support/records.ts';

const world = await worldForFile();
const { given, context } = world;

const unreadOf = async (user) => (await user.read('/notifications/unread')).count;
const change = (user, body) => user.request('PATCH', '/notifications/settings', body);
const smsTo = ({ line }) =>
  world.sms.sentTo(line.number).flatMap(({ text }) => (text.startsWith('Area') ? [text] : []));

/** Two processes sweep at once, some minutes later. */
async function wait(minutes) {
  await world.clock.moveTo(new Date(world.clock.now().getTime() + minutes * 60_000).toISOString());
  for (const sweep of [forwardBySms, forwardByMail]) {
    await Promise.all([sweep.run(context), sweep.run(context)]);
  }
}

test('the inbox pages, and only its owner can mark it as read', async () => {
  const [owner, other] = [await given.employee(), await given.employee()];
  for (let count = 0; count < 5; count++) await notify(world, owner);
  const ids = (await readAllPages(owner, '/notifications', { limit: 2 })).map(({ id }) => id);
  expect(new Set(ids).size).toBe(5);

  await other.post('/notifications/read', { ids });
  await other.post('/notifications/read-all');
  await owner.post('/notifications/read', { ids: [ids[1]] });
  expect((await inboxOf(owner)).filter(({ readAt }) => readAt)).toMatchObject([{ id: ids[1] }]);
  expect([await unreadOf(owner), await inboxOf(other)]).toEqual([4, []]);
  await owner.post('/notifications/read-all');
  expect(await unreadOf(owner)).toBe(0);
});

test('each setting changes by itself, and a misspelt one is refused', async () => {
  const manager = await givenManager(world);
  const changes = [
    { types: { promotion: false } },
    { types: { poolLow: false } },
    { forwards: false },
  ];
  await Promise.all(changes.map((body) => change(manager, body)));
  await change(manager, { types: { poolLow: true } });
  expect(await manager.read('/notifications/settings')).toMatchObject({
    forwards: false,
    types: { promotion: false, poolLow: true, overdueInvoice: true },
  });
  for (const body of [{ types: { promo: false } }, { sms: false }]) {
    expect(await change(manager, body)).toMatchObject(refusal(400, 'invalidInput'));
  }
});

test('what no app confirmed goes in one SMS, once, in the language of the last open app', async () => {
  const employee = await given.employee({ number: '3475550002' });
  await openStream(world.url, employee, { language: 'en' });
  await given.feed('usage', aUsage(employee.line, { dataMb: 9216, sms: 80 }));
  expect(smsTo(employee)).toEqual([]);

  await wait(2);
  await wait(10);
  expect(smsTo(employee)).toEqual([
    'Area Business: 80% of SMS used. Line 347 555 0002 has used 80 out of 100.\n' +
      '80% of data used. Line 347 555 0002 has used 9 GB out of 10 GB.',
  ]);
});

test('a receipt stops the SMS for all up to its event, however many, and for nothing later', async () => {
  const employee = await given.employee();
  for (let count = 0; count < 105; count++) await notify(world, employee);
  const stream = await openStream(world.url, employee);
  await stream.cut();
  expect([stream.count, stream.arrived.length]).toEqual([105, 100]);

  await notify(world, employee);
  bodyOf(await employee.post('/notifications/received', { eventId: stream.lastEventId }));
  await wait(2);
  expect(smsTo(employee)).toEqual([
    "Area Business: Un operatore ti ha risposto. Leggi la risposta nella chat dell'app.",
  ]);
  expect((await openStream(world.url, employee)).arrived).toEqual([]);
});

test('no SMS goes to one who turned it off, has read the alert, or has lost the number', async () => {
  const users = [await given.employee(), await given.employee(), await given.employee()];
  const [unwilling, reader, leaver] = users;
  for (const user of users) await notify(world, user);
  await change(unwilling, { forwards: false });
  await reader.post('/notifications/read-all');
  await given.feed('lines', { ...leaver.line, status: 'ceased' });
  await given.line({ number: leaver.line.number });
  await wait(2);
  expect(users.flatMap(smsTo)).toEqual([]);
});

test('a failed SMS is tried again, for a day', async () => {
  const employee = await given.employee();
  const send = vi.spyOn(world.sms, 'send').mockRejectedValue(new Error('The gateway is down.'));
  await notify(world, employee);
  for (const minutes of [2, 1, 6, 24 * 60, 60]) await wait(minutes);
  expect(send.mock.calls.filter(([{ to }]) => to === employee.line.number)).toHaveLength(3);
  expect(await unreadOf(employee)).toBe(1);
});

test('a manager gets an e-mail, also after an outage, and never for a promotion', async () => {
  const { companyId, user } = await givenManager(world);
  await given.feed('promotions', aPromotion({ companyId }));
  await given.feed('invoices', anInvoice(companyId, { number: '<b>7</b>', dueAt: '2027-01-07' }));
  world.mail.state.isDown = true;
  await wait(2);
  world.mail.state.isDown = false;
  await wait(6);
  await wait(6);

  const [mail, ...more] = world.mail.sentTo(user.email);
  expect(more).toEqual([]);
  expect(mail).toMatchObject({ subject: 'Area Business: Una fattura è scaduta', html: false });
  expect(mail.text).toContain('La fattura <b>7</b> di €12,20');
  expect(mail.text).not.toContain('promozione');
});
