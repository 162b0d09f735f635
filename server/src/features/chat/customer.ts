import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { describeUser } from '../accounts/users.ts';
import { countUnpaid } from '../invoices/count-unpaid.ts';
import { visibleLines } from '../lines/scope.ts';
import { creditShown } from '../orders/credit.ts';
import { requireThread } from './threads.ts';

export async function getChatCustomer(
  { db, clock }: Context,
  { caller, params }: Request<'getChatCustomer'>,
) {
  const { userId } = await requireThread(db, caller, params.threadId);
  const user = await describeUser(db, userId);
  const company = await db
    .selectFrom('companies')
    .where('id', '=', user.companyId)
    .select(['vatNumber', 'billingAccount'])
    .executeTakeFirstOrThrow();

  const isManager = user.role === 'manager';
  return {
    ...user,
    ...company,
    lines: isManager ? [] : await simsOf(db, { ...user, userId }),
    invoices: isManager ? await countUnpaid(db, user.companyId, todayInRome(clock)) : null,
  };
}

function simsOf(db: Db, employee: Omit<Caller, 'sessionId'>) {
  return visibleLines(db, employee)
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .select(['number', 'status', 'offers.name as offerName', creditShown.as('creditCents')])
    .orderBy('simLinks.isPrimary', 'desc')
    .orderBy('number')
    .execute();
}
