import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import type { InvoiceSummary } from '@telecom/contract/features/invoices/schemas';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';
import { visibleInvoices } from './require-invoice.ts';
import { statusOn } from './status.ts';

/** Read with the invoice in one statement, so that a load cannot come between the two. */
const categoryTotals = sql<InvoiceSummary['categories']>`(
  select coalesce(
    json_agg(
      json_build_object('category', category, 'netCents', net_cents, 'rowCount', totals.row_count)
      order by array_position(${invoiceCategories}::text[], category)
    ),
    '[]'
  )
  from invoice_totals as totals
  where invoice_id = invoices.id
)`;

export async function getInvoice(
  { db, clock }: Context,
  { caller, params }: Request<'getInvoice'>,
) {
  const invoice = found(
    await visibleInvoices(db, caller)
      .where('id', '=', params.invoiceId)
      .selectAll()
      .select([statusOn(todayInRome(clock)).as('status'), categoryTotals.as('categories')])
      .executeTakeFirst(),
  );

  const { amountCents, vatCents, rowCount, categories } = invoice;
  const sumOf = (field: 'netCents' | 'rowCount') =>
    categories.reduce((sum, total) => sum + total[field], 0);
  const netCents = vatCents === null ? null : amountCents - vatCents;
  return {
    ...invoice,
    netCents,
    missingRows: rowCount === null ? 0 : rowCount - sumOf('rowCount'),
    unexplainedCents: netCents === null ? null : netCents - sumOf('netCents'),
  };
}
