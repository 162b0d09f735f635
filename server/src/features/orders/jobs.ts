import { sql } from 'kysely';
import { TimeoutError } from 'p-timeout';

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
      // So that an order that billing never answers does not hold back the same others each time.
      .orderBy(sql`random()`)
      .execute();

    const failures: unknown[] = [];
    for (const { status, ...order } of orders) {
      if (status !== 'pending') continue;
      await operator.backOffice.submitOrder(order).catch((error: unknown) => {
        // Waiting out a silent billing system for each order in turn would take hours.
        if (error instanceof TimeoutError) throw error;
        failures.push(error);
      });
    }
    if (failures.length > 0) throw failures[0];
  },
};

/** A queue of their own, so that no top-up or SIM block waits behind a whole fleet. */
export const submitBulkOrders: typeof submitOrders = {
  ...submitOrders,
  name: 'submit-bulk-orders',
  atOnce: 1,
};

export const orderWork: Work[] = [submitOrders, submitBulkOrders];
