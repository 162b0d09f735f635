import { addDays } from '@telecom/contract/calendar';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { anOption, aUsage } from '../../support/records.ts';

const { given, clock, context } = await worldForFile();

const summaryOf = (employee) => employee.read(`/lines/${employee.line.id}`);

test("gives the credit, the offer and this cycle's usage", async () => {
  const employee = await given.employee();
  const { line } = employee;
  await given.feed(
    'usage',
    aUsage(line, { date: '2026-12-31', dataMb: 9000 }),
    aUsage(line, { date: '2027-01-01', dataMb: 1500, minutes: 52, sms: 1 }),
    aUsage(line, { date: '2027-01-05', dataMb: 240, minutes: 6, sms: 3, roaming: true }),
  );

  expect(await summaryOf(employee)).toMatchObject({
    number: line.number,
    offerName: 'Prova 10',
    creditCents: 300,
    monthlyFeeCents: 999,
    today: '2027-01-08',
    cycleStartsOn: '2027-01-01',
    renewsOn: '2027-02-01',
    usage: {
      data: { used: 1740, total: 10240 },
      roamingData: { used: 240, total: 5120 },
      minutes: { used: 58, total: 500 },
      sms: { used: 4, total: 100 },
    },
    lastUsageOn: '2027-01-05',
    syncedAt: expect.stringMatching(/^2027-01-08T10:.*Z$/),
  });
});

test('a standard SIM has no credit; unlimited is null, and not included is 0', async () => {
  const employee = await given.employee({ simType: 'standard', offer: { minutes: null, sms: 0 } });
  await given.feed('usage', aUsage(employee.line, { minutes: 740, sms: 1 }));
  expect(await summaryOf(employee)).toMatchObject({
    creditCents: null,
    usage: { minutes: { used: 740, total: null }, sms: { used: 1, total: 0 } },
  });
});

test('totals and fee count the options that are active today', async () => {
  const employee = await given.employee();
  const periods = [
    [anOption(), { activeFrom: '2027-01-08' }],
    [anOption({ minutes: null }), { activeFrom: '2026-01-01', activeUntil: '2027-01-08' }],
    [anOption({ sms: null }), { activeFrom: '2026-01-01', activeUntil: '2027-01-07' }],
    [anOption(), { activeFrom: '2027-01-09' }],
  ];
  await given.feed('options', ...periods.map(([option]) => option));
  await given.feed(
    'lineOptions',
    ...periods.map(([{ id }, period]) => ({ lineId: employee.line.id, optionId: id, ...period })),
  );

  expect(await summaryOf(employee)).toMatchObject({
    monthlyFeeCents: 1399,
    usage: { data: { total: 12288 }, minutes: { total: null }, sms: { total: 100 } },
  });
});

test.each([
  ['2027-01-31', '2027-02-27T12:00Z', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-02-28T12:00Z', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2027-03-30T12:00Z', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2027-03-31T12:00Z', '2027-03-31', '2027-04-30'],
  ['2024-05-01', '2027-03-31T21:30Z', '2027-03-01', '2027-04-01'],
  ['2024-05-01', '2027-03-31T22:30Z', '2027-04-01', '2027-05-01'],
])(
  'anchored on %s, at %s the cycle runs from %s and renews on %s',
  async (cycleStart, now, cycleStartsOn, renewsOn) => {
    await clock.moveTo(now);
    expect(await summaryOf(await given.employee({ cycleStart }))).toMatchObject({
      cycleStartsOn,
      renewsOn,
    });
  },
);

test("a cycle starts on the anchor's day, or on the last day of a shorter month", async () => {
  const anyDay = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2023-01-01', days));
  const lateAnchor = fc.constantFrom('2024-01-29', '2024-02-29', '2024-01-30', '2027-01-31');
  const dayOfMonth = (day) => Number(day.slice(8));

  await fc.assert(
    fc.asyncProperty(fc.oneof(anyDay, lateAnchor), anyDay, async (anchor, today) => {
      const isStart = (day) =>
        dayOfMonth(day) === dayOfMonth(anchor) ||
        (dayOfMonth(day) < dayOfMonth(anchor) && dayOfMonth(addDays(day, 1)) === 1);
      const walk = (day, step) => (isStart(day) ? day : walk(addDays(day, step), step));

      const { rows } = await context.pool.query(
        'select cycle_start_on($1, $2) as start, cycle_start_on($1, $2, 1) as next',
        [anchor, today],
      );
      expect(rows).toEqual([{ start: walk(today, -1), next: walk(addDays(today, 1), 1) }]);
    }),
    { numRuns: 500 },
  );
});
