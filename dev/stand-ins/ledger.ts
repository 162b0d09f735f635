import { MINUTE_MS } from '@telecom/contract/calendar';
import type { PaymentFailure } from '@telecom/contract/features/top-ups/rules';
import { fromNow } from '@telecom/server/clock';
import { queryBuilderOn } from '@telecom/server/db/database';
import type { Generated, Selectable } from 'kysely';

import type { Surroundings } from './surroundings.ts';

/** In `silent` the money is taken, but the gateway does not say so yet. */
export type Stage =
  | 'open'
  | 'approval'
  | 'processing'
  | 'silent'
  | 'succeeded'
  | 'failed'
  | 'refunded';

interface PaymentsTable {
  sessionId: Generated<string>;
  serial: Generated<number>;
  amountCents: number;
  stage: Stage;
  reason: PaymentFailure | null;
  movedAt: Date;
}
export type Payment = Selectable<PaymentsTable>;

/** The gateway's own record of each payment. It holds no card. */
export async function openLedger({ store, clock }: Surroundings) {
  await store.pool.query(`
    create table if not exists stand_in.payments (
      session_id text primary key default gen_random_uuid(),
      serial bigint generated always as identity (start 48100001),
      amount_cents integer not null,
      stage text not null,
      reason text,
      moved_at timestamptz not null
    )
  `);
  const db = queryBuilderOn(store.pool)
    .$extendTables<{ payments: PaymentsTable }>()
    .withSchema('stand_in');
  const payments = db.selectFrom('payments').selectAll();

  return {
    find: (sessionId: string) => payments.where('sessionId', '=', sessionId).executeTakeFirst(),
    latest: (count: number) => payments.orderBy('serial', 'desc').limit(count).execute(),

    waitingIn: (stage: Stage, minutes: number) =>
      payments
        .where('stage', '=', stage)
        .where('movedAt', '<=', fromNow(clock, -minutes * MINUTE_MS))
        .execute(),

    open: (amountCents: number) =>
      db
        .insertInto('payments')
        .values({ amountCents, stage: 'open', movedAt: clock.now() })
        .returning('sessionId')
        .executeTakeFirstOrThrow(),

    /** Gives the payment, unless it had already left the stage `from`. */
    move: (sessionId: string, from: Stage, stage: Stage, reason?: PaymentFailure) =>
      db
        .updateTable('payments')
        .set({ stage, reason, movedAt: clock.now() })
        .where('sessionId', '=', sessionId)
        .where('stage', '=', from)
        .returningAll()
        .executeTakeFirst(),
  };
}
