import { expect, test } from 'vitest';

import { readJsonLines } from './json-lines.ts';

test('lines keep their numbers whatever ends them, and wherever a chunk ends', async () => {
  const file = Buffer.from('"è"\r\n\r\n3\r4\n\r6');
  for (let cut = 0; cut < file.length; cut++) {
    const batches = readJsonLines([file.subarray(0, cut), file.subarray(cut)]);
    expect((await Array.fromAsync(batches)).flat()).toEqual([
      { position: 1, record: 'è' },
      ...[3, 4, 6].map((position) => ({ position, record: position })),
    ]);
  }
});

test.each([
  ['[', 'write each record on one line, with no array around them'],
  ['{"pin":"7391","sms":NaN,"puk":"50617283"}', "Unexpected token 'N'"],
  ['pin 7391', "Unexpected token 'p'"],
  ['{"pin":"7391",}', 'Expected double-quoted property name in JSON at position 14'],
])('%s is explained without being quoted', async (line, fault) => {
  expect(await Array.fromAsync(readJsonLines([Buffer.from(line)]))).toMatchObject([[{ fault }]]);
});
