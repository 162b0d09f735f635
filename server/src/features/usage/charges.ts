import type { Cycle } from '@telecom/contract/features/usage/schemas';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { date } from '../feed/fields.ts';
import { requireLine, type ScopedLine } from '../lines/require-line.ts';
import { cycleOf, visibleIn } from './cycles.ts';

const sortKey = z.tuple([date, billingId]);

export async function listCharges(
  { db, clock }: Context,
  { caller, params, query }: Request<'listCharges'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const cycle = await cycleOf(db, line, todayInRome(clock), query.month);
  let charges = db
    .selectFrom('charges')
    .where(visibleIn(line, cycle))
    .select(['id', 'date', 'description', 'amountCents'])
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);

  if (query.cursor) {
    const [day, id] = readCursor(query.cursor, sortKey);
    charges = charges.where(sql<boolean>`(date, id) < (${day}, ${id})`);
  }
  return toPage(await charges.execute(), query.limit, (charge) => [charge.date, charge.id]);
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
