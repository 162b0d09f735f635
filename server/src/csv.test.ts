import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCsv } from './csv.ts';

const columns = [{ name: 'town', aliases: ['città'] }, { name: 'note' }];
const read = async (...chunks) => (await Array.fromAsync(readCsv(chunks, columns))).flat();

test('any separator, line ending, title and cut between chunks gives the same cells', async () => {
  const cell = fc.string({
    unit: fc.constantFrom('a', 'è', '€', ',', ';', '|', '"'),
    minLength: 1,
  });
  const quote = (text) => `"${text.replaceAll('"', '""')}"`;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell)),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.subarray(['Elenco; città, 2027', '', 'sep=;']),
      fc.nat(80),
      async (rows, separator, ending, titles, cut) => {
        const table = [['CITTÀ', ' Note'], ...rows].map((row) => row.map(quote).join(separator));
        const bytes = Buffer.from(`\ufeff${[...titles, ...table].join(ending)}`);
        expect(await read(bytes.subarray(0, cut), bytes.subarray(cut))).toEqual(
          rows.map(([town, note], index) => ({
            position: titles.length + index + 2,
            cells: { town, note },
            isTooLong: false,
          })),
        );
      },
    ),
  );
});

test.each([
  ['', 'Missing: town, note.'],
  ['town;remark\nRoma;x', 'Missing: note.'],
  ['town,note,città\n', 'Two columns are headed town'],
  ['town,note\nRoma,x\n"Bari,y\nPisa,z', 'Row 3 opens a quotation mark'],
])('%j is refused with its cause', async (text, cause) => {
  await expect(read(Buffer.from(text))).rejects.toThrow(cause);
});
