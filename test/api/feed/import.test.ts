import { addDays, dayInRome } from '@telecom/contract/calendar';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { jsonLines, runImport } from '../../support/commands.ts';
import { aCompany, aLine, anOffer, aSim, aUsage } from '../../support/records.ts';

const world = await worldForFile();
const { given } = world;

const dataUsed = async (employee) =>
  (await employee.read(`/lines/${employee.line.id}`)).usage.data.used;

test('files load a line that its holder can register, and loading them again changes nothing', async () => {
  const [company, offer] = [aCompany(), anOffer()];
  const line = aLine({ companyId: company.id, offerId: offer.id });
  const files = {
    companies: company,
    offers: offer,
    lines: line,
    sims: aSim(line),
    usage: aUsage(line, { dataMb: 880 }),
  };

  const expectImport = async (kind, changed) =>
    expect(await runImport(world, kind, jsonLines(files[kind]))).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining(`${kind}: 1 loaded, 0 rejected, ${changed} changed`),
    });

  for (const kind of Object.keys(files)) await expectImport(kind, 1);
  await Promise.all(Object.keys(files).map((kind) => expectImport(kind, 0)));
  expect(await dataUsed(await given.holderOf(line))).toBe(880);
});

test('a file with broken rows loads the good ones, names each bad one and exits with 1', async () => {
  const employee = await given.employee();
  const good = (date) => jsonLines(aUsage(employee.line, { date, dataMb: 10 }));
  const wrong = jsonLines(
    aUsage({ number: '3399999999' }),
    aUsage(employee.line, { sms: undefined }),
    aUsage(employee.line, { date: '05/01/2027' }),
  );
  const broken = `{"line":\n\n${wrong}`;

  const { exitCode, output } = await runImport(
    world,
    'usage',
    good('2027-01-02') + broken + good('2027-01-03'),
  );
  expect(exitCode).toBe(1);
  expect(output).toContain('line 2: not a JSON object');
  expect(output).toContain('line 4: line: +393399999999 is not the number of any known line');
  expect(output).toContain('line 5: sms: is missing');
  expect(output).toContain('line 6: date: must be a real date with the year first');
  expect(output).toContain('2 loaded, 4 rejected');
  expect(await dataUsed(employee)).toBe(20);
});

test('other line ends and spellings give the same result', async () => {
  const line = await given.line({ cycleStart: '2024-05-31' });
  const { creditCents, ...rest } = line;
  const respelled = {
    ...rest,
    cycleStart: '31 maggio 2024',
    Credit_Cents: String(creditCents),
    status: 'ACTIVE',
  };
  const file = `\ufeff\r\n${JSON.stringify(line)}\r${JSON.stringify(respelled)}\r\n  \r\n`;
  const { output } = await runImport(world, 'lines', file);
  expect(output).toContain('2 loaded, 0 rejected, 0 changed');
});

test('usage that is past its retention is counted as skipped, and is no failure', async () => {
  const line = await given.line();
  const days = ['2024-05-02', dayInRome(new Date())].map((date) => aUsage(line, { date }));
  const byDefault = { USAGE_RETENTION_MONTHS: '' };
  expect(await runImport(world, 'usage', jsonLines(...days), byDefault)).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('1 loaded, 0 rejected, 1 changed, 1 skipped'),
  });
});

test('two imports at once, each of several batches, count every day once', async () => {
  const employee = await given.employee();
  const days = Array.from({ length: 30_000 }, (_, back) => addDays('2027-01-08', -back));
  const file = days
    .flatMap((date) =>
      [true, false].map((roaming) =>
        jsonLines(aUsage(employee.line, { date, roaming, dataMb: 3 })),
      ),
    )
    .join('');

  const results = await Promise.all([
    runImport(world, 'usage', file),
    runImport(world, 'usage', file),
  ]);
  for (const { output } of results) expect(output).toContain('60000 loaded, 0 rejected');
  expect(await dataUsed(employee)).toBe(8 * 2 * 3);
});

test('text in another encoding is refused, not garbled', async () => {
  const latin1 = Buffer.from(jsonLines(aCompany({ name: 'Caffè' })), 'latin1');
  expect(await runImport(world, 'companies', latin1)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('is not UTF-8'),
  });
});

test("PINs are never encrypted with a key other than the server's", async () => {
  const file = jsonLines(aSim(await given.line()));
  expect(await runImport(world, 'sims', file, { SIM_KEY: 'k'.repeat(32) })).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Set SIM_KEY to the key'),
  });
});

test('an unknown kind gets the list of kinds', async () => {
  expect((await runImport(world, 'faxes', '')).output).toMatch(
    /KIND is one of: companies, .*offers/,
  );
});
