import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../../calendar.ts';
import { dataEndsOn, renewalShortfallCents } from './rules.ts';

const START = '2027-03-01';

function aLine({ used = 5000, total = 10_240, day = 10, length = 31, ...fields }) {
  const today = addDays(START, day - 1);
  return {
    status: 'active',
    today,
    lastUsageOn: today,
    cycleStartsOn: START,
    renewsOn: addDays(START, length),
    usage: { data: { used, total } },
    ...fields,
  };
}

const cycles = fc.record({
  total: fc.integer({ min: 1, max: 3000 }),
  used: fc.integer({ min: 0, max: 3000 }),
  day: fc.integer({ min: 3, max: 28 }),
  length: fc.integer({ min: 28, max: 31 }),
});

test('500 MB a day ends 10 GB on the 21st', () => {
  expect(dataEndsOn(aLine({}))).toBe('2027-03-21');
});

test('today does not slow the pace before billing has reported it', () => {
  expect(dataEndsOn(aLine({ day: 11, lastUsageOn: '2027-03-10' }))).toBe('2027-03-21');
});

test.each([
  ['unlimited data', { total: null }],
  ['no data included', { total: 0 }],
  ['data already used up', { used: 10_240 }],
  ['no usage', { used: 0, lastUsageOn: null }],
  ['two days of usage', { day: 2 }],
  ['a pace that lasts exactly', { used: 1000, total: 3100 }],
  ['a suspended line', { status: 'suspended' }],
])('there is no forecast for %s', (_, fields) => expect(dataEndsOn(aLine(fields))).toBeNull());

test('the forecast agrees with living the cycle out day by day', async () => {
  await fc.assert(
    fc.property(cycles, ({ used, total, day, length }) => {
      // Counted in parts of a megabyte, so that each day uses a whole number of them.
      let left = (total - used) * day;
      let endsOn = null;
      for (let next = day; next < length; next++) {
        if (left > 0 && left <= used) endsOn = addDays(START, next);
        left -= used;
      }
      expect(dataEndsOn(aLine({ used, total, day, length }))).toBe(left < 0 ? endsOn : null);
    }),
    { numRuns: 1000 },
  );
});

test('using more never puts the end off', async () => {
  await fc.assert(
    fc.property(cycles, fc.nat(50), (cycle, more) => {
      const before = dataEndsOn(aLine(cycle));
      fc.pre(before !== null && cycle.used + more < cycle.total);
      const after = dataEndsOn(aLine({ ...cycle, used: cycle.used + more }));
      expect(Date.parse(after)).toBeLessThanOrEqual(Date.parse(before));
    }),
  );
});

test('the shortfall is the least top-up that covers the renewal', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: -500, max: 5000 }), fc.nat(5000), (creditCents, fee) => {
      const missing = renewalShortfallCents({
        status: 'active',
        creditCents,
        monthlyFeeCents: fee,
      });
      expect(creditCents + missing).toBe(creditCents >= fee ? creditCents : fee);
    }),
  );
});

test.each([
  { status: 'active', creditCents: null },
  { status: 'ceased', creditCents: 0 },
])('nothing is missing on %o', (line) => {
  expect(renewalShortfallCents({ ...line, monthlyFeeCents: 999 })).toBe(0);
});
