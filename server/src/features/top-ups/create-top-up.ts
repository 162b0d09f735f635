import type { Card } from '@telecom/contract/features/top-ups/card';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { found, Refusal } from '../../http/refusal.ts';
import {
  requireActive,
  requireLine,
  requirePrepaid,
  type ScopedLine,
} from '../lines/require-line.ts';
import { visibleTopUps } from './read-top-ups.ts';
import { settleTopUp } from './settle.ts';

type Attempt = Request<'createTopUp'>;

export async function createTopUp(context: Context, attempt: Attempt) {
  const { db } = context;
  const { caller, params, body } = attempt;
  const line = await requireLine(db, caller, params.lineId);
  if (!(await topUpWithKey(db, attempt))) await pay(context, line, attempt);

  const { id, lineId, amountCents } = found(await topUpWithKey(db, attempt));
  if (lineId !== line.id || amountCents !== body.amountCents) {
    throw new Refusal('idempotencyKeyReused');
  }
  return found(await visibleTopUps(db, caller).where('topUps.id', '=', id).executeTakeFirst());
}

function topUpWithKey(db: Db, { caller, headers }: Attempt) {
  return db
    .selectFrom('topUps')
    .where('requestedBy', '=', caller.userId)
    .where('idempotencyKey', '=', headers['idempotency-key'])
    .select(['id', 'lineId', 'amountCents'])
    .executeTakeFirst();
}

/** The pending row is committed before the charge, so no payment can exist without its top-up. */
async function pay(context: Context, line: ScopedLine, { caller, headers, body }: Attempt) {
  const { db, clock, limiter } = context;
  requirePrepaid(line);
  requireActive(line);
  await limiter.take('topUpsPerUser', caller.userId);

  const sessionId = await openSession(context, body.amountCents);
  const stored = await db
    .insertInto('topUps')
    .values({
      companyId: line.companyId,
      lineId: line.id,
      amountCents: body.amountCents,
      channel: 'app',
      status: 'pending',
      createdAt: clock.now(),
      requestedBy: caller.userId,
      idempotencyKey: headers['idempotency-key'],
      sessionId,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['requestedBy', 'idempotencyKey'])
        .where('requestedBy', 'is not', null)
        .doNothing(),
    )
    .returning('id')
    .executeTakeFirst();
  // Of two taps at once, only the one that stored the row charges. The other's session expires.
  if (stored) await charge(context, { topUpId: stored.id, sessionId }, body.method);
}

async function openSession({ operator, log }: Context, amountCents: number): Promise<string> {
  try {
    return (await operator.payments.createSession(amountCents)).sessionId;
  } catch (err) {
    log.error({ err }, 'the gateway opened no session');
    throw new Refusal('unavailable');
  }
}

/** After any error the top-up stays pending, for the callback or the sweep to settle. */
async function charge(
  context: Context,
  { topUpId, sessionId }: { topUpId: string; sessionId: string },
  card: Card,
) {
  try {
    const state = await context.operator.payments.charge(sessionId, card);
    await settleTopUp(context, { sessionId, state });
  } catch {
    // The error stays out of the log, since its message may quote the card.
    context.log.warn({ topUpId }, 'the outcome of a charge is unknown');
  }
}
