import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import { isOverdueOn, isOwed } from './status.ts';

/** What a company has yet to pay. `unpaid` and `dueCents` include the overdue invoices. */
export function countUnpaid(db: Db, companyId: string, today: string) {
  return db
    .selectFrom('invoices')
    .where('companyId', '=', companyId)
    .where(isOwed)
    .select(({ fn }) => [
      fn.countAll<number>().as('unpaid'),
      fn.countAll<number>().filterWhere(isOverdueOn(today)).as('overdue'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('dueCents'),
    ])
    .executeTakeFirstOrThrow();
}
