import { paymentFailures } from '@telecom/contract/features/top-ups/rules';
import type { Updateable } from 'kysely';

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

  const { id, lineId, companyId, amountCents, requestedBy, failureReason } = topUp;
  const hadFailed = paymentFailures.some((reason) => reason === failureReason);
  if (state.status === 'succeeded' && (hadFailed || state.amountCents !== amountCents)) {
    log.error({ topUpId: id }, 'the gateway contradicts a top-up');
    return;
  }

  await db.transaction().execute(async (tx) => {
    const wasPending = await tx
      .updateTable('topUps')
      .set(columnsFor(state))
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returning('approvalUrl')
      .executeTakeFirst();
    if (!wasPending) return;
    if (state.status !== 'pending' || wasPending.approvalUrl !== topUp.approvalUrl) {
      await announceLine(tx, lineId);
    }
    if (state.status !== 'succeeded') return;

    // The order locks the line before its hold, as the feed does, so the two cannot deadlock.
    const line = { id: lineId, companyId };
    await placeOrder(context, tx, { type: 'credit', line, targetId: id, amountCents, requestedBy });
    await holdCredit(tx, lineId);
  });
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
