import { phoneNumber } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { date, quantity } from '../feed/fields.ts';
import { defineKind, type Storing } from '../feed/kind.ts';
import { addToCycleTotals } from './totals.ts';

const heldThatDay = sql`line_numbers.number = staged.line and line_numbers.period @> staged.date`;

export const usage = defineKind({
  table: 'dailyUsage',
  key: ['line', 'date', 'roaming'],
  record: z.object({
    line: phoneNumber,
    date,
    roaming: z.boolean(),
    dataMb: quantity,
    minutes: quantity,
    sms: quantity,
  }),
  stagedOnly: ['line'],
  checks: [
    {
      field: 'line',
      reason: 'is not the number of any known line on that date',
      rejects: sql`not exists (select from line_numbers where ${heldThatDay})`,
    },
  ],
  store,
});

/** Stores the days that are new or different, and moves each cycle's totals by the difference. */
async function store({ tx }: Storing): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    with incoming as (
      select distinct on (line_id, date, roaming)
        line_id, date, roaming, data_mb, minutes, sms
      from staged join line_numbers on ${heldThatDay}
      order by line_id, date, roaming, ordinal desc
    ), changed as (
      select
        incoming.*,
        stored.line_id is null as is_new,
        incoming.data_mb - coalesce(stored.data_mb, 0) as more_data_mb,
        incoming.minutes - coalesce(stored.minutes, 0) as more_minutes,
        incoming.sms - coalesce(stored.sms, 0) as more_sms
      from incoming
      left join daily_usage as stored using (line_id, date, roaming)
      where (stored.data_mb, stored.minutes, stored.sms)
        is distinct from (incoming.data_mb, incoming.minutes, incoming.sms)
    ), inserted as (
      insert into daily_usage (line_id, date, roaming, data_mb, minutes, sms)
      select line_id, date, roaming, data_mb, minutes, sms from changed where is_new
    ), corrected as (
      update daily_usage as stored
      set data_mb = changed.data_mb, minutes = changed.minutes, sms = changed.sms
      from changed
      where not is_new
        and (stored.line_id, stored.date, stored.roaming)
          = (changed.line_id, changed.date, changed.roaming)
    ), totalled as (
      ${addToCycleTotals(sql`
        select
          line_id, date, roaming, cycle_start,
          more_data_mb as data_mb, more_minutes as minutes, more_sms as sms
        from changed join lines on lines.id = changed.line_id
      `)}
    )
    select count(*) from changed
  `.execute(tx);
  return rows[0]!.count;
}
