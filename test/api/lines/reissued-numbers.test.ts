import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { PASSWORD } from '../../support/given.ts';
import { aStoreTopUp, topUpsOf } from '../../support/payments.ts';
import { aUsage } from '../../support/records.ts';

const { api, internal, given, clock } = await worldForFile();

const dataUsed = async (client, line) => (await client.read(`/lines/${line.id}`)).usage.data.used;

test.each([
  ['a stated first day', { numberSince: '2027-01-06' }],
  ['a cycle that starts with it', { cycleStart: '2027-01-06' }],
  ['a cycle that starts on its last use', { cycleStart: '2027-01-05' }],
  ['no hint of its first day', {}],
])('a number reissued with %s carries over no login and no history', async (_, hint) => {
  const former = await given.employee();
  const formerManager = await given.managerOf(former.line.companyId);
  const oldUsage = aUsage(former.line, { date: '2027-01-05', dataMb: 700 });
  await given.feed('usage', oldUsage);
  await given.feed('lines', { ...former.line, status: 'ceased' });
  const line = await given.line({ number: former.line.number, ...hint });

  expect((await former.get(`/lines/${line.id}`)).status).toBe(401);
  expect((await api.post('/auth/login', { phone: line.number, password: PASSWORD })).status).toBe(
    401,
  );
  const holder = await given.holderOf(line);
  expect(holder.user.id).not.toBe(former.user.id);
  expect((await holder.get(`/lines/${former.line.id}`)).status).toBe(404);

  const late = aUsage(line, { date: '2027-01-03', dataMb: 30 });
  await given.feed('usage', oldUsage, late, aUsage(line, { date: '2027-01-07', dataMb: 5 }));
  expect(await dataUsed(holder, line)).toBe(5);
  expect(await dataUsed(formerManager, former.line)).toBe(730);
});

test('a reissue that is announced early takes the number only on its day', async () => {
  const former = await given.employee();
  const phone = former.line.number;
  const line = await given.line({ number: phone, numberSince: '2027-01-15' });
  expect((await given.signIn({ phone })).user.id).toBe(former.user.id);
  expect((await given.onNetwork(line)).user.id).toBe(former.user.id);

  await clock.moveTo('2027-01-14T23:00Z');
  expect((await api.post('/auth/login', { phone, password: PASSWORD })).status).toBe(401);
  expect((await given.holderOf(line)).user.primaryLineId).toBe(line.id);
});

test('a new number that is announced early does not lock its holder out', async () => {
  const { line, user } = await given.employee();
  await given.feed('lines', { ...line, number: '+393667778800', numberSince: '2027-01-15' });
  expect((await given.signIn({ phone: '+393667778800' })).user.id).toBe(user.id);
});

test('the line in service has the number, even when its ceased forerunner arrives later', async () => {
  const line = await given.line({ cycleStart: '2026-06-01' });
  await given.line({ number: line.number, status: 'ceased', cycleStart: '2026-09-01' });
  await given.feed('usage', aUsage(line, { dataMb: 9 }));
  expect(await dataUsed(await given.holderOf(line), line)).toBe(9);
});

test('a line that changes number keeps its login and its usage', async () => {
  const employee = await given.employee();
  const renumbered = { ...employee.line, number: '+393667778899', numberSince: '2027-01-06' };
  await given.feed('lines', renumbered);
  await given.feed(
    'usage',
    aUsage(employee.line, { date: '2027-01-04', dataMb: 10 }),
    aUsage(renumbered, { date: '2027-01-07', dataMb: 1 }),
    aUsage(renumbered, { date: '2027-01-02', dataMb: 500 }),
    aUsage(employee.line, { date: '2027-01-07', dataMb: 0 }),
  );

  expect(await dataUsed(await given.signIn({ phone: renumbered.number }), renumbered)).toBe(11);
  expect(
    (await api.post('/auth/login', { phone: employee.line.number, password: PASSWORD })).status,
  ).toBe(401);
  expect((await internal.read('/internal/rejected-records')).items).toMatchObject([
    { reason: expect.stringContaining(`${employee.line.number} is not the number`) },
    { reason: 'line: +393667778899 is not the number of any known line on that date' },
  ]);
});

test("usage that arrives before the new line's record moves to that line", async () => {
  const old = await given.line({ status: 'ceased' });
  await given.feed(
    'usage',
    aUsage(old, { date: '2027-01-02', dataMb: 20 }),
    aUsage(old, { date: '2027-01-07', dataMb: 5 }),
  );
  const line = await given.line({ number: old.number, numberSince: '2027-01-06' });

  expect(await dataUsed(await given.holderOf(line), line)).toBe(5);
  expect(await dataUsed(await given.managerOf(old.companyId), old)).toBe(20);
});

test('a line that moves to another company leaves its itemised history behind', async () => {
  const line = await given.line();
  const charge = { lineId: line.id, description: 'Chiamate', amountCents: -100 };
  await given.feed('charges', { ...charge, id: 'A-before', date: '2027-01-05' });
  const { id: companyId } = await given.company();
  await given.feed('lines', { ...line, companyId });
  await given.feed('charges', { ...charge, id: 'A-after', date: '2027-01-08' });
  // A replay of both records moves nothing.
  await clock.moveTo('2027-01-20T10:00Z');
  const holder = await given.holderOf(line);
  await given.link(holder, await given.line({ companyId }));
  await given.feed('lines', line, { ...line, companyId });
  expect((await holder.read('/lines')).items).toHaveLength(2);

  await given.feed('topUps', aStoreTopUp(line, { createdAt: '2027-01-05T10:00:00Z' }));
  expect(await topUpsOf(holder)).toEqual([]);

  const manager = await given.managerOf(companyId);
  expect((await manager.read(`/lines/${line.id}/charges`)).items).toMatchObject([
    { id: 'A-after' },
  ]);
});
