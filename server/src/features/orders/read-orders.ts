import { planOrderTypes, type PlanOrderType } from '@telecom/contract/features/orders/rules';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';

/** What a row of `orders`, other than a credit, is about. */
export const orderTargetName = sql<string>`case
  when orders.subject = 'sim' then 'SIM'
  when orders.subject = 'offer' then (select name from offers where id = orders.target_id)
  else (select name from options where id = orders.target_id)
end`;

/** The orders for a line's offer and options, in the shape of the contract's `order`. */
export function ordersOf(db: Db, line: { id: string; companyId: string }) {
  return db
    .selectFrom('orders')
    .where('lineId', '=', line.id)
    .where('companyId', '=', line.companyId)
    .where('type', 'in', planOrderTypes)
    .select(['id', 'lineId', 'type', 'targetId', 'status', 'reason', 'createdAt', 'decidedAt'])
    .select(orderTargetName.as('targetName'))
    .$narrowType<{ type: PlanOrderType }>();
}
