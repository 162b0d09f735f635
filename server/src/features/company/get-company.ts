import type { LineKind } from '@telecom/contract/features/lines/rules';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { countUnpaid } from '../invoices/count-unpaid.ts';
import { heaviestLines } from './heaviest-lines.ts';

export async function getCompany({ db, clock }: Context, { caller }: Request<'getCompany'>) {
  const { companyId } = caller;
  const today = todayInRome(clock);
  const [company, invoices, paymentMethod, pool, heaviest] = await Promise.all([
    companyWithCounts(db, companyId),
    countUnpaid(db, companyId, today),
    db
      .selectFrom('paymentMethods')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
    db.selectFrom('sharedPools').selectAll().where('companyId', '=', companyId).executeTakeFirst(),
    heaviestLines(db, caller, today),
  ]);

  const { mobileLines, fixedLines, openRequests, ...details } = company;
  return {
    ...details,
    counters: {
      mobileLines,
      fixedLines,
      unpaidInvoices: invoices.unpaid,
      overdueInvoices: invoices.overdue,
      dueCents: invoices.dueCents,
      openRequests,
    },
    sharedPool: pool?.totalMb ? { ...pool, heaviestLines: heaviest } : null,
    paymentMethod: paymentMethod ?? null,
  };
}

function companyWithCounts(db: Db, companyId: string) {
  const linesInService = (kind: LineKind) => sql<number>`(
    select coalesce(sum(lines), 0) from line_counts
    where company_id = companies.id and kind = ${kind} and status <> 'ceased'
  )`;
  const openRequests = sql<number>`(
    select count(*) from fixed_line_requests where company_id = companies.id and is_open
  )`;

  return db
    .selectFrom('companies')
    .where('id', '=', companyId)
    .select([
      'name',
      'vatNumber',
      'billingAccount',
      linesInService('mobile').as('mobileLines'),
      linesInService('fixed').as('fixedLines'),
      openRequests.as('openRequests'),
    ])
    .executeTakeFirstOrThrow();
}
