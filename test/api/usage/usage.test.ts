import { addDays } from '@telecom/contract/calendar';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { aCharge } from '../../support/charges.ts';
import { refusal } from '../../support/client.ts';
import { aUsage } from '../../support/records.ts';

const { given, clock, db, internal } = await worldForFile();

const usageOf = (client, query = '') => client.read(`/lines/${client.line.id}/usage?${query}`);
const chargesOf = (client, query = '') => client.read(`/lines/${client.line.id}/charges?${query}`);

test('a corrected day keeps data abroad apart, and the days add up to the summary', async () => {
  const employee = await given.employee();
  const { line } = employee;
  await given.feed('usage', aUsage(line, { dataMb: 412 }));
  await given.feed(
    'usage',
    aUsage(line, { dataMb: 380, minutes: 7 }),
    aUsage(line, { dataMb: 50, minutes: 2, sms: 1, roaming: true }),
    aUsage(line, { date: '2027-01-01', dataMb: 20 }),
    aUsage(line, { date: '2026-11-30', dataMb: 9000 }),
  );

  const { days, totals, cycles } = await usageOf(employee);
  expect(days.slice(3, 5)).toEqual([
    { date: '2027-01-04', dataMb: 0, roamingDataMb: 0, minutes: 0, sms: 0 },
    { date: '2027-01-05', dataMb: 430, roamingDataMb: 50, minutes: 9, sms: 1 },
  ]);
  expect(totals).toEqual({ dataMb: 450, roamingDataMb: 50, minutes: 9, sms: 1 });
  expect((await employee.read(`/lines/${line.id}`)).usage.data.used).toBe(450);
  expect(cycles.map(({ month }) => month)).toEqual(['2027-01', '2026-12', '2026-11']);
  expect((await usageOf(employee, 'month=2026-11')).totals.dataMb).toBe(9000);
});

test('March and October chart 31 days, and April starts at midnight in Rome', async () => {
  await clock.moveTo('2027-03-31T22:30:00Z');
  const employee = await given.employee();
  expect(await usageOf(employee)).toMatchObject({ startsOn: '2027-04-01', endsOn: '2027-04-30' });
  for (const month of ['2027-03', '2026-10']) {
    const { days } = await usageOf(employee, `month=${month}`);
    expect(days.map(({ date }) => date)).toEqual(
      Array.from({ length: 31 }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`),
    );
  }
});

test.each([1, 15, 29, 31])('cycles from day %i hold each charge exactly once', async (anchor) => {
  const employee = await given.employee({ cycleStart: addDays('2023-12-31', anchor) });
  const dates = Array.from({ length: 400 }, (_, back) => addDays('2027-01-08', -back));
  await given.feed('charges', ...dates.map((date) => aCharge(employee.line, { date })));

  const { cycles } = await usageOf(employee);
  const pages = await Promise.all(cycles.map(({ month }) => chargesOf(employee, `month=${month}`)));
  expect(cycles).toHaveLength(12);
  expect(pages.flatMap(({ items }) => items.map(({ date }) => date))).toEqual(
    dates.filter((date) => date >= cycles.at(-1).startsOn),
  );
});

test('charges are signed, corrected by id, paged, and summed beyond the page', async () => {
  const employee = await given.employee();
  const { line } = employee;
  const [fee, call, refund] = [
    aCharge(line, { date: '2027-01-01', amountCents: -999 }),
    aCharge(line),
    aCharge(line, { amountCents: 250 }),
  ];
  await given.feed('charges', fee, call, refund, aCharge({ id: 'L-unknown' }));
  await given.feed('charges', fee, { ...call, amountCents: -5 });

  const first = await chargesOf(employee, 'limit=1');
  const rest = await chargesOf(employee, `cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map((row) => row.amountCents)).toEqual([250, -5, -999]);
  expect(await usageOf(employee)).toMatchObject({ chargedCents: -1004, creditedCents: 250 });
  expect((await internal.read('/internal/rejected-records')).items).toMatchObject([
    { reason: 'lineId: L-unknown is not among the known lines' },
  ]);
});

test("a new holder sees nothing of the earlier holder's days, and the manager sees all", async () => {
  const employee = await given.employee();
  const { line } = employee;
  const dates = ['2026-12-20', '2027-01-04', '2027-01-05'];
  await given.feed('usage', ...dates.map((date) => aUsage(line, { date, dataMb: 100 })));
  await given.feed('charges', ...dates.map((date) => aCharge(line, { date })));
  await db
    .updateTable('simLinks')
    .where('lineId', '=', line.id)
    .set({ historyFrom: '2027-01-05' })
    .execute();

  expect(await usageOf(employee)).toMatchObject({
    hiddenBefore: '2027-01-05',
    cycles: [{ month: '2027-01' }],
    totals: { dataMb: 100 },
    chargedCents: -120,
  });
  expect((await chargesOf(employee)).items).toMatchObject([{ date: '2027-01-05' }]);
  expect((await usageOf(employee, 'month=2026-12')).totals.dataMb).toBe(0);
  expect((await chargesOf(employee, 'month=2026-12')).items).toEqual([]);

  const manager = { ...(await given.managerOf(line.companyId)), line };
  expect(await usageOf(manager)).toMatchObject({ hiddenBefore: null, totals: { dataMb: 200 } });
});

test('a month or a cursor that cannot be one is refused', async () => {
  const { get, line } = await given.employee();
  const yearZero = Buffer.from('["0000-01-01","A"]').toString('base64url');
  for (const query of ['month=2027-13', 'month=0000-01', 'month=gennaio', `cursor=${yearZero}`]) {
    expect(await get(`/lines/${line.id}/charges?${query}`)).toMatchObject(
      refusal(400, 'invalidInput'),
    );
  }
});
