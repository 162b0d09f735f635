// Which invoice is "the one before". The SQL here is for a query on `invoices`.
import type { Difference } from '@telecom/contract/features/spend/schemas';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';

/** Against a credit note or a bill for a repair, every line would look new. */
const isRegular = sql<boolean>`(
  select coalesce(bool_or(category <> 'oneOff' and net_cents > 0), invoices.amount_cents > 0)
  from invoice_totals
  where invoice_id = invoices.id
)`;

/** A line whose rows have yet to arrive would look ceased. */
export const hasAllRows = sql<boolean>`(
  select coalesce(sum(totals.row_count) >= coalesce(invoices.row_count, 0), false)
  from invoice_totals as totals
  where invoice_id = invoices.id
)`;

const previousId = sql<string | null>`(
  select (
    select id from invoices
    where company_id = later.company_id and (issued_at, id) < (later.issued_at, later.id)
      and ${isRegular}
    order by issued_at desc, id desc
    limit 1
  )
  from (select invoices.*) as later
)`;

/** It changes when either invoice is corrected, or another comes between them. */
const editions = sql<string>`concat_ws(' ', invoices.edition, (
  select edition || ' ' || id from invoices as previous where previous.id = ${previousId}
))`;

export const storedCauses = sql<Difference['causes'] | null>`(
  select causes from invoice_comparisons where invoice_id = invoices.id and editions = ${editions}
)`;

/** An invoice that the caller has scoped, and the regular one before it, if both are regular. */
export async function comparisonOf(db: Db, { id }: { id: string }) {
  const invoices = db.selectFrom('invoices').selectAll().select(hasAllRows.as('hasAllRows'));
  const invoice = await invoices
    .select([isRegular.as('isRegular'), previousId.as('previousId')])
    .select([editions.as('editions'), storedCauses.as('storedCauses')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!invoice.isRegular || !invoice.previousId) return undefined;

  const previous = await invoices.where('id', '=', invoice.previousId).executeTakeFirstOrThrow();
  const isItemised = invoice.hasAllRows && previous.hasAllRows;
  return { invoice, previous, isItemised, storedCauses: invoice.storedCauses };
}

export type Comparison = NonNullable<Awaited<ReturnType<typeof comparisonOf>>>;
