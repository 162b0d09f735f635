import { exceededBy } from '@telecom/contract/features/offers/rules';
import type { UsageAmounts } from '@telecom/contract/features/usage/schemas';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Allowances } from '../../db/tables/billing-mirror.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine, type ScopedLine } from '../lines/require-line.ts';
import { isAlternative, obstacleToAnyOffer } from './eligibility.ts';
import { planOn } from './plan.ts';
import { requireEligible } from './require-eligible.ts';

const CLOSED_CYCLES = 3;

export async function compareOffers(
  { db, clock }: Context,
  { caller, params }: Request<'compareOffers'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  await requireEligible(db, line, obstacleToAnyOffer);
  const today = todayInRome(clock);
  const [current, { hasClosedCycle, ...peakUsage }, offers] = await Promise.all([
    db.selectFrom('offers').where('id', '=', line.offerId).selectAll().executeTakeFirstOrThrow(),
    recentUsage(db, line, today),
    alternativesFor(db, line, today),
  ]);

  const alternatives = offers.map(({ withOptions, ...offer }) => ({
    ...offer,
    tooSmallFor: exceededBy(withOptions, peakUsage),
  }));
  return { current, peakUsage, hasClosedCycle, alternatives };
}

export function alternativesFor(db: Db, line: ScopedLine, today: string) {
  return db
    .selectFrom('lines')
    .where('lines.id', '=', line.id)
    .innerJoin('offers', (join) => join.on(isAlternative))
    .crossJoinLateral(planOn(sql`${today}::date`))
    .selectAll('offers')
    .select('plan.monthlyFeeCents as totalFeeCents')
    .select(
      sql<Allowances>`json_build_object(
        'dataMb', plan.data_mb,
        'roamingDataMb', plan.roaming_data_mb,
        'minutes', plan.minutes,
        'sms', plan.sms
      )`.as('withOptions'),
    )
    .orderBy('offers.monthlyFeeCents')
    .orderBy('offers.id')
    .execute();
}

/** Cycles from before the caller's history began are someone else's habits. */
async function recentUsage(db: Db, line: ScopedLine, today: string) {
  const thisCycle = sql`cycle_start_on(${line.cycleStart}, ${today})`;
  const { rows } = await sql<UsageAmounts & { hasClosedCycle: boolean }>`
    select
      coalesce(max(data_mb), 0) as data_mb,
      coalesce(max(roaming_data_mb), 0) as roaming_data_mb,
      coalesce(max(minutes), 0) as minutes,
      coalesce(max(sms), 0) as sms,
      coalesce(min(starts_on) < ${thisCycle}, false) as has_closed_cycle
    from cycle_usage
    where line_id = ${line.id}
      and starts_on between cycle_start_on(${line.cycleStart}, ${today}, ${-CLOSED_CYCLES})
        and ${thisCycle}
      and starts_on >= least(${line.historyFrom ?? '-infinity'}, ${thisCycle})
  `.execute(db);
  return rows[0]!;
}
