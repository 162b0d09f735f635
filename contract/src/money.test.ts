import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatEuros } from './money.ts';

test.each([
  [123456, '€1.234,56'],
  [-5, '-€0,05'],
  [0, '€0,00'],
  [100000000, '€1.000.000,00'],
])('%i cents read %s', (cents, shown) => expect(formatEuros(cents)).toBe(shown));

test('no cent is lost in formatting', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer(), (cents) => {
      expect(Number(formatEuros(cents).replace(/[€.,]/g, ''))).toBe(cents);
    }),
  );
});
