import { savingKinds } from '@telecom/contract/features/savings/rules';
import { sumOf } from '@telecom/contract/money';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { inAnalysis } from '../../db/analysis.ts';
import type { Request } from '../../http/handler.ts';
import { findingsOf } from './large-fleets.ts';

export async function getSavingsTotal(
  { db, clock }: Context,
  { caller }: Request<'getSavingsTotal'>,
) {
  const sums = await inAnalysis(db, async (tx) =>
    tx
      .selectFrom(await findingsOf(tx, caller.companyId, todayInRome(clock)))
      .select(['kind', 'isKept', sql<number>`count(*)`.as('count')])
      .select(sql<number>`sum(yearly_cents)::bigint`.as('yearlyCents'))
      .groupBy(['kind', 'isKept'])
      .orderBy(sql`array_position(${savingKinds}::text[], kind)`)
      .execute(),
  );
  const kinds = sums.filter(({ isKept }) => !isKept);
  const count = sumOf(kinds, 'count');
  return {
    kinds,
    count,
    yearlyCents: sumOf(kinds, 'yearlyCents'),
    keptCount: sumOf(sums, 'count') - count,
  };
}
