import { announce } from '@telecom/server/live/hub';
import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { aPromotion, aRequest } from '../../support/company-records.ts';
import { anInvoice, givenManager } from '../../support/invoices.ts';
import { inboxOf, loadAlone, notify, openStream } from '../../support/notifications.ts';
import { cards, topUp } from '../../support/payments.ts';
import { aLine, aUsage } from '../../support/records.ts';

const world = await worldForFile();
const { given, db } = world;

const open = (user, from) => openStream(world.url, user, from);
const idsOf = (notifications) => notifications.map(({ id }) => String(id)).toSorted();

async function expectAllOnce(stream, user, count) {
  await expect.poll(() => stream.arrived.length).toBeGreaterThanOrEqual(count);
  expect(idsOf(stream.arrived)).toEqual(idsOf(await inboxOf(user)));
}

test('two made while disconnected and a third at the moment of reconnecting arrive once each', async () => {
  const employee = await given.employee();
  const before = await open(employee);
  await before.cut();
  await notify(world, employee);
  await notify(world, employee);
  const [after] = await Promise.all([open(employee, before), notify(world, employee)]);
  await expectAllOnce(after, employee, 3);
});

test('two that commit in the opposite order to their ids both arrive, across a cut too', async () => {
  const employee = await given.employee();
  const [steady, interrupted] = [await open(employee), await open(employee)];
  await db.transaction().execute(async (slow) => {
    await notify(world, employee, slow);
    await notify(world, employee);
    await expectAllOnce(steady, employee, 1);
    await expectAllOnce(interrupted, employee, 1);
    await interrupted.cut();
  });
  await expectAllOnce(steady, employee, 2);
  await expectAllOnce(await open(employee, interrupted), employee, 2);
  expect(Number(steady.arrived[0].id)).toBeGreaterThan(Number(steady.arrived[1].id));
});

test('a publish is retried three times; then the stream closes and the next one catches up', async () => {
  const employee = await given.employee();
  const stream = await open(employee);
  const failNext = (times) =>
    db.transaction().execute(async (tx) => {
      await notify(world, employee, tx);
      const executor = db.getExecutor();
      const compile = Object.getPrototypeOf(executor).compileQuery.bind(executor);
      vi.spyOn(executor, 'compileQuery').mockImplementation((...args) => {
        const query = compile(...args);
        if (query.sql.includes('pg_current_snapshot') && times-- > 0) throw new Error('Dropped.');
        return query;
      });
    });

  await failNext(3);
  await expectAllOnce(stream, employee, 1);
  await failNext(4);
  await stream.ended;
  await expectAllOnce(await open(employee, stream), employee, 2);
});

test('a stream closes with its own session: on sign-out, on a ceased line, on expiry', async () => {
  const [employee, leaver] = [await given.employee(), await given.employee()];
  const otherDevice = await given.signIn({ phone: employee.line.number });
  const [signedOut, ceased, expired] = await Promise.all(
    [employee, leaver, otherDevice].map((user) => open(user)),
  );

  await employee.post('/auth/logout');
  await given.feed('lines', { ...leaver.line, status: 'ceased' });
  await Promise.all([signedOut.ended, ceased.ended]);
  await notify(world, employee);
  await expectAllOnce(expired, otherDevice, 1);

  await world.clock.moveTo('2027-02-08T10:00Z');
  await expired.ended;
});

test('a change is reported once a batch, and only to those who can see it', async () => {
  const employee = await given.employee();
  const { line } = employee;
  const { companyId, offerId } = line;
  const colleague = await given.employee({ companyId });
  const fleet = Array.from({ length: 300 }, () => aLine({ companyId, offerId }));
  await given.feed('lines', ...fleet);
  const users = [employee, colleague, await given.managerOf(companyId), await givenManager(world)];
  const streams = await Promise.all(users.map((user) => open(user)));

  await loadAlone(world, 'usage', ...[line, ...fleet].map((each) => aUsage(each, { dataMb: 1 })));
  await loadAlone(world, 'usage', aUsage(line, { dataMb: 1 }));
  await loadAlone(world, 'lines', { ...line, creditCents: 50 }, colleague.line);
  await topUp(colleague, { card: cards.declined });
  await loadAlone(world, 'invoices', anInvoice(companyId));
  await loadAlone(world, 'fixedLineRequests', aRequest(companyId));
  await loadAlone(world, 'promotions', aPromotion());

  // Announcements keep their order, so once this one has arrived none is still on its way.
  for (const user of users) await notify(world, user);
  await expect.poll(() => streams.map(({ count }) => count)).toEqual([1, 1, 1, 1]);
  expect(streams.map(({ changed }) => changed)).toEqual([
    ['usage', 'lines'],
    ['lines'],
    ['usage', 'lines', 'lines', 'invoices', 'fixedLines', 'company'],
    ['company'],
  ]);
});

test('more topics than one NOTIFY holds are all heard', async () => {
  const topics = Array.from({ length: 2000 }, (_, index) => `società ${index}`);
  const heard = [];
  for (const topic of topics) world.context.hub.subscribe(topic, () => heard.push(topic));
  await announce(db, topics);
  await expect.poll(() => heard).toEqual(topics);
});

test('a position that no event gave is refused', async () => {
  const employee = await given.employee();
  for (const id of ['abc', '1,,2', '9'.repeat(30)]) {
    expect(await employee.get('/notifications/stream', { 'last-event-id': id })).toMatchObject(
      refusal(400, 'invalidInput'),
    );
  }
});
