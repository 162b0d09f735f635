// Alerts about what happens in the batch being loaded. A later login never hears of these.
import { DAY_MS } from '@telecom/contract/calendar';
import { sql } from 'kysely';

import { fromNow } from '../../clock.ts';
import type { Step } from '../feed/reaction.ts';
import { orderTargetName } from '../orders/read-orders.ts';
import { keptSince } from '../retention/periods.ts';
import { joinManagersOf, raise } from './raise.ts';

/** For how long a request that is already activated when first seen is still news. */
const NEWS_FOR_MS = 7 * DAY_MS;

/** It compares with the stored requests, so it must run before they are replaced. */
export const raiseActivations: Step = ({ tx, clock }) =>
  raise(tx, clock.now(), {
    type: 'fixedActivated',
    rows: sql`
      select
        users.id as user_id,
        latest.id as occasion,
        latest.id as ref_id,
        jsonb_build_object('address', latest.address) as facts
      from (select distinct on (id) * from staged order by id, ordinal desc) as latest
      left join fixed_line_requests as stored using (id)
      ${joinManagersOf('latest')}
      where latest.step = 'activated'
        and coalesce(stored.step <> 'activated', latest.updated_at > ${fromNow(clock, -NEWS_FOR_MS)})
        -- A replay takes a request through its steps again, after its alert may have been removed.
        and latest.updated_at > ${keptSince('notifications', clock)}
    `,
  });

const decidedOrders = sql`
  staged
  join orders using (id)
  join lines on lines.id = orders.line_id
`;

/** To whoever asked. A credit shows as its top-up, so it is news only if rejected. */
export const raiseDecisions: Step = async ({ tx, clock }) => {
  await raise(tx, clock.now(), {
    type: 'orderDecided',
    rows: sql`
      select
        orders.requested_by as user_id,
        orders.id::text as occasion,
        orders.id::text as ref_id,
        jsonb_build_object(
          'lineId', lines.id, 'number', lines.number,
          'orderType', orders.type, 'status', orders.status, 'reason', orders.reason,
          'targetName', ${orderTargetName}
        ) as facts
      from ${decidedOrders}
      where orders.type <> 'credit' and orders.bulk_change_id is null
    `,
  });
  await raise(tx, clock.now(), {
    type: 'topUpRejected',
    rows: sql`
      select
        orders.requested_by as user_id,
        orders.target_id as occasion,
        orders.target_id as ref_id,
        jsonb_build_object(
          'lineId', lines.id, 'number', lines.number, 'amountCents', orders.amount_cents
        ) as facts
      from ${decidedOrders}
      where orders.type = 'credit' and orders.status = 'rejected'
    `,
  });
};

/** One alert for a change to many lines, when the last of its orders is decided. */
export const raiseFinishedBulkChanges: Step = ({ tx, clock }) =>
  raise(tx, clock.now(), {
    type: 'bulkChangeDecided',
    rows: sql`
      select
        bulk.requested_by as user_id,
        bulk.id::text as occasion,
        bulk.id::text as ref_id,
        jsonb_build_object('optionName', options.name, 'done', done, 'rejected', rejected) as facts
      from bulk_changes as bulk
      join options on options.id = bulk.option_id
      join bulk_counts on bulk_counts.bulk_change_id = bulk.id and pending = 0
      where bulk.id in (select bulk_change_id from staged join orders using (id))
    `,
  });
