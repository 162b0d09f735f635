// Which lines can be judged, and what they used. The rules are explained in docs/feed.md.
import { allowanceNames } from '@telecom/contract/features/offers/rules';
import { sql, type Expression } from 'kysely';

const FULL_CYCLES = sql.lit(3);

/** Cycles differ by three days at most, so a larger gap in reported days is a hole in the feed. */
const MOST_DAYS_FEWER = 7;

type Day = Expression<string>;

/** For a query on `lines`: a row for each of its last full cycles. */
export function fullCycles(today: Day) {
  return sql`(
    select
      cycle_start_on(lines.cycle_start, ${today}, -back) as starts_on,
      cycle_start_on(lines.cycle_start, ${today}, 1 - back) - 1 as ends_on
    from generate_series(1, ${FULL_CYCLES}) as back
  )`;
}

/**
 * The company's active SIMs that are not new, each with the most that it used of each allowance in
 * one cycle. The open cycle counts toward that: it cannot prove a saving, but it can disprove one.
 */
export function establishedSims(companyId: string, today: Day) {
  const peaks = allowanceNames.map(
    (name) => sql`coalesce(max(${sql.ref(name)}), 0) as ${sql.ref(name)}`,
  );
  return sql`
    with active as materialized (
      select
        *,
        cycle_start_on(cycle_start, ${today}, -${FULL_CYCLES}) as first_day,
        cycle_start_on(cycle_start, ${today}) as open_from
      from lines
      where company_id = ${companyId} and kind = 'mobile' and status = 'active'
    )
    select lines.id, number, sim_type, status, offer_id, cycle_start, first_day, used.*
    from active as lines, lateral (
      select
        count(*) filter (where starts_on < open_from) = ${FULL_CYCLES} as is_reported,
        count(*) = 0 as is_silent,
        count(*) filter (where data_mb + minutes + sms > 0) = 0 as is_unused,
        count(*) filter (where data_mb + minutes + sms > 0 and starts_on < open_from) > 0 as was_used,
        ${sql.join(peaks)}
      from cycle_usage
      where line_id = lines.id and starts_on between first_day and open_from
    ) as used
    where ${wasInServiceOnFirstDay} and coalesce(company_since, first_day) <= first_day
  `;
}

/** Billing may move `cycleStart` on at each renewal, so the first one seen counts too. */
const wasInServiceOnFirstDay = sql`(
  coalesce(
    (select activated_at from sims where line_id = lines.id),
    number_since,
    case when cycle_start <= first_day then cycle_start end,
    (select since from line_numbers where (number, line_id) = (lines.number, lines.id))
  ) <= first_day
  or (select min(date) from daily_usage where line_id = lines.id) <= first_day
)`;

/** Days on which billing is known to have reported the usage of some line of the company. */
export function reportedDays(companyId: string, today: Day) {
  return sql`
    select distinct unnest(array(
      select last_usage_on from cycle_usage
      where line_id = lines.id and starts_on >= months_after(${today}, -${FULL_CYCLES} - 2)
    )) as day
    from lines
    where company_id = ${companyId} and kind = 'mobile'
  `;
}

/** For a query on `lines`: whether billing reported about as many days in each of its cycles. */
export function hasNoHole(today: Day) {
  return sql`(
    select max(days) - min(days) <= ${MOST_DAYS_FEWER}
    from ${fullCycles(today)} as cycle, lateral (
      select count(distinct date) as days
      from daily_usage
      where line_id = lines.id and date between starts_on and ends_on
    ) as reported
  )`;
}
