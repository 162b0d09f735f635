import type { CustomerOrderType, OrderType } from '@telecom/contract/features/orders/rules';
import { sql, type Expression } from 'kysely';

import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import { enqueue } from '../../jobs/job.ts';
import { submitBulkOrders, submitOrders } from './jobs.ts';

type Terms = {
  targetId: string;
  /** The user who asked for it. */
  requestedBy: string | null;
  endsOn?: string;
  bulkChangeId?: string;
} & ({ type: CustomerOrderType; amountCents?: never } | { type: 'credit'; amountCents: number });

const ORDERS_PER_JOB = 250;

/** A line has one pending order for each subject. */
const subjects: Record<OrderType, (targetId: string) => string> = {
  credit: (topUpId) => `credit ${topUpId}`,
  changeOffer: () => 'offer',
  addOption: (optionId) => `option ${optionId}`,
  removeOption: (optionId) => `option ${optionId}`,
  blockSim: () => 'sim',
  unblockSim: () => 'sim',
  replaceSim: () => 'sim',
};

/** Gives the order's id. A repeat of a pending order gives that one's; a contradiction is refused. */
export async function placeOrder(
  context: Context,
  tx: Tx,
  { line, ...terms }: Terms & { line: { id: string; companyId: string } },
): Promise<string> {
  const lines = { ids: [line.id], companyId: line.companyId };
  const { newIds, repeatedIds } = await placeOrders(context, tx, lines, terms);
  const id = newIds[0] ?? repeatedIds[0];
  if (!id) throw new Refusal('otherOrderPending');
  return id;
}

/**
 * Stores the same order for each line, with the jobs that submit them. A line that has a pending
 * order on the subject gets no other.
 */
export async function placeOrders(
  context: Context,
  tx: Tx,
  lines: { ids: string[] | Expression<string[]>; companyId: string },
  { type, targetId, amountCents, endsOn, bulkChangeId, requestedBy }: Terms,
) {
  const { rows } = await sql<{ newIds: string[]; repeatedIds: string[] }>`
    with pending as (
      insert into orders (
        line_id, company_id, type, target_id, subject,
        amount_cents, ends_on, bulk_change_id, requested_by, created_at
      )
      select
        line_id, ${lines.companyId}, ${type}, ${targetId}, ${subjects[type](targetId)},
        ${amountCents}, ${endsOn}, ${bulkChangeId}, ${requestedBy}, ${context.clock.now()}
      from unnest(${lines.ids}::text[]) as line_id
      -- Always the same order, so that two requests for the same lines cannot deadlock.
      order by line_id collate "C"
      -- The update changes nothing. It makes the statement return the order that was there first.
      on conflict (line_id, subject) where status = 'pending' do update set subject = orders.subject
      returning
        id,
        xmax = 0 as is_new,
        (company_id, type, target_id, ends_on)
          is not distinct from (${lines.companyId}, ${type}, ${targetId}, ${endsOn}) as is_same
    )
    select
      coalesce(json_agg(id) filter (where is_new), '[]') as new_ids,
      coalesce(json_agg(id) filter (where is_same and not is_new), '[]') as repeated_ids
    from pending
  `.execute(tx);

  const placed = rows[0]!;
  const job = bulkChangeId ? submitBulkOrders : submitOrders;
  for (let at = 0; at < placed.newIds.length; at += ORDERS_PER_JOB) {
    await enqueue(context, tx, job, { orderIds: placed.newIds.slice(at, at + ORDERS_PER_JOB) });
  }
  return placed;
}
