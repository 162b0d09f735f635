import type { Cycle } from '@telecom/contract/features/usage/schemas';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { date } from '../feed/fields.ts';
import { requireLine, type ScopedLine } from '../lines/require-line.ts';
import { cycleOf, visibleIn } from './cycles.ts';

export async function listCharges(
  { db, clock }: Context,
  { caller, params, query }: Request<'listCharges'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const cycle = await cycleOf(db, line, todayInRome(clock), query.month);
  const charges = db
    .selectFrom('charges')
    .where(visibleIn(line, cycle))
    .select(['id', 'date', 'description', 'amountCents']);

  return readPage(charges, query, {
    table: 'charges',
    by: { date, id: billingId },
    direction: 'desc',
  });
}

export function sumCharges(db: Db, line: ScopedLine, cycle: Cycle) {
  return db
    .selectFrom('charges')
    .where(visibleIn(line, cycle))
    .select([
      sql<number>`coalesce(sum(least(amount_cents, 0)), 0)`.as('chargedCents'),
      sql<number>`coalesce(sum(greatest(amount_cents, 0)), 0)`.as('creditedCents'),
    ])
    .executeTakeFirstOrThrow();
}
