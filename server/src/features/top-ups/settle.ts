import { paymentFailures } from '@telecom/contract/features/top-ups/rules';
import type { Selectable, Updateable } from 'kysely';

import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import type { PaymentNotice, PaymentState } from '../../operator/payment-provider.ts';
import { announceLine } from '../notifications/changes.ts';
import { holdCredit } from '../orders/credit.ts';
import { placeOrder } from '../orders/place-order.ts';

/**
 * The one way in which the gateway's word reaches a top-up, whether as the charge's reply, a
 * callback or the sweep's question. They come in any order and number; the first final one wins.
 */
export async function settleTopUp(context: Context, { sessionId, state }: PaymentNotice) {
  const { db, log } = context;
  const topUp = await db
    .selectFrom('topUps')
    .where('sessionId', '=', sessionId)
    .selectAll()
    .executeTakeFirst();
  // The gateway may also report the operator's other payments.
  if (!topUp) return;

  const { id, lineId, companyId, amountCents } = topUp;
  if (contradicts(state, topUp)) {
    log.error({ topUpId: id }, 'the gateway contradicts a top-up');
    return;
  }

  await db.transaction().execute(async (tx) => {
    const wasPending = await tx
      .updateTable('topUps')
      .set(columnsFor(state))
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returning(['approvalUrl', 'requestedBy'])
      .executeTakeFirst();
    if (!wasPending) return;
    if (state.status !== 'pending' || wasPending.approvalUrl !== topUp.approvalUrl) {
      await announceLine(tx, lineId);
    }
    if (state.status !== 'succeeded') return;

    // The order locks the line before its hold, as the feed does, so the two cannot deadlock.
    const line = { id: lineId, companyId };
    const { requestedBy } = wasPending;
    await placeOrder(context, tx, { type: 'credit', line, targetId: id, amountCents, requestedBy });
    await holdCredit(tx, lineId);
  });
}

function contradicts(state: PaymentState, topUp: Selectable<Tables['topUps']>): boolean {
  const wasNotPaid = paymentFailures.some((reason) => reason === topUp.failureReason);
  if (state.status === 'succeeded') return wasNotPaid || state.amountCents !== topUp.amountCents;
  return state.status === 'failed' && topUp.status !== 'pending' && !wasNotPaid;
}

function columnsFor(state: PaymentState): Updateable<Tables['topUps']> {
  const { status } = state;
  if (status === 'pending') {
    // The app opens this address, so it must be a web page's.
    return { status, approvalUrl: state.approvalUrl?.match(/^https?:\/\/.+/i)?.[0] };
  }
  const final = { status, paymentRef: state.transactionId, approvalUrl: null };
  if (status === 'succeeded') return final;
  const failureReason = paymentFailures.includes(state.reason) ? state.reason : 'declined';
  return { ...final, failureReason };
}
