import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import { setHolders } from '@telecom/server/features/holders/set-holders';
import * as fc from 'fast-check';
import readWorkbook from 'read-excel-file/node';

import { invoiceRecords } from '../../dev/stand-ins/invoices/records.ts';
import { anInvoice, aRow, givenManager } from './invoices.ts';
import { aLine } from './records.ts';

/** The manager of a new company that has this many lines. */
export async function givenCompany(world, lineCount) {
  const manager = await givenManager(world);
  const { companyId, offerId } = manager.line;
  const others = Array.from({ length: lineCount - 1 }, () => aLine({ companyId, offerId }));
  await world.given.feed('lines', ...others);
  return { ...manager, lines: [manager.line, ...others] };
}

/** Any rows on these lines, under a total that they may not add up to, with any VAT or none. */
export function anyBill(lines) {
  const row = fc.record({
    lineId: fc.constantFrom(null, ...lines.map(({ id }) => id)),
    category: fc.constantFrom(...invoiceCategories),
    netCents: fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -9000, max: 30_000 })),
  });
  const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other);
  return fc.record({
    rows: fc.array(row.map(aRow), { maxLength: 20, size: 'max' }),
    sign: mostly(1, fc.constant(-1)),
    gapCents: mostly(0, fc.integer({ min: -500, max: 500 })),
    vatErrorCents: fc.integer({ min: -2, max: 2 }),
    statesVat: mostly(true, fc.boolean()),
    missingRows: mostly(0, fc.nat(1)),
  });
}

export async function givenBill(world, companyId, issuedAt, bill) {
  const rows = bill.rows.map((row) => ({ ...row, netCents: bill.sign * row.netCents }));
  const { invoices, invoiceRows } = invoiceRecords(anInvoice(companyId, { issuedAt }), rows);
  const [{ amountCents, vatCents, rowCount, ...heading }] = invoices;
  const invoice = {
    ...heading,
    amountCents: amountCents + bill.gapCents + bill.vatErrorCents,
    vatCents: bill.statesVat ? vatCents + bill.vatErrorCents : null,
    rowCount: rowCount + bill.missingRows,
  };
  await world.billing.publish('invoices', [invoice]);
  await world.billing.publish('invoiceRows', invoiceRows);
  return { ...invoice, rows };
}

export async function moveTo(world, manager, line, costCentre) {
  await world.db
    .transaction()
    .execute((tx) => setHolders(tx, [{ lineId: line.id, costCentre }], world.clock.now()));
}

/** An export's two sheets, without their headings, with the amounts of each row in cents. */
export async function readExport(file) {
  const [centres, lines] = (await readWorkbook(file)).map(({ data }) =>
    data.slice(1).map((cells) => {
      const [net, vat, total] = cells.slice(-3).map((euros) => Math.round(100 * euros));
      return { cells, net, vat, total };
    }),
  );
  return { totals: [centres.pop(), lines.pop()], centres, lines };
}
