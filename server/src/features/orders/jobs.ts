import type { Job } from '../../jobs/job.ts';
import type { Work } from '../../jobs/work.ts';

export const submitOrders: Job<{ orderIds: string[] }> = {
  name: 'submit-order',
  // About a year: an order that someone has paid for must outlast any outage.
  retries: 100_000,
  async run({ db, operator }, { orderIds }) {
    const orders = await db
      .selectFrom('orders')
      .where('id', 'in', orderIds)
      .select(['id', 'type', 'lineId', 'targetId', 'amountCents', 'endsOn', 'status'])
      .orderBy('lineId')
      .execute();

    // An order that billing never takes must not hold back those after it.
    const failures: unknown[] = [];
    for (const { status, ...order } of orders) {
      if (status !== 'pending') continue;
      await operator.backOffice.submitOrder(order).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  },
};

/** A queue of their own, so that no top-up or SIM block waits behind a whole fleet. */
export const submitBulkOrders: typeof submitOrders = {
  ...submitOrders,
  name: 'submit-bulk-orders',
};

export const orderWork: Work[] = [submitOrders, submitBulkOrders];
