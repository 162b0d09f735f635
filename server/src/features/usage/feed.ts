import { billingId, phoneNumber } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { date, name, quantity, signedCents } from '../feed/fields.ts';
import { defineKind, known, type Check, type Storing } from '../feed/kind.ts';
import { addToCycleTotals } from './totals.ts';

const heldThatDay = sql`line_numbers.number = staged.line and line_numbers.period @> staged.date`;

const unknownNumber: Check = {
  field: 'line',
  reason: 'is not the number of any known line on that date',
  rejects: sql`not exists (select from line_numbers where ${heldThatDay})`,
};

const usage = defineKind({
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
  store,
});

/**
 * Stores the days that are new or different, and moves each cycle's totals by the difference.
 * It leaves a row for each such day in `changed_usage`, for what reacts to the load.
 */
async function store({ tx, reject }: Storing): Promise<number> {
  await sql`
    create temporary table changed_usage
      (line_id text collate "C", company_id text collate "C", roaming boolean)
    on commit drop
  `.execute(tx);
  const { rows } = await sql<{ changed: number; unmatched: number }>`
    with matched as (
      select staged.*, line_id from staged join line_numbers on ${heldThatDay}
    ), incoming as (
      select distinct on (line_id, date, roaming)
        line_id, date, roaming, data_mb, minutes, sms
      from matched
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
    ), differences as (
      select
        line_id, company_id, date, roaming, cycle_start,
        more_data_mb as data_mb, more_minutes as minutes, more_sms as sms
      from changed join lines on lines.id = changed.line_id
    ), totalled as (
      ${addToCycleTotals(sql`table differences`)}
    ), noted as (
      insert into changed_usage select line_id, company_id, roaming from differences
    )
    select
      (select count(*) from changed) as changed,
      (select count(*) from staged) - (select count(*) from matched) as unmatched
  `.execute(tx);

  // Checking beforehand would look every number up twice.
  const { changed, unmatched } = rows[0]!;
  if (unmatched > 0) await reject(unknownNumber);
  return changed;
}

const charges = defineKind({
  table: 'charges',
  key: ['id'],
  record: z.object({
    id: billingId,
    lineId: billingId,
    date,
    description: name,
    amountCents: signedCents,
  }),
  checks: [known('lineId', 'lines')],
});

export const usageKinds = { usage, charges };
