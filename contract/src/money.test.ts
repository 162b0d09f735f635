import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatEuros, shareOut } from './money.ts';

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

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const negated = (numbers) => numbers.map((each) => 0 - each);

test('shares add up, stay within a cent of exact, and mirror on a credit note', async () => {
  const nets = fc.array(fc.integer({ min: -1e5, max: 1e6 })).filter((all) => sum(all) !== 0);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -1e7, max: 1e7 }), nets, (amount, weights) => {
      const shares = shareOut(amount, weights);
      expect(sum(shares)).toBe(amount);
      for (const [index, share] of shares.entries()) {
        expect(Math.abs(share - (amount * weights[index]) / sum(weights))).toBeLessThan(1);
      }
      expect(shareOut(0 - amount, negated(weights))).toEqual(negated(shares));
    }),
  );
});
