import type { CustomerOrderType } from '@telecom/contract/features/orders/rules';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { requireLine, type ScopedLine } from '../lines/require-line.ts';
import { placeOrder } from '../orders/place-order.ts';
import { ordersOf } from '../orders/read-orders.ts';
import { alternativesFor } from './compare-offers.ts';
import { obstacleToAnyOffer, obstacleToOption } from './eligibility.ts';
import { requireEligible } from './require-eligible.ts';

export async function changeOffer(
  context: Context,
  { caller, params, body }: Request<'changeOffer'>,
) {
  const line = await requireLine(context.db, caller, params.lineId);
  const order = { line, targetId: body.offerId, requestedBy: caller.userId };

  return checkAndPlace(context, { ...order, type: 'changeOffer' }, async (tx) => {
    await requireEligible(tx, line, obstacleToAnyOffer);
    const offers = await alternativesFor(tx, line, todayInRome(context.clock));
    const offer = offers.find(({ id }) => id === body.offerId);
    if (!offer) throw new Refusal('offerNotAvailable');
    requireAgreedFee(offer.monthlyFeeCents, body.feeCents);
  });
}

export async function changeOption(
  context: Context,
  { caller, params, body }: Request<'changeOption'>,
) {
  const line = await requireLine(context.db, caller, params.lineId);
  const order = { line, type: body.type, targetId: body.optionId, requestedBy: caller.userId };

  return checkAndPlace(context, order, async (tx) => {
    await requireEligible(
      tx,
      line,
      obstacleToOption(caller.role, body, todayInRome(context.clock)),
    );
    const option = await tx
      .selectFrom('options')
      .where('id', '=', body.optionId)
      .select('feeCents')
      .executeTakeFirst();
    if (!option) throw new Refusal('optionNotAvailable');
    if (body.type === 'addOption') requireAgreedFee(option.feeCents, body.feeCents);
  });
}

interface PlanOrder {
  line: ScopedLine;
  type: CustomerOrderType;
  targetId: string;
  requestedBy: string;
}

function checkAndPlace(context: Context, order: PlanOrder, check: (tx: Tx) => Promise<void>) {
  return context.db.transaction().execute(async (tx) => {
    // If billing confirmed the first order between the check and the insert, a repeat would be new.
    await tx
      .selectFrom('orders')
      .where('lineId', '=', order.line.id)
      .where('targetId', '=', order.targetId)
      .where('status', '=', 'pending')
      .select('id')
      .forUpdate()
      .execute();
    await check(tx);
    const id = await placeOrder(context, tx, order);
    return ordersOf(tx, order.line).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

function requireAgreedFee(feeCents: number, agreedCents = feeCents): void {
  if (feeCents !== agreedCents) throw new Refusal('feeChanged');
}
