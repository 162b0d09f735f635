import type { ActivityEntry } from '@telecom/contract/features/activity/schemas';
import { planOrderTypes, type OrderStatus } from '@telecom/contract/features/orders/rules';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { instant, readPage } from '../../http/paging.ts';
import { requireLine } from '../lines/require-line.ts';
import { orderTargetName } from '../orders/read-orders.ts';

type BulkChange = ActivityEntry['bulkChange'];

const entryId = z.string().regex(/^\d{1,18}$/);

export async function listActivity({ db }: Context, { caller, query }: Request<'listActivity'>) {
  let entries = entriesOf(db, caller.companyId);
  if (query.lineId) {
    const line = await requireLine(db, caller, query.lineId);
    entries = entries.where(concerns(line.id));
  }
  const page = await readPage(entries, query, {
    table: 'activity',
    by: { createdAt: instant, id: entryId },
    direction: 'desc',
  });
  return { ...page, items: page.items.map((entry) => ({ ...entry, status: statusOf(entry) })) };
}

function entriesOf(db: Db, companyId: string) {
  return db
    .selectFrom('activity')
    .leftJoin('orders', 'orders.id', 'activity.orderId')
    .leftJoin('lines', 'lines.id', 'activity.lineId')
    .where('activity.companyId', '=', companyId)
    .select(sql<string>`activity.id::text`.as('id'))
    .select(['action', 'activity.createdAt', 'actorLogin', 'actorName'])
    .select(['activity.lineId', 'lines.number as lineNumber', 'holderName'])
    .select(['orders.status', 'orders.reason', 'orders.amountCents'])
    .select([
      sql<number | null>`(details ->> 'lineCount')::integer`.as('lineCount'),
      sql<string | null>`case
        when orders.type = any(${planOrderTypes}) then ${orderTargetName}
        when activity.bulk_change_id is not null then (
          select name from bulk_changes join options on options.id = option_id
          where bulk_changes.id = activity.bulk_change_id
        )
        else details ->> 'costCentre'
      end`.as('targetName'),
      sql<BulkChange>`(
        select json_build_object('id', bulk_change_id, 'pending', pending, 'done', done, 'rejected', rejected)
        from bulk_counts
        where bulk_change_id = activity.bulk_change_id
      )`.as('bulkChange'),
    ]);
}

function concerns(lineId: string) {
  return sql<boolean>`(
    activity.line_id = ${lineId}
    or activity.bulk_change_id = any(array(select bulk_change_id from orders where line_id = ${lineId}))
  )`;
}

/** A bulk change is rejected only if all of its orders are. */
function statusOf(entry: { status: OrderStatus | null; bulkChange: BulkChange }): OrderStatus {
  if (!entry.bulkChange) return entry.status ?? 'done';
  const { pending, done, rejected } = entry.bulkChange;
  if (pending > 0) return 'pending';
  return rejected > 0 && done === 0 ? 'rejected' : 'done';
}
