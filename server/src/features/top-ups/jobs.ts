import { sql } from 'kysely';
import pMap from 'p-map';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import type { Work } from '../../jobs/work.ts';
import { announceLine } from '../notifications/changes.ts';
import { settleTopUp } from './settle.ts';

const MOST_PER_RUN = 200;
const AT_ONCE = 5;

/** Of a row of `top_ups`: its payment is pending, or its refund is due. */
export const awaitsGateway = sql`
  channel = 'app'
  and (status = 'pending' or (failure_reason = 'creditRejected' and refunded_at is null))
`;

interface Unfinished {
  id: string;
  lineId: string;
  sessionId: string;
  status: 'pending' | 'failed';
}

/** Asks about pending payments and makes the refunds that are due. It never charges. */
const reconcileTopUps: Sweep = {
  name: 'reconcile-top-ups',
  every: '10 seconds',
  async run(context) {
    const finish = (topUp: Unfinished) =>
      (topUp.status === 'pending' ? ask : refund)(context, topUp).catch((err: unknown) =>
        context.log.warn({ err, topUpId: topUp.id }, 'a top-up could not be reconciled'),
      );
    await pMap(await takeLongestWaiting(context.db), finish, { concurrency: AT_ONCE });
  },
};

/** They take turns, so that a backlog neither floods the gateway nor starves a new payment. */
async function takeLongestWaiting(db: Db): Promise<Unfinished[]> {
  const { rows } = await sql<Unfinished>`
    update top_ups set asked_at = now()
    where id = any(array(
      select id from top_ups
      where ${awaitsGateway}
      order by asked_at nulls first
      limit ${MOST_PER_RUN}
      for update skip locked
    ))
    returning id, line_id, session_id, status
  `.execute(db);
  return rows;
}

async function ask(context: Context, { sessionId }: Unfinished) {
  const state = await context.operator.payments.statusOf(sessionId);
  await settleTopUp(context, { sessionId, state });
}

async function refund({ db, clock, operator }: Context, { id, lineId, sessionId }: Unfinished) {
  await operator.payments.refund(sessionId);
  await db.updateTable('topUps').set({ refundedAt: clock.now() }).where('id', '=', id).execute();
  await announceLine(db, lineId);
}

export const topUpWork: Work[] = [reconcileTopUps];
