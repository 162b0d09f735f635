// Which lines qualify for a change. These are expressions for a query on `lines`, so the same rule
// judges one line or a whole fleet. An obstacle is the code of the refusal, or null.
import type { ErrorCode } from '@telecom/contract/errors';
import { optionOrderTypes, type OptionOrderType } from '@telecom/contract/features/offers/rules';
import type { Role } from '@telecom/contract/route';
import { sql, type Expression } from 'kysely';

type Conditions = { [Code in ErrorCode]?: Expression<unknown> };

const isNotPrepaid = sql`lines.sim_type is distinct from 'prepaidBusiness'`;
const isNotActive = sql`lines.status <> 'active'`;

export const obstacleToAnyOffer = firstOf({
  simNotEligible: isNotPrepaid,
  lineNotActive: isNotActive,
});

/** Joins `lines` to the `offers` that each may move to. */
export const isAlternative = sql<boolean>`
  offers.eligible_sim_types ? lines.sim_type and offers.id <> lines.offer_id
`;

export function obstacleToAnyOption(role: Role) {
  return firstOf(lineConditions(role));
}

interface OptionChange {
  type: OptionOrderType;
  optionId: string;
}

/** A pending order for the very same change is an obstacle only with `refusesRepeat`. */
export function obstacleToOption(
  role: Role,
  { type, optionId }: OptionChange,
  today: string,
  { refusesRepeat = false } = {},
) {
  const inTheWay = optionOrderTypes.filter((pending) => refusesRepeat || pending !== type);
  const hasIt = sql`exists (
    select from line_options where line_id = lines.id and option_id = ${optionId} and ${isHeld(today)}
  )`;
  return firstOf({
    ...lineConditions(role),
    otherOrderPending: sql`exists (
      select from orders
      where line_id = lines.id and orders.status = 'pending' and target_id = ${optionId}
        and type = any(${inTheWay})
    )`,
    ...(type === 'addOption'
      ? { optionAlreadyActive: hasIt }
      : { optionNotActive: sql`not ${hasIt}` }),
  });
}

/** Whether a row of `line_options` is active today, or due to start. */
export function isHeld(today: string) {
  return sql<boolean>`coalesce(line_options.active_until, 'infinity') >= ${today}`;
}

function lineConditions(role: Role): Conditions {
  return {
    lineNotMobile: sql`lines.kind <> 'mobile'`,
    ...(role !== 'manager' && { simNotEligible: isNotPrepaid }),
    lineNotActive: isNotActive,
  };
}

function firstOf(conditions: Conditions) {
  const cases = Object.entries(conditions).map(
    ([code, holds]) => sql`when ${holds} then ${sql.lit(code)}`,
  );
  return sql<ErrorCode | null>`case ${sql.join(cases, sql` `)} end`;
}
