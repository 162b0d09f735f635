import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';

/**
 * Adds rows shaped like `daily_usage`, with their cycle's `starts_on`, to the totals. Loads take
 * turns, so a merge is safe here, and it takes a third less time than `on conflict`.
 */
export async function addToCycleTotals(tx: Tx, days: RawBuilder<unknown>): Promise<void> {
  await sql`
    merge into cycle_usage as total
    using (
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
    ) as more on (total.line_id, total.starts_on) = (more.line_id, more.starts_on)
    when not matched then insert values (more.*)
    when matched then update set
      last_usage_on = greatest(total.last_usage_on, more.last_usage_on),
      data_mb = total.data_mb + more.data_mb,
      roaming_data_mb = total.roaming_data_mb + more.roaming_data_mb,
      minutes = total.minutes + more.minutes,
      sms = total.sms + more.sms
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
