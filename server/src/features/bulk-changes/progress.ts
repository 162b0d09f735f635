import type { ErrorCode } from '@telecom/contract/errors';
import type { LineOutcome } from '@telecom/contract/features/bulk-changes/rules';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { holderNameOf } from '../holders/holder-of.ts';

const counts = sql<Record<LineOutcome, number>>`(
  select json_build_object(
    'pending', count(*) filter (where status = 'pending'),
    'done', count(*) filter (where status = 'done'),
    'rejected', count(*) filter (where status = 'rejected'),
    'skipped', (select count(*) from bulk_change_lines where bulk_change_id = bulk_changes.id) - count(*)
  )
  from orders where bulk_change_id = bulk_changes.id
)`;

const outcome = sql<LineOutcome>`coalesce(placed.status, 'skipped')`;

/** A line that qualified is left without an order if another was placed at that very moment. */
const obstacle = sql<ErrorCode | null>`
  case when placed.status is null then coalesce(obstacle, 'otherOrderPending') end
`;

function ownBulkChange(db: Db, { companyId }: Caller, id: string) {
  return db
    .selectFrom('bulkChanges')
    .where('bulkChanges.id', '=', id)
    .where('companyId', '=', companyId)
    .select('bulkChanges.id');
}

export async function readBulkChange(db: Db, caller: Caller, id: string) {
  return found(
    await ownBulkChange(db, caller, id)
      .innerJoin('options', 'options.id', 'optionId')
      .select(['type', 'options.name as optionName', 'endsOn', 'bulkChanges.feeCents', 'createdAt'])
      .select(counts.as('counts'))
      .executeTakeFirst(),
  );
}

export async function listBulkChangeLines(
  { db }: Context,
  { caller, params, query }: Request<'listBulkChangeLines'>,
) {
  const { id } = found(await ownBulkChange(db, caller, params.bulkChangeId).executeTakeFirst());
  // The limit keeps this a look-up for each line, while statistics have yet to hear of these orders.
  const order = db
    .selectFrom('orders')
    .where('orders.bulkChangeId', '=', id)
    .where('orders.lineId', '=', sql.ref<string>('chosen.lineId'))
    .select(['status', 'reason'])
    .limit(1);

  let lines = db
    .selectFrom('bulkChangeLines as chosen')
    .leftJoinLateral(order.as('placed'), (join) => join.onTrue())
    .where('chosen.bulkChangeId', '=', id)
    .select(['lineId as id', 'number', 'reason', outcome.as('outcome'), obstacle.as('obstacle')])
    .select(holderNameOf(sql.ref('chosen.lineId'), caller.companyId).as('holderName'))
    .orderBy('number')
    .orderBy('lineId')
    .limit(query.limit + 1);

  if (query.outcome) lines = lines.where(outcome, '=', query.outcome);
  if (query.cursor) {
    const last = readCursor(query.cursor, z.tuple([billingId, billingId]));
    lines = lines.where(sql<boolean>`(number, line_id) > (${sql.join(last)})`);
  }
  return toPage(await lines.execute(), query.limit, (line) => [line.number, line.id]);
}
