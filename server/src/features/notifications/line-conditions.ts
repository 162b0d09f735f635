// Alerts about this cycle's usage. Each function looks at the lines that `lineIds` selects.
import { dayInRome } from '@telecom/contract/calendar';
import { thresholdPercents } from '@telecom/contract/features/notifications/rules';
import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { planOn } from '../offers/plan.ts';
import { raise } from './raise.ts';

const ROAMING_PERCENT = 80;

export function raiseThresholds(tx: Tx, now: Date, lineIds: RawBuilder<unknown>) {
  const withLogins = sql`select line_id from sim_links where line_id in (${lineIds})`;
  return raise(tx, now, {
    type: 'threshold',
    rows: sql`
      select
        link.user_id,
        -- Padded, so that 80% enters the inbox before 100% when one load crosses both.
        concat_ws(' ', lines.id, cycle.starts_on, metric, lpad(percent::text, 3, '0')) as occasion,
        lines.id as ref_id,
        jsonb_build_object(
          'lineId', lines.id, 'number', lines.number,
          'metric', metric, 'percent', percent, 'used', used, 'total', total
        ) as facts
      from ${linesInCycle(now, withLogins)}
      cross join lateral (
        values
          ('data', cycle.data_mb, plan.data_mb),
          ('minutes', cycle.minutes, plan.minutes),
          ('sms', cycle.sms, plan.sms)
      ) as meter (metric, used, total)
      join unnest(${thresholdPercents}::integer[]) as step (percent)
        on total > 0 and 100 * used >= percent * total
      join sim_links as link on link.line_id = lines.id
      where (${mayBeNear('dataMb')} or ${mayBeNear('minutes')} or ${mayBeNear('sms')})
      and not exists (
        select from muted_thresholds as muted
        where (muted.user_id, muted.line_id, muted.metric, muted.percent)
          = (link.user_id, link.line_id, meter.metric, step.percent)
      )
    `,
  });
}

/** Options only add to the offer, so this rules most lines out before their plan is summed. */
function mayBeNear(allowance: 'dataMb' | 'minutes' | 'sms') {
  const [used, offered] = [sql.ref(`cycle.${allowance}`), sql.ref(`offers.${allowance}`)];
  return sql`${used} > 0 and 100 * ${used} >= ${thresholdPercents[0]}::bigint * ${offered}`;
}

export function raiseRoaming(tx: Tx, now: Date, lineIds: RawBuilder<unknown>) {
  return raise(tx, now, {
    type: 'roamingData',
    rows: sql`
      select
        reader.user_id,
        concat_ws(' ', lines.id, cycle.starts_on) as occasion,
        lines.id as ref_id,
        jsonb_build_object(
          'lineId', lines.id, 'number', lines.number,
          'used', cycle.roaming_data_mb, 'total', plan.roaming_data_mb
        ) as facts
      from ${linesInCycle(now, lineIds)}
      cross join lateral (
        select user_id from sim_links where line_id = lines.id
        union all
        select id from users where role = 'manager' and company_id = lines.company_id
      ) as reader
      where cycle.roaming_data_mb > 0 and plan.roaming_data_mb > 0
        and 100 * cycle.roaming_data_mb >= ${ROAMING_PERCENT} * plan.roaming_data_mb
    `,
  });
}

/** `lines` in service, each with today's `plan` and the totals of today's `cycle`. */
function linesInCycle(now: Date, lineIds: RawBuilder<unknown>) {
  const today = sql<string>`${dayInRome(now)}::date`;
  // The array makes the plan start from these lines, whatever the statistics say.
  return sql`
    (select * from lines where id = any(array(${lineIds})) and status <> 'ceased') as lines
    join cycle_usage as cycle
      on cycle.line_id = lines.id and cycle.starts_on = cycle_start_on(lines.cycle_start, ${today})
    join offers on offers.id = lines.offer_id
    cross join lateral ${planOn(today)}
  `;
}
