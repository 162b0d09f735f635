import type { SubmittedOrder } from '@telecom/server/operator/order-desk';

import { creditOf, effects } from './order-effects.ts';
import type { Surroundings } from './surroundings.ts';

type Outcome = { status: 'done' } | { status: 'rejected'; reason: string };

/** What billing does with a top-up's credit. Any other order waits to be decided. */
export const creditPolicies = ['confirm', 'wait', 'reject'] as const;
type CreditPolicy = (typeof creditPolicies)[number];

/** Stands in for the part of billing that takes orders, and answers them through the feed. */
export async function createOrderDesk(surroundings: Surroundings) {
  const { store, billing, clock } = surroundings;
  await store.pool.query(`
    create table if not exists stand_in.orders (
      id text primary key,
      arrival bigint generated always as identity,
      body jsonb not null,
      is_decided boolean not null default false
    )
  `);

  const creditPolicy = async () => (await store.get<CreditPolicy>('creditPolicy')) ?? 'confirm';

  async function recordsFor(order: SubmittedOrder, outcome: Outcome) {
    const { id, lineId, amountCents } = order;
    const decision = { id, lineId, ...outcome, decidedAt: clock.now() };
    if (outcome.status === 'rejected') return { orders: decision };

    const changed = await effects[order.type](surroundings, order);
    const credit = amountCents ? await creditAfter(lineId, amountCents) : {};
    return { ...changed, orders: { ...decision, ...credit } };
  }

  async function creditAfter(lineId: string, amountCents: number) {
    const { cents, asOf } = await creditOf(surroundings, lineId);
    // The panel can turn the clock back, but a line's credit only moves forward in time.
    const decidedAt = new Date(Math.max(Number(clock.now()), Number(asOf) + 1));
    return { creditCents: cents + amountCents, decidedAt };
  }

  async function decideNow(orderId: string, outcome: Outcome): Promise<boolean> {
    const client = await store.pool.connect();
    try {
      await client.query('begin');
      const { rows } = await client.query<{ body: SubmittedOrder }>(
        'update stand_in.orders set is_decided = true where id = $1 and not is_decided returning body',
        [orderId],
      );
      const records = rows[0] ? await recordsFor(rows[0].body, outcome) : {};
      for (const [kind, record] of Object.entries(records)) {
        await billing.publish(kind, [record], client);
      }
      await client.query('commit');
      return rows.length > 0;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }

  // Decisions take turns, since each credit builds on the one before.
  let latest = Promise.resolve(false);
  /** Tells whether the order was still pending. */
  function decide(orderId: string, outcome: Outcome): Promise<boolean> {
    const next = () => decideNow(orderId, outcome);
    return (latest = latest.then(next, next));
  }

  return {
    decide,
    creditPolicy,
    setCreditPolicy: (policy: CreditPolicy) => store.set('creditPolicy', policy),
    creditOf: async (lineId: string) => (await creditOf(surroundings, lineId)).cents,

    async submitOrder(order: SubmittedOrder): Promise<void> {
      await store.pool.query(
        'insert into stand_in.orders (id, body) values ($1, $2) on conflict do nothing',
        [order.id, order],
      );
      const policy = order.type === 'credit' ? await creditPolicy() : 'wait';
      if (policy === 'confirm') await decide(order.id, { status: 'done' });
      if (policy === 'reject') {
        await decide(order.id, { status: 'rejected', reason: 'Credito massimo raggiunto' });
      }
    },

    /** Oldest first. */
    async pending(): Promise<SubmittedOrder[]> {
      const { rows } = await store.pool.query<{ body: SubmittedOrder }>(
        'select body from stand_in.orders where not is_decided order by arrival',
      );
      return rows.map((row) => row.body);
    },
  };
}
