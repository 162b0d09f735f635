import type { Db } from '@telecom/server/db/database';

import { netOf } from './records.ts';

/** Invented, like the rest of the simulated operator. */
export const issuer = {
  name: 'Telefonia del Porto S.p.A.',
  address: 'Calata dei Segnali 1, 16126 Genova',
  vatNumber: '99000330104',
};

export type InvoiceDocument = NonNullable<Awaited<ReturnType<typeof readDocument>>>;

/** All that an invoice's files show, or nothing while it lacks rows. */
export async function readDocument(mirror: Db, invoiceId: string) {
  const invoice = await mirror
    .selectFrom('invoices')
    .innerJoin('companies', 'companies.id', 'invoices.companyId')
    .where('invoices.id', '=', invoiceId)
    .selectAll('invoices')
    .select(['companies.name as companyName', 'vatNumber', 'billingAccount'])
    .executeTakeFirst();
  const rows = await mirror
    .selectFrom('invoiceRows')
    .leftJoin('lines', 'lines.id', 'invoiceRows.lineId')
    .where('invoiceId', '=', invoiceId)
    .select(['position', 'lines.number', 'category', 'description', 'netCents'])
    .orderBy('position')
    .execute();
  if (!invoice || rows.length < (invoice.rowCount ?? 1)) return undefined;

  const vatCents = invoice.vatCents ?? invoice.amountCents - netOf(rows);
  return { ...invoice, rows, vatCents, netCents: invoice.amountCents - vatCents };
}
