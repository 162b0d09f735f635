import { expect, test } from 'vitest';

import { splitAddresses } from './email.ts';

test.each([
  'anna@studio.it, luca@studio.it',
  ' Anna@Studio.it;luca@studio.it; ',
  'anna@studio.it\r\n\tluca@studio.it\r\n',
  'Anna Maria Rossi <anna@studio.it>; "Bianchi, Luca" <luca@studio.it>',
  'anna@studio.it Luca D’Amico <luca@studio.it>',
  'mailto:anna@studio.it <luca@studio.it>',
])('finds both addresses in %j', (text) => {
  expect(splitAddresses(text)).toEqual(['anna@studio.it', 'luca@studio.it']);
});

test('keeps a mistyped address, so that it can be pointed out', () => {
  expect(splitAddresses('Anna <anna.studio.it>, luca')).toEqual(['anna.studio.it', 'luca']);
});
