import { expect, test } from 'vitest';

import { addressRange } from './address-range.ts';

test.each([
  ['2001:db8:1:2::1', '2001:DB8:1:2:ffff::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['192.0.2.7', '::ffff:192.0.2.7', true],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.8', false],
])('%s and %s share their limits: %s', (one, other, isShared) => {
  expect(addressRange(one) === addressRange(other)).toBe(isShared);
});
