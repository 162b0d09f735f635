import { expect, test } from 'vitest';

import { formatData } from './quantity.ts';

test.each([
  [0, '0 MB'],
  [1023, '1.023 MB'],
  [7590, '7,4 GB'],
  [10239, '10 GB'],
  [1_500_000, '1.464,8 GB'],
])('%i MB read %s', (mb, shown) => expect(formatData(mb)).toBe(shown.replace(' ', '\u00a0')));
