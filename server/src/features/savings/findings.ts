// What a company pays for in vain. All the findings of a line can be acted on together.
import { allowanceNames, type AllowanceName } from '@telecom/contract/features/offers/rules';
import type { SavingKind } from '@telecom/contract/features/savings/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';

import { isAlternative } from '../offers/eligibility.ts';
import { establishedSims, fullCycles, hasNoHole, reportedDays } from './evidence.ts';

export interface Finding {
  kind: SavingKind;
  lineId: string;
  /** Empty unless the finding is about an option. */
  optionId: string;
  cheaperOfferId: string | null;
  yearlyCents: number;
}

export function judgeFleet(companyId: string, day: string) {
  const today = sql<string>`${day}::date`;
  return sql<Finding>`(
    with fleet as materialized (${establishedSims(companyId, today)}),
    reported_days as materialized (${reportedDays(companyId, today)}),
    found as materialized (${idleLines(today)} union all ${oversizedPlans}),
    complete as materialized (
      select id from (select distinct line_id as id, cycle_start from found offset 0) as lines
      where ${hasNoHole(today)}
    )
    select line_id, kind, option_id, cheaper_offer_id, 12 * monthly_cents::bigint as yearly_cents
    from found
    where monthly_cents > 0 and (line_id in (table complete)) is true
  )`;
}

/** An option that is already due to end leaves nothing to save, and nothing to count on. */
const lastingOptions = sql`
  line_options join options
    on options.id = option_id and line_id = lines.id and active_until is null
`;

/**
 * Zeros prove that a SIM was not used. Silence does so only where billing reported the company's
 * other SIMs through each cycle, and shows no habit of sending zeros for an idle one.
 */
function idleLines(today: Expression<string>) {
  return sql`
    select
      'idleLine' as kind, lines.id as line_id, cycle_start,
      '' as option_id, null as cheaper_offer_id,
      monthly_fee_cents + (select coalesce(sum(fee_cents), 0) from ${lastingOptions})
        as monthly_cents
    from fleet as lines
    join offers on offers.id = lines.offer_id
    where case
      when not is_silent then is_reported and is_unused
      when exists (select from fleet where is_reported and is_unused) then false
      else not exists (
        select from ${fullCycles(today)} as cycle
        where not exists (select from reported_days where day between starts_on and ends_on)
      )
    end
  `;
}

type Column = (table: string) => RawBuilder<unknown>;

/** The same SQL for data, data abroad, minutes and SMS. */
function eachAllowance(separator: string, write: (of: Column, name: AllowanceName) => unknown) {
  const parts = allowanceNames.map((name) => write((table) => sql.ref(`${table}.${name}`), name));
  return sql.join(parts, sql.raw(` ${separator} `));
}

/** Unlimited becomes infinity, which adds up and compares like any other allowance. */
const amount = (allowance: RawBuilder<unknown>) => sql`coalesce(${allowance}::float8, 'infinity')`;

/**
 * Usage fills the offer first, then the options from the cheapest. An option is needed if any of
 * it was reached. One with no allowance, or that started during the cycles, cannot be judged.
 */
const judgedOptions = sql`
  select
    options.*,
    ${eachAllowance(
      'or',
      (of) => sql`
        ${amount(of('options'))} > 0 and ${of('lines')}
          > ${amount(of('own'))} + coalesce(sum(${amount(of('options'))}) over cheaper, 0)
      `,
    )} as is_needed
  from ${lastingOptions}
  where active_from <= first_day
    and (${eachAllowance('or', (of) => sql`${amount(of('options'))} > 0`)})
  window cheaper as (order by fee_cents, options.id rows unbounded preceding exclude current row)
`;

/** The cheaper offer leans only on the options that stay, so no euro is counted twice. */
const oversizedPlans = sql`
  select saving.kind, lines.id, cycle_start, saving.option_id, saving.offer_id, saving.cents
  from fleet as lines
  join offers as own on own.id = lines.offer_id
  cross join lateral (
    select
      array_agg(id) filter (where not is_needed) as unused_ids,
      array_agg(fee_cents) filter (where not is_needed) as unused_fees,
      ${eachAllowance(
        ',',
        (of, name) => sql`
          coalesce(sum(${amount(of('judged'))}) filter (where is_needed), 0) as ${sql.ref(name)}
        `,
      )}
    from (${judgedOptions}) as judged
  ) as extras
  cross join lateral (
    select 'unusedOption' as kind, option_id, null as offer_id, cents
    from unnest(unused_ids, unused_fees) as unused (option_id, cents)
    union all (
      select 'cheaperOffer', '', offers.id, own.monthly_fee_cents - offers.monthly_fee_cents
      from offers
      where offers.monthly_fee_cents < own.monthly_fee_cents and ${isAlternative}
        and ${eachAllowance('and', (of) => sql`${of('lines')} <= ${amount(of('offers'))} + ${of('extras')}`)}
      order by offers.monthly_fee_cents, offers.id
      limit 1
    )
  ) as saving
  where is_reported and was_used
`;
