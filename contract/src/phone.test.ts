import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatPhone, toE164 } from './phone.ts';

test.each(['393 1234567', '393931234567', '+39 393 1234567', '0039 393 123 4567', '393/123.45-67'])(
  '%s is +393931234567',
  (typed) => expect(toE164(typed)).toBe('+393931234567'),
);

test.each(['', 'abc', '+39 338 12345678', '+44 7700 900123', '3,47E+09', '347'])(
  '"%s" is no Italian number',
  (typed) => expect(toE164(typed)).toBeNull(),
);

test.each([
  ['+393470000000', '347 000 0000'],
  ['+39335123456', '335 123 456'],
  ['+390212345678', '02 1234 5678'],
  ['+390511234567', '051 123 4567'],
])('%s reads %s', (number, shown) => expect(formatPhone(number)).toBe(shown));

test('a number survives being shown and typed again, with or without its country code', async () => {
  const national = fc.stringMatching(/^(3\d{8,9}|0\d{8,10})$/);
  const prefix = fc.constantFrom('', '39', '+39 ', '0039 ');
  await fc.assert(
    fc.asyncProperty(national, prefix, (digits, countryCode) => {
      expect(toE164(countryCode + formatPhone(`+39${digits}`))).toBe(`+39${digits}`);
    }),
  );
});
