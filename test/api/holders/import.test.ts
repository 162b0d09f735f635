import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { givenFleet, importFile } from '../../support/fleet.ts';

const world = await worldForFile();
const numbers = ['3471112233', '3931234567', '0212345678', '3470000004', '3470000005'];
const { manager, lines } = await givenFleet(
  world,
  numbers.map((number) => ({ number })),
);
await world.given.line({ number: '3479999999' });

const preview = (file) => importFile(manager, file, '?dryRun=true');
const xlsx = (content) => writeExcelFile(content).toBuffer();

test.each(
  Object.entries({
    'a clean CSV': `Numero,Assegnatario,Centro di costo
    3471112233,Niccolò Rossi,Qualità
    3931234567,Anna D'Amico,R&D
    0212345678,Luca Neri,100`,
    'a title, semicolons, empty rows and other columns': `\ufeffCellulari aziendali;;;;\r\n;;;;\r
    CENTRO DI COSTO;cognome;Telefono;NOME;Cellulare\r
    Qualità;Rossi;Vela 12;Niccolo\u0300;+39 347 111 2233\r\n;;;;\r\n\r
    R&D;D'Amico;"Vela; 8";Anna;393931234567\r
    100;Neri;;Luca;02/1234.5678\r\n`,
    'English headings, tabs and formatted numbers': `Cost Center\tEmployee\tPhone
    Qualità\tNiccolò  Rossi\t3,471,112,233.00
    R&D\tAnna D'Amico\t0039 393-1234567
    100\tLuca Neri\t'0212345678`,
    'the second sheet of an XLSX with numeric cells': await xlsx([
      { sheet: 'Note', data: [['Aggiornato a gennaio']] },
      {
        sheet: 'SIM',
        data: [
          ['Flotta 2027'],
          [],
          ['Dipendente', 'Dal', 'Numero', 'Centro di costo'],
          ['Niccolò Rossi', { value: new Date(0), format: 'dd/mm/yyyy' }, 3471112233, 'Qualità'],
          ["Anna D'Amico", 'un "po\', \nprima', 393931234567, 'R&D'],
          ['Luca Neri', null, '02 1234 5678', 100],
        ],
      },
    ]),
  }),
)('reads %s', async (_, file) => {
  const { changes, problems } = bodyOf(await preview(file));
  expect(problems).toEqual([]);
  expect(changes.map(({ number, after }) => [number, after.holderName, after.costCentre])).toEqual([
    ['+393471112233', 'Niccolò Rossi', 'Qualità'],
    ['+393931234567', "Anna D'Amico", 'R&D'],
    ['+390212345678', 'Luca Neri', '100'],
  ]);
});

test('names each row that cannot be used, and applies the rest', async () => {
  const rows = [
    ['3,47E+09;Uno;A', 'damagedNumber'],
    ['212345678;Due;A', 'damagedNumber'],
    ['3471112233;Tre;A', 'conflictingRows'],
    ['+39 347 1112233;Tre;B', 'conflictingRows'],
    ['3479999999;Di altri;A', 'unknownNumber'],
    ['3478888888;Di nessuno;A', 'unknownNumber'],
    ['da assegnare;Quattro;A', 'invalidNumber'],
    [';Cinque;A', 'missingNumber'],
    ['3931234567;NiccolÃ²;A', 'damagedText'],
    ['0212345678;Sei;#N/D', 'damagedText'],
    [`0212345678;${'x'.repeat(101)};A`, 'textTooLong'],
    ['3470000005;Rossi;Mario;A', 'tooManyCells'],
    ['3470000004;Sette;Vendite'],
    ['347 000 0004;Sette;Vendite'],
  ];
  const file = ['Numero;Assegnatario;Centro di costo', ...rows.map(([row]) => row)].join('\n');

  const previewed = bodyOf(await preview(file));
  expect(previewed.counts).toEqual({ changed: 1, unchanged: 0, unusable: 12 });
  expect(previewed.problems).toEqual(
    rows
      .slice(0, 12)
      .map(([row, problem], index) => ({ row: index + 2, number: row.split(';')[0], problem })),
  );
  expect(bodyOf(await importFile(manager, file))).toEqual(previewed);

  await importFile(manager, 'Numero;Assegnatario;Centro di costo\n3470000004;;Acquisti');
  const { items } = await manager.read('/lines');
  expect(items.filter((line) => line.holderName ?? line.costCentre)).toMatchObject([
    { id: lines[3].id, holderName: 'Sette', costCentre: 'Acquisti' },
  ]);
});

test.each([
  ['spreadsheetNotUtf8', Buffer.from('Numero;Nome\n3471112233;Niccolò Rossi', 'latin1')],
  ['headingsMissing', ''],
  ['headingsMissing', 'Numero;Colore\n3471112233;Blu'],
  ['headingRepeated', 'Numero;Cellulare;Nome\n1;3471112233;Anna'],
  ['spreadsheetQuoteUnclosed', 'Numero;Nome\n3471112233;"Anna\n3931234567;Luca'],
  ['spreadsheetUnreadable', (await xlsx([['Numero']])).subarray(0, 900)],
])('refuses a whole file with its cause: %s', async (code, file) => {
  expect(await importFile(manager, file)).toMatchObject(refusal(422, code));
});

test('a misspelt dryRun applies nothing', async () => {
  const reply = await importFile(manager, 'Numero;Nome\n3471112233;Anna', '?dryrun=true');
  expect(reply).toMatchObject(refusal(400, 'invalidInput'));
});

const csvOf = (rows) => `Numero;Nome\n${'3471112233;Anna\n'.repeat(rows)}`;
const tooLarge = refusal(413, 'spreadsheetTooLarge');

test('takes 100,000 rows, and refuses one more, or endless empty lines', async () => {
  expect(bodyOf(await preview(csvOf(100_000))).counts.changed).toBe(1);
  expect(await preview(csvOf(100_001))).toMatchObject(tooLarge);
  expect(await preview('\n'.repeat(5e6))).toMatchObject(tooLarge);
});

async function withSheet(sheet) {
  const parts = unzipSync(await xlsx([['Numero']]));
  return Buffer.from(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 }));
}

test('refuses a small XLSX that unpacks past the limit, even if it declares less', async () => {
  const file = await withSheet(Buffer.alloc(101 * 1024 * 1024, ' '));
  expect(file.length).toBeLessThan(1e6);
  expect(await preview(file)).toMatchObject(tooLarge);

  const declaredSizeAt = file.lastIndexOf('xl/worksheets/sheet1.xml') - 22;
  file.writeUInt32LE(1000, declaredSizeAt);
  expect(await preview(file)).toMatchObject(refusal(422, 'spreadsheetUnreadable'));
});

test.each([
  ['A', 200_000],
  ['XFD', 90_000],
])('refuses an XLSX that reaches the cell %s%i', async (column, row) => {
  const cell = `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;
  const file = await withSheet(strToU8(`<worksheet><sheetData>${cell}</sheetData></worksheet>`));
  expect(await preview(file)).toMatchObject(tooLarge);
});
