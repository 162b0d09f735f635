import { expect, test } from 'vitest';

import { formatCardNumber, formatExpiry, hasExpired } from './card.ts';

const keyByKey = (format: (text: string) => string, keys: string) =>
  keys.split('').reduce((text, key) => format(text + key), '');

test.each([
  [formatCardNumber, '4242-4242-4242-4242', '4242 4242 4242 4242'],
  [formatCardNumber, '3782822463100059', '3782 822463 10005'],
  [formatExpiry, '329', '03/29'],
  [formatExpiry, '1/29', '01/29'],
  [formatExpiry, '12 / 2030', '12/30'],
])('a card’s details read the same, pasted or typed: case %#', (format, given, shown) => {
  expect([format(given), keyByKey(format, given)]).toEqual([shown, shown]);
});

test('a card lasts to the end of its month', () => {
  expect(hasExpired('01/27', '2027-01-31')).toBe(false);
  expect(hasExpired('12/26', '2027-01-01')).toBe(true);
});
