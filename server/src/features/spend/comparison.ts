// Which invoice is "the one before", and what changed between the two on each line.
import type { LineCause } from '@telecom/contract/features/spend/rules';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';
import { visibleInvoices } from '../invoices/require-invoice.ts';

/** Against a credit note or a bill for a repair, every line would look new. */
const isRegular = sql<boolean>`(
  select coalesce(bool_or(category <> 'oneOff' and net_cents > 0), invoices.amount_cents > 0)
  from invoice_totals
  where invoice_id = invoices.id
)`;

/** A line whose rows have yet to arrive would look ceased. */
const hasAllRows = sql<boolean>`(
  select coalesce(sum(totals.row_count) >= coalesce(invoices.row_count, 0), false)
  from invoice_totals as totals
  where invoice_id = invoices.id
)`;

/** An invoice and the regular one before it, if both exist. */
export async function comparisonOf(db: Db, caller: Caller, invoiceId: string) {
  const invoices = visibleInvoices(db, caller)
    .selectAll()
    .select([isRegular.as('isRegular'), hasAllRows.as('hasAllRows')]);
  const invoice = found(await invoices.where('id', '=', invoiceId).executeTakeFirst());
  if (!invoice.isRegular) return undefined;

  const previous = await invoices
    .where(isRegular)
    .where(sql<boolean>`(issued_at, id) < (${invoice.issuedAt}, ${invoice.id})`)
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return previous && { invoice, previous, isItemised: invoice.hasAllRows && previous.hasAllRows };
}

export type Comparison = NonNullable<Awaited<ReturnType<typeof comparisonOf>>>;

interface Change {
  /** Null for the rows that belong to the company as a whole. */
  lineId: string | null;
  cause: LineCause;
  beforeCents: number;
  nowCents: number;
  differenceCents: number;
}

/**
 * Each row of the two invoices goes to exactly one cause: its category, unless it is a fee of a
 * line that pays for an offer on only one of them.
 */
export function changesIn({ invoice, previous }: Comparison) {
  return sql<Change>`(
    with billed as (
      select
        line_id, category, net_cents,
        invoice_id = ${invoice.id} as is_now,
        bool_or(category = 'offer' and invoice_id = ${previous.id}) over line as had_offer,
        bool_or(category = 'offer' and invoice_id = ${invoice.id}) over line as has_offer
      from invoice_rows
      where invoice_id in (${invoice.id}, ${previous.id})
      window line as (partition by line_id)
    ), sums as (
      select
        line_id,
        case
          when line_id is null or category not in ('offer', 'option') then category
          when has_offer and not had_offer then 'newLines'
          when had_offer and not has_offer then 'ceasedLines'
          else category
        end as cause,
        coalesce(sum(net_cents) filter (where not is_now), 0) as before_cents,
        coalesce(sum(net_cents) filter (where is_now), 0) as now_cents
      from billed
      group by line_id, cause
    )
    select *, now_cents - before_cents as difference_cents from sums where now_cents <> before_cents
  )`.as('change');
}
