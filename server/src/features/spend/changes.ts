// What changed on each line between two invoices.
import type { Difference } from '@telecom/contract/features/spend/schemas';
import { sql } from 'kysely';

import type { Db, Tx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Comparison } from './comparison.ts';

type Change = Omit<Tables['invoiceChanges'], 'invoiceId'>;

export function changesIn(comparison: Comparison) {
  return comparison.storedCauses ? storedChanges(comparison) : changesInRows(comparison);
}

export async function causesIn(db: Db, comparison: Comparison) {
  return comparison.storedCauses ?? sumByCause(db, changesInRows(comparison));
}

export async function storeChanges(tx: Tx, comparison: Comparison): Promise<void> {
  const { id: invoiceId, editions } = comparison.invoice;
  await tx.deleteFrom('invoiceChanges').where('invoiceId', '=', invoiceId).execute();
  await tx
    .insertInto('invoiceChanges')
    .expression(
      tx.selectFrom(changesInRows(comparison)).select(sql.val(invoiceId).as('id')).selectAll(),
    )
    .execute();

  const causes = JSON.stringify(await sumByCause(tx, storedChanges(comparison)));
  await tx
    .insertInto('invoiceComparisons')
    .values({ invoiceId, editions, causes })
    .onConflict((stale) => stale.column('invoiceId').doUpdateSet({ editions, causes }))
    .execute();
}

function storedChanges({ invoice }: Comparison) {
  return sql<Change>`(select * from invoice_changes where invoice_id = ${invoice.id})`.as('change');
}

/**
 * Each row of the two invoices goes to exactly one cause: its category, unless it is a fee of a
 * line that pays for an offer on only one of them.
 */
function changesInRows({ invoice, previous }: Comparison) {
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

function sumByCause(db: Db, changes: ReturnType<typeof changesIn>): Promise<Difference['causes']> {
  return db
    .selectFrom(changes)
    .select(['cause', sql<number>`count(line_id)`.as('lineCount')])
    .select(sql<number>`sum(difference_cents)::bigint`.as('differenceCents'))
    .groupBy('cause')
    .orderBy(sql`abs(sum(difference_cents)) desc, cause`)
    .execute();
}
