import { expect, test } from 'vitest';

import { addDays, dayInRome, daysBetween } from './calendar.ts';

test.each([
  ['2027-01-07T22:59:59Z', '2027-01-07'],
  ['2027-01-07T23:00:00Z', '2027-01-08'],
  ['2027-03-31T21:59:59Z', '2027-03-31'],
  ['2027-03-31T22:00:00Z', '2027-04-01'],
])('%s is %s in Rome', (instant, day) => expect(dayInRome(new Date(instant))).toBe(day));

test('days count alike across a change of clocks', () => {
  expect(addDays('2027-03-01', 31)).toBe('2027-04-01');
  expect(daysBetween('2027-10-01', '2027-11-01')).toBe(31);
});
