import { expect, test } from 'vitest';

import { addsNothing, exceededBy } from './rules.ts';

const none = { dataMb: 0, roamingDataMb: 0, minutes: 0, sms: 0 };

test('usage exceeds what is not included, but not what is unlimited or exactly reached', () => {
  const plan = { dataMb: 100, roamingDataMb: 10, minutes: null, sms: 0 };
  const usage = { dataMb: 100, roamingDataMb: 11, minutes: 740, sms: 1 };
  expect(exceededBy(plan, usage)).toEqual(['roamingDataMb', 'sms']);
});

test.each([
  [{ dataMb: 1024 }, true],
  [{ dataMb: 1024, roamingDataMb: 1024 }, false],
  [{}, false],
])('on unlimited data, an option of %o adds nothing: %s', (option, expected) => {
  expect(addsNothing({ ...none, ...option }, { ...none, dataMb: null })).toBe(expected);
});
