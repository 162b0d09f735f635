import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';

/**
 * Adds rows shaped like `daily_usage`, with their cycle's `starts_on`, to the totals. `on conflict`
 * would lock each row before updating it, and `merge` can rescan a small table as it fills it.
 */
export async function addToCycleTotals(tx: Tx, days: RawBuilder<unknown>): Promise<void> {
  await sql`
    with more as (
      select
        line_id,
        starts_on,
        max(date) as last_usage_on,
        sum(data_mb) as data_mb,
        coalesce(sum(data_mb) filter (where roaming), 0) as roaming_data_mb,
        sum(minutes) as minutes,
        sum(sms) as sms
      from (${days}) as days
      group by line_id, starts_on
      order by line_id, starts_on
    ), updated as (
      update cycle_usage as total set
        last_usage_on = greatest(total.last_usage_on, more.last_usage_on),
        data_mb = total.data_mb + more.data_mb,
        roaming_data_mb = total.roaming_data_mb + more.roaming_data_mb,
        minutes = total.minutes + more.minutes,
        sms = total.sms + more.sms
      from more
      where (total.line_id, total.starts_on) = (more.line_id, more.starts_on)
      returning total.line_id, total.starts_on
    )
    insert into cycle_usage select * from more where (line_id, starts_on) not in (table updated)
  `.execute(tx);
}

/** Counts these lines' totals again from their days, after their cycles have moved. */
export async function recountCycles(tx: Tx, lineIds: string[]): Promise<void> {
  if (lineIds.length === 0) return;
  await sql`delete from cycle_usage where line_id = any(${lineIds})`.execute(tx);
  await addToCycleTotals(
    tx,
    sql`
      select daily_usage.*, cycle_start_on(cycle_start, date) as starts_on
      from daily_usage join lines on lines.id = daily_usage.line_id
      where lines.id = any(${lineIds})
    `,
  );
}
