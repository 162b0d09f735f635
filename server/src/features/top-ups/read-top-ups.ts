import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import { startOfDay } from '../../db/start-of-day.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { instant, readPage } from '../../http/paging.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { requireLine } from '../lines/require-line.ts';
import { historyFrom, visibleLines } from '../lines/scope.ts';

/** The top-ups that the caller may see, in the shape of the contract's `topUp`. */
export function visibleTopUps(db: Db, caller: Caller) {
  // The limit keeps this a look-up for each top-up. As a plain join, PostgreSQL pairs all the lines
  // of a small company with all its top-ups.
  const line = visibleLines(db, caller)
    .where('lines.id', '=', sql.ref<string>('topUps.lineId'))
    .select(['lines.number as lineNumber', historyFrom])
    .limit(1);

  return db
    .selectFrom('topUps')
    .crossJoinLateral(line.as('line'))
    .where('topUps.companyId', '=', caller.companyId)
    .where('topUps.createdAt', '>=', startOfDay(sql.ref('line.historyFrom')))
    .select(['id', 'lineId', 'lineNumber', 'status', 'createdAt', 'refundedAt'])
    .select(['amountCents', 'channel', 'failureReason', 'paymentRef'])
    .select(holderNameOf(sql.ref('topUps.lineId'), caller.companyId).as('holderName'))
    .select(
      sql<string | null>`
        case when requested_by = ${caller.userId} then approval_url end
      `.as('approvalUrl'),
    );
}

type Filter = Request<'listTopUps'>['query'] & { lineId?: string };

export async function listTopUps(db: Db, caller: Caller, filter: Filter) {
  const { lineId, status, channel, attempt } = filter;
  let topUps = visibleTopUps(db, caller);
  if (lineId) {
    const line = await requireLine(db, caller, lineId);
    topUps = topUps.where('topUps.lineId', '=', line.id);
  }
  if (status) topUps = topUps.where('topUps.status', '=', status);
  if (channel) topUps = topUps.where('channel', '=', channel);
  if (attempt)
    topUps = topUps.where((eb) => eb.and({ requestedBy: caller.userId, idempotencyKey: attempt }));
  return readPage(topUps, filter, {
    table: 'topUps',
    by: { createdAt: instant, id: billingId },
    direction: 'desc',
  });
}
