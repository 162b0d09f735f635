import { expect, test } from 'vitest';

import { dataLeftAbroad } from './rules.ts';

test.each([
  ['the allowance abroad', { used: 100, total: 1000 }, { used: 100, total: 500 }, 400],
  ['what home use has left', { used: 900, total: 1000 }, { used: 0, total: 500 }, 100],
  ['nothing once it is passed', { used: 600, total: null }, { used: 600, total: 500 }, 0],
  ['unlimited if both are', { used: 5, total: null }, { used: 5, total: null }, null],
])('the data left abroad is %s', (_, data, roamingData, left) => {
  expect(dataLeftAbroad({ data, roamingData })).toBe(left);
});
