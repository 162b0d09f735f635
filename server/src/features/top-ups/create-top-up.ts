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
import { gatewayUnavailable } from './gateway-unavailable.ts';
import { visibleTopUps } from './read-top-ups.ts';
import { settleTopUp } from './settle.ts';
import { limitUnpaidTopUps } from './unpaid-limit.ts';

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
async function pay(context: Context, line: ScopedLine, attempt: Attempt) {
  const { operator, limiter, log } = context;
  const { caller, body } = attempt;
  requirePrepaid(line);
  requireActive(line);
  await limiter.take('topUpsPerUser', caller.userId);

  const { sessionId } = await operator.payments
    .createSession(body.amountCents)
    .catch(gatewayUnavailable(log));
  const topUpId = await storePending(context, attempt, { line, sessionId });
  // Of two taps at once, only the one that stored the row charges. The other's session expires.
  if (!topUpId) return;

  // After any error the top-up stays pending, for the callback or the sweep to settle.
  await operator.payments
    .charge(sessionId, body.method)
    .then(
      (state) => settleTopUp(context, { sessionId, state }),
      // The gateway's error stays out of the log, since its message may quote the card.
      () => log.warn({ topUpId }, 'the outcome of a charge is unknown'),
    )
    .catch((err: unknown) => log.error({ err, topUpId }, 'a charge could not be settled'));
}

function storePending(
  context: Context,
  { caller, headers, body }: Attempt,
  { line, sessionId }: { line: ScopedLine; sessionId: string },
) {
  const payer = { requestedBy: caller.userId, lineId: line.id };
  return context.db.transaction().execute(async (tx) => {
    const stored = await tx
      .insertInto('topUps')
      .values({
        ...payer,
        companyId: line.companyId,
        amountCents: body.amountCents,
        channel: 'app',
        status: 'pending',
        createdAt: context.clock.now(),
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
    if (stored) await limitUnpaidTopUps(context, tx, payer);
    return stored?.id;
  });
}
