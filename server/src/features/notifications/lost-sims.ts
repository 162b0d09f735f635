import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { joinManagersOf, raise } from './raise.ts';

/** Tells the managers who did not ask for it that a block was ordered, and again if it is rejected. */
export function raiseLostSims(tx: Tx, now: Date, orderIds: RawBuilder<unknown>) {
  return raise(tx, now, {
    type: 'simLost',
    rows: sql`
      select
        users.id as user_id,
        concat_ws(' ', orders.id, orders.status) as occasion,
        lines.id as ref_id,
        jsonb_build_object(
          'lineId', lines.id, 'number', lines.number, 'isRejected', orders.status = 'rejected'
        ) as facts
      from orders
      join lines on lines.id = orders.line_id
      ${joinManagersOf('orders')}
      where orders.id in (${orderIds}) and orders.type = 'blockSim' and orders.status <> 'done'
        and users.id is distinct from orders.requested_by
    `,
  });
}
