import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';

/** Adds rows shaped like `daily_usage`, with their line's `cycle_start`, to their cycles' totals. */
export function addToCycleTotals(days: RawBuilder<unknown>) {
  return sql`
    insert into cycle_usage as total
      (line_id, starts_on, last_usage_on, data_mb, roaming_data_mb, minutes, sms)
    select
      line_id,
      cycle_start_on(cycle_start, date) as starts_on,
      max(date),
      sum(data_mb),
      coalesce(sum(data_mb) filter (where roaming), 0),
      sum(minutes),
      sum(sms)
    from (${days}) as days
    group by line_id, starts_on
    on conflict (line_id, starts_on) do update set
      last_usage_on = greatest(total.last_usage_on, excluded.last_usage_on),
      data_mb = total.data_mb + excluded.data_mb,
      roaming_data_mb = total.roaming_data_mb + excluded.roaming_data_mb,
      minutes = total.minutes + excluded.minutes,
      sms = total.sms + excluded.sms
  `;
}

/** Counts these lines' totals again from their days, after their cycles have moved. */
export async function recountCycles(tx: Tx, lineIds: string[]): Promise<void> {
  if (lineIds.length === 0) return;
  await sql`delete from cycle_usage where line_id = any(${lineIds})`.execute(tx);
  await addToCycleTotals(sql`
    select daily_usage.*, lines.cycle_start
    from daily_usage join lines on lines.id = daily_usage.line_id
    where lines.id = any(${lineIds})
  `).execute(tx);
}
