// A line is billing's id. Its number can move to another line, so each has it for a period.
import { sql } from 'kysely';

import { todayInRome, type Clock } from '../../clock.ts';
import type { Db, Tx } from '../../db/database.ts';

/** The mobile line that has this number now, if one does. */
export function mobileLineWithNumber(db: Db, clock: Clock, number: string) {
  // Its latest line in service, unless billing has given that one a day that is still to come.
  const holder = sql<string>`(
    select line_id
    from line_numbers as held
    join lines on lines.id = held.line_id and lines.number = held.number
    where held.number = ${number} and lines.status <> 'ceased'
    order by since_is_stated and since > ${todayInRome(clock)}, since desc, arrival desc
    limit 1
  )`;
  // A statement that has waited for the line's lock checks only these conditions again.
  return db
    .selectFrom('lines')
    .where('lines.id', '=', holder)
    .where('lines.number', '=', number)
    .where('lines.kind', '=', 'mobile')
    .where('lines.status', '<>', 'ceased');
}

/** Ask before the staged lines are stored. */
export async function numbersBeingLeft(tx: Tx): Promise<string[]> {
  const { rows } = await sql<{ number: string }>`
    select distinct lines.number from staged join lines using (id) where staged.number <> lines.number
  `.execute(tx);
  return rows.map((row) => row.number);
}

/** Gives the lines that gained or lost days of usage by it. */
export async function trackStagedNumbers(tx: Tx, leftNumbers: string[]): Promise<string[]> {
  await recordFirstDays(tx);
  await divideIntoPeriods(tx, leftNumbers);
  return moveEarlyUsage(tx);
}

/**
 * Billing may state a line's first day with a number. Otherwise it is the first `cycleStart` seen,
 * or the day after an earlier line last used the number, if that is later.
 */
async function recordFirstDays(tx: Tx) {
  await sql`
    insert into line_numbers as known (number, line_id, since, since_is_stated, period)
    select
      number,
      id,
      coalesce(number_since, last_use.date + 1, cycle_start),
      number_since is not null,
      -- Already right for a number's only line, which spares most rows a second write.
      daterange(number_since, null)
    from (select distinct on (number, id) * from staged order by number, id, ordinal desc) as line
    left join lateral (
      select max(used.date) as date
      from line_numbers as earlier, lateral (
        select date from daily_usage where line_id = earlier.line_id
        union all
        select last_usage_on from archived_cycles where line_id = earlier.line_id
      ) as used
      where earlier.number = line.number
        and earlier.line_id <> line.id
        and earlier.period @> used.date
        and used.date >= line.cycle_start
        and line.status <> 'ceased'
    ) as last_use on true
    order by ordinal
    on conflict (number, line_id) do update set since = excluded.since, since_is_stated = true
      where excluded.since_is_stated and not (known.since_is_stated and known.since = excluded.since)
  `.execute(tx);
}

/**
 * Each line has a number until the next one takes it, or until its stated first day with another.
 * A line still in service comes last. The first also takes any earlier day, unless billing stated
 * when it began.
 */
async function divideIntoPeriods(tx: Tx, leftNumbers: string[]) {
  await sql`
    with turns as (
      select
        held.number,
        held.line_id,
        case when since_is_stated or row_number() over in_turn > 1 then since end as first_day,
        least(
          min(since) over (in_turn rows between 1 following and unbounded following),
          case when lines.number <> held.number and number_since >= since then number_since end
        ) as lost_on
      from line_numbers as held
      join lines on lines.id = held.line_id
      where held.number in (select number from staged union all select unnest(${leftNumbers}::text[]))
      window in_turn as (
        partition by held.number
        order by lines.status <> 'ceased' and lines.number = held.number, since, arrival
      )
    ), periods as (
      select
        number,
        line_id,
        case when first_day > lost_on then 'empty' else daterange(first_day, lost_on) end as period
      from turns
    )
    update line_numbers as held set period = periods.period
    from periods
    where (held.number, held.line_id) = (periods.number, periods.line_id)
      and held.period <> periods.period
  `.execute(tx);
}

/** Usage that came before its line's record was stored on the line that had the number before. */
async function moveEarlyUsage(tx: Tx): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with takeovers as materialized (
      select earlier.line_id as giver, taker.line_id as taker, taker.period
      from line_numbers as taker
      join line_numbers as earlier on earlier.number = taker.number and earlier.line_id <> taker.line_id
      -- A line that has moved on to another number has usage of its own on those days.
      join lines on lines.id = earlier.line_id and lines.number = earlier.number
      where taker.since_is_stated and earlier.since < taker.since
        and taker.number in (select number from staged where number_since is not null)
    ), taken as (
      delete from daily_usage using takeovers
      where line_id = giver and period @> date
      returning *
    ), given as (
      insert into daily_usage (line_id, date, roaming, data_mb, minutes, sms)
      select taker, date, roaming, data_mb, minutes, sms from taken
      on conflict do nothing
    )
    select distinct unnest(array[giver, taker]) as id from taken
  `.execute(tx);
  return rows.map((row) => row.id);
}
