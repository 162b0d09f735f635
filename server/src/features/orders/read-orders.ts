import type { CustomerOrderType } from '@telecom/contract/features/orders/rules';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';

/** A line's orders in the shape of the contract's `order`. Credits show as top-ups instead. */
export function ordersOf(db: Db, line: { id: string; companyId: string }) {
  return db
    .selectFrom('orders')
    .where('lineId', '=', line.id)
    .where('companyId', '=', line.companyId)
    .where('type', '<>', 'credit')
    .select(['id', 'lineId', 'type', 'targetId', 'status', 'reason', 'createdAt', 'decidedAt'])
    .select(
      sql<string>`case orders.type
        when 'changeOffer' then (select name from offers where id = orders.target_id)
        else (select name from options where id = orders.target_id)
      end`.as('targetName'),
    )
    .$narrowType<{ type: CustomerOrderType }>();
}
