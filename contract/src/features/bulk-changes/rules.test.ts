import { expect, test } from 'vitest';

import { readTypedDay } from './rules.ts';

test.each([
  ['5/3/2027', '2027-03-05'],
  ['29.02.2028', '2028-02-29'],
  ['29/02/2027', null],
  ['01/13/2027', null],
  ['5/3/27', null],
  ['', null],
])('the typed day "%s" is %s', (typed, day) => {
  expect(readTypedDay(typed)).toBe(day);
});
