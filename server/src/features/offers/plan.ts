import { sql, type Expression } from 'kysely';

import type { Allowances } from '../../db/tables/billing-mirror.ts';

/**
 * A line's offer plus the options active on `day`, as one row. It is for a lateral join in a query
 * that already has `lines` and `offers`.
 */
export function planOn(day: Expression<string>) {
  return sql<Allowances & { monthlyFeeCents: number }>`(
    select
      offers.monthly_fee_cents + coalesce(sum(options.fee_cents), 0) as monthly_fee_cents,
      ${total('dataMb')}, ${total('roamingDataMb')}, ${total('minutes')}, ${total('sms')}
    from line_options
    join options on options.id = line_options.option_id
    where line_options.line_id = lines.id and ${isActiveOn(day)}
  )`.as('plan');
}

function isActiveOn(day: Expression<string>) {
  return sql<boolean>`
    ${day} between line_options.active_from and coalesce(line_options.active_until, 'infinity')
  `;
}

/** Unlimited (null) if the offer or any option is. */
function total(allowance: keyof Allowances) {
  const ofOption = sql.ref(`options.${allowance}`);
  return sql`
    case when count(*) = count(${ofOption})
      then ${sql.ref(`offers.${allowance}`)} + coalesce(sum(${ofOption}), 0)
    end as ${sql.ref(allowance)}
  `;
}
