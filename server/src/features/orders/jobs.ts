import type { Job } from '../../jobs/job.ts';
import type { Work } from '../../jobs/work.ts';

export const submitOrder: Job<{ orderId: string }> = {
  name: 'submit-order',
  // About a year: an order that someone has paid for must outlast any outage.
  retries: 100_000,
  async run({ db, operator }, { orderId }) {
    const order = await db
      .selectFrom('orders')
      .where('id', '=', orderId)
      .where('status', '=', 'pending')
      .select(['id', 'type', 'lineId', 'targetId', 'amountCents', 'endsOn'])
      .executeTakeFirst();
    if (order) await operator.backOffice.submitOrder(order);
  },
};

export const orderWork: Work[] = [submitOrder];
