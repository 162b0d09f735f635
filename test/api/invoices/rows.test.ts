import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { jsonLines, runImport } from '../../support/commands.ts';
import { anInvoice, aRow, givenInvoice, givenManager } from '../../support/invoices.ts';

const world = await worldForFile();
const { given } = world;
const manager = await givenManager(world, { number: '3471234567' });
const { companyId, line } = manager;

test('an invoice imported with its total alone has no VAT, rows or files', async () => {
  const invoice = anInvoice(companyId, { amountCents: 123456 });
  expect(await runImport(world, 'invoices', jsonLines(invoice))).toMatchObject({ exitCode: 0 });

  const path = `/invoices/${invoice.id}`;
  expect(await manager.read(path)).toMatchObject({
    amountCents: 123456,
    netCents: null,
    vatCents: null,
    categories: [],
  });
  expect(await manager.read(`${path}/files`)).toEqual({ hasPdf: false, hasXml: false });
});

test('rows are totalled by category, paged, filtered and found by number', async () => {
  const { id } = await givenInvoice(world, companyId, {
    rows: [
      aRow({ category: 'oneOff', netCents: -150 }),
      aRow({ lineId: line.id, netCents: 999 }),
      aRow({ lineId: line.id, category: 'roaming', netCents: 301 }),
      aRow({ netCents: 1 }),
    ],
  });
  expect(await manager.read(`/invoices/${id}`)).toMatchObject({
    categories: [
      { category: 'offer', netCents: 1000, rowCount: 2 },
      { category: 'roaming', netCents: 301, rowCount: 1 },
      { category: 'oneOff', netCents: -150, rowCount: 1 },
    ],
    netCents: 1151,
    vatCents: 253,
    amountCents: 1404,
    missingRows: 0,
    unexplainedCents: 0,
  });

  const rows = (query) => manager.read(`/invoices/${id}/rows?${query}`);
  const amounts = async (query) => (await rows(query)).items.map(({ netCents }) => netCents);
  const { items, nextCursor } = await rows('limit=2');
  expect(items).toMatchObject([{ line: null }, { line: { id: line.id, number: '+393471234567' } }]);
  expect(await amounts(`cursor=${nextCursor}`)).toEqual([301, 1]);
  expect(await amounts('category=offer')).toEqual([999, 1]);
  expect(await amounts('q=347 123')).toEqual([999, 301]);
});

test('bad rows are set aside, and the invoice says what is missing', async () => {
  const { id } = await given.feed('invoices', anInvoice(companyId, { vatCents: 220, rowCount: 3 }));
  const row = (position, fields) => aRow({ invoiceId: id, position, netCents: 400, ...fields });
  const { exitCode, output } = await runImport(
    world,
    'invoiceRows',
    jsonLines(row(1), row(2, { lineId: 'L-none' }), row(3, { category: 'gift' }), row(4)),
  );

  expect(exitCode).toBe(1);
  expect(output).toContain('L-none is not among the known lines');
  expect(output).toContain('4 is beyond the rowCount');
  expect(await manager.read(`/invoices/${id}`)).toMatchObject({
    missingRows: 2,
    unexplainedCents: 600,
  });
});

test("a row never shows another company's line", async () => {
  const theirs = await given.line();
  const { id } = await givenInvoice(world, companyId, { rows: [aRow({ lineId: theirs.id })] });
  expect((await manager.read(`/invoices/${id}/rows`)).items).toMatchObject([{ line: null }]);
});

test('after any correction, the rows and totals are those of the latest version', async () => {
  const { id } = anInvoice(companyId);
  const anyRow = fc
    .record({
      category: fc.constantFrom(...invoiceCategories),
      netCents: fc.integer({ min: -1e6, max: 1e6 }),
    })
    .map(aRow);
  const figures = ({ category, netCents }) => [category, netCents];

  await fc.assert(
    fc.asyncProperty(fc.array(anyRow, { maxLength: 8 }), async (rows) => {
      await givenInvoice(world, companyId, { id, rows });
      const { items } = await manager.read(`/invoices/${id}/rows`);
      const summary = await manager.read(`/invoices/${id}`);
      expect(items.map(figures)).toEqual(rows.map(figures));
      expect(summary).toMatchObject({ missingRows: 0, unexplainedCents: 0 });
      expect(summary.categories).toHaveLength(new Set(rows.map((row) => row.category)).size);
    }),
    { numRuns: 12 },
  );
});
