// Alerts to managers about what holds now, for the companies that `companyIds` selects.
import { dayInRome } from '@telecom/contract/calendar';
import { POOL_LOW_PERCENT } from '@telecom/contract/features/company/rules';
import type { NotificationType } from '@telecom/contract/features/notifications/rules';
import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { isOverdueOn, isOwed } from '../invoices/status.ts';
import { joinManagersOf, raise, rearm } from './raise.ts';

type Sql = RawBuilder<unknown>;

/** For a query on `notifications`: whether it would be raised again if it were removed. */
export const stillHoldsOn = (today: string) => sql<boolean>`
  case
    when type in ('invalidPayment', 'poolLow', 'poolExhausted') then occasion is not null
    when type = 'overdueInvoice' then exists (select from invoices where id = ref_id and ${isOwed})
    when type = 'promotion' then exists (
      select from promotions where id = ref_id and valid_until >= ${today}
    )
    else false
  end
`;

export function raiseOverdueInvoices(tx: Tx, now: Date, companyIds: Sql) {
  return raise(tx, now, {
    type: 'overdueInvoice',
    rows: sql`
      select
        users.id as user_id,
        invoices.id as occasion,
        invoices.id as ref_id,
        jsonb_build_object('number', number, 'amountCents', amount_cents, 'dueAt', due_at) as facts
      from invoices ${joinManagersOf('invoices')}
      where invoices.company_id in (${companyIds}) and ${isOverdueOn(dayInRome(now))}
    `,
  });
}

/** Only those reserved for a company: one that is open to all is on Home, and is no news. */
export function raisePromotions(tx: Tx, now: Date, companyIds: Sql) {
  return raise(tx, now, {
    type: 'promotion',
    rows: sql`
      select
        users.id as user_id,
        promotions.id as occasion,
        promotions.id as ref_id,
        jsonb_build_object('title', title, 'validUntil', valid_until) as facts
      from promotions ${joinManagersOf('promotions')}
      where promotions.company_id in (${companyIds}) and valid_until >= ${dayInRome(now)}
    `,
  });
}

export function raiseInvalidPayments(tx: Tx, now: Date, companyIds: Sql) {
  return raiseOrRearm(tx, now, {
    type: 'invalidPayment',
    states: sql`select * from payment_methods where company_id in (${companyIds})`,
    holds: sql`not valid`,
    hasCleared: sql`valid`,
    facts: sql`jsonb_build_object()`,
  });
}

export async function raisePoolAlerts(tx: Tx, now: Date, companyIds: Sql) {
  const isLow = sql`(total_mb > 0 and 100 * used_mb >= ${POOL_LOW_PERCENT} * total_mb)`;
  const isExhausted = sql`(total_mb > 0 and used_mb >= total_mb)`;
  const pools = {
    states: sql`select * from shared_pools where company_id in (${companyIds})`,
    facts: sql`jsonb_build_object('used', used_mb, 'total', total_mb)`,
  };
  await raiseOrRearm(tx, now, {
    ...pools,
    type: 'poolLow',
    holds: sql`${isLow} and not ${isExhausted}`,
    hasCleared: sql`not ${isLow}`,
  });
  await raiseOrRearm(tx, now, {
    ...pools,
    type: 'poolExhausted',
    holds: isExhausted,
    hasCleared: sql`not ${isExhausted}`,
  });
}

/** A condition that can end and come back. `states` selects one row for each company. */
interface Recurring extends Record<'states' | 'holds' | 'hasCleared' | 'facts', Sql> {
  type: NotificationType;
}

async function raiseOrRearm(tx: Tx, now: Date, condition: Recurring) {
  const { type, states, holds, hasCleared, facts } = condition;
  await rearm(tx, type, sql`select company_id from (${states}) as state where ${hasCleared}`);
  await raise(tx, now, {
    type,
    rows: sql`
      select
        users.id as user_id,
        state.company_id as occasion,
        state.company_id as ref_id,
        ${facts} as facts
      from (${states}) as state ${joinManagersOf('state')}
      where ${holds}
    `,
  });
}
