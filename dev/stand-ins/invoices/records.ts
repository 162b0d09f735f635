import type { Tables } from '@telecom/server/db/tables';

export const VAT_PERCENT = 22;

export type BilledRow = Omit<Tables['invoiceRows'], 'invoiceId' | 'position'>;

type Heading = Pick<Tables['invoices'], 'id' | 'companyId' | 'number' | 'issuedAt' | 'dueAt'> & {
  status: 'paid' | 'unpaid';
};

export const netOf = (rows: { netCents: number }[]) =>
  rows.reduce((sum, row) => sum + row.netCents, 0);

/** The feed records of an invoice whose amounts follow from these rows. */
export function invoiceRecords(heading: Heading, rows: BilledRow[]) {
  const netCents = netOf(rows);
  const vatCents = Math.sign(netCents) * Math.round((Math.abs(netCents) * VAT_PERCENT) / 100);
  return {
    invoices: [{ ...heading, amountCents: netCents + vatCents, vatCents, rowCount: rows.length }],
    invoiceRows: rows.map((row, index) => ({ invoiceId: heading.id, position: index + 1, ...row })),
  };
}

export function together(lots: ReturnType<typeof invoiceRecords>[]) {
  return {
    invoices: lots.flatMap((lot) => lot.invoices),
    invoiceRows: lots.flatMap((lot) => lot.invoiceRows),
  };
}
