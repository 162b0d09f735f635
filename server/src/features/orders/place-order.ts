import { randomUUID } from 'node:crypto';

import type { CustomerOrderType, OrderType } from '@telecom/contract/features/orders/rules';

import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import { enqueue } from '../../jobs/job.ts';
import { submitOrder } from './jobs.ts';

type NewOrder = {
  line: { id: string; companyId: string };
  targetId: string;
  /** The user who asked for it. */
  requestedBy: string | null;
} & ({ type: CustomerOrderType } | { type: 'credit'; amountCents: number });

/** A line has one pending order for each subject. */
const subjects: Record<OrderType, (targetId: string) => string> = {
  credit: (topUpId) => `credit ${topUpId}`,
  changeOffer: () => 'offer',
  addOption: (optionId) => `option ${optionId}`,
  removeOption: (optionId) => `option ${optionId}`,
  blockSim: () => 'sim',
  unblockSim: () => 'sim',
  replaceSim: () => 'sim',
};

/**
 * Stores an order with the job that submits it, and gives its id. A repeat of a pending order gives
 * that order's id, and one that contradicts it is refused.
 */
export async function placeOrder(context: Context, tx: Tx, { line, ...order }: NewOrder) {
  const id = randomUUID();
  const subject = subjects[order.type](order.targetId);
  const pending = await tx
    .insertInto('orders')
    .values({
      ...order,
      id,
      subject,
      lineId: line.id,
      companyId: line.companyId,
      createdAt: context.clock.now(),
    })
    // The update changes nothing. It makes the statement return the order that was there first.
    .onConflict((conflict) =>
      conflict
        .columns(['lineId', 'subject'])
        .where('status', '=', 'pending')
        .doUpdateSet({ subject }),
    )
    .returning(['id', 'type', 'targetId'])
    .executeTakeFirstOrThrow();

  if (pending.type !== order.type || pending.targetId !== order.targetId) {
    throw new Refusal('otherOrderPending');
  }
  if (pending.id === id) await enqueue(context, tx, submitOrder, { orderId: id });
  return pending.id;
}
