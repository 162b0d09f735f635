import { expect, test } from 'vitest';

import { date, name } from './fields.ts';

test.each([
  ['2024-05-31', ['31/05/2024', '2024/5/31', '05-31-2024', '2024-05-31T00:00:00']],
  ['2027-01-05', ['5 gennaio 2027', '05-GEN-2027', '5 Jan 2027', 'January 5, 2027', '05JAN2027']],
  ['2027-09-01', ['1 set. 2027', 'Sept. 1, 2027']],
])('%s is read in other spellings', (day, spellings) => {
  for (const spelling of spellings) expect(date.parse(spelling)).toBe(day);
});

test.each(['05/01/2027', '05-Jan-27', '30 Feb 2027', '5 Janvier 2027', '5 ma 2027', ''])(
  '"%s" is never guessed',
  (given) => expect(date.safeParse(given).success).toBe(false),
);

test('an accent that arrives apart from its letter gives the same name', () => {
  expect(name.parse('Caffe\u0300')).toBe('Caffè');
});
