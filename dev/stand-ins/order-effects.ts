// What the simulated billing system does when it confirms an order.
import { addDays } from '@telecom/contract/calendar';
import type { OrderType } from '@telecom/contract/features/orders/rules';
import { todayInRome } from '@telecom/server/clock';
import type { Tables } from '@telecom/server/db/tables';
import { recordIsNewer } from '@telecom/server/features/orders/credit';
import type { SubmittedOrder } from '@telecom/server/operator/order-desk';
import { z } from 'zod';

import { newSim } from './new-sim.ts';
import type { Surroundings } from './surroundings.ts';

type Effect = (world: Surroundings, order: SubmittedOrder) => Promise<Record<string, object>>;

/** The records that each type of order changes, by kind. A credit travels in its decision. */
export const effects: Record<OrderType, Effect> = {
  credit: async () => ({}),

  changeOffer: async (world, { lineId, targetId }) => ({
    lines: await lineWith(world, lineId, { offerId: targetId }),
  }),

  addOption: async ({ clock }, { lineId, targetId, endsOn }) => ({
    lineOptions: {
      lineId,
      optionId: targetId,
      activeFrom: todayInRome(clock),
      activeUntil: endsOn,
    },
  }),

  async removeOption({ mirror, clock }, { lineId, targetId }) {
    const active = await mirror
      .selectFrom('lineOptions')
      .where('lineId', '=', lineId)
      .where('optionId', '=', targetId)
      .selectAll()
      .executeTakeFirstOrThrow();
    return { lineOptions: { ...active, activeUntil: addDays(todayInRome(clock), -1) } };
  },

  blockSim: async (world, { lineId }) => ({
    lines: await lineWith(world, lineId, { status: 'suspended' }),
  }),

  unblockSim: async (world, { lineId }) => ({
    lines: await lineWith(world, lineId, { status: 'active' }),
  }),

  replaceSim: async (world, { id, lineId }) => ({
    sims: { lineId, ...newSim(id), activatedAt: todayInRome(world.clock) },
    lines: await lineWith(world, lineId, { status: 'active' }),
  }),
};

async function lineWith({ mirror }: Surroundings, id: string, changes: Partial<Tables['lines']>) {
  const line = mirror.selectFrom('lines').where('id', '=', id).selectAll();
  return { ...(await line.executeTakeFirstOrThrow()), ...changes };
}

const EVERYTHING = 2 ** 31;
const time = z.coerce.date().nullish();

/** A line's credit: what the mirror has, imports included, and then what is still on its way there. */
export async function creditOf({ mirror, billing }: Surroundings, lineId: string) {
  const known = await mirror
    .selectFrom(['feedState', 'lines as record'])
    .leftJoin('creditHolds', (join) =>
      join.onRef('creditHolds.lineId', '=', 'record.id').on(recordIsNewer, 'is not', true),
    )
    .where('record.id', '=', lineId)
    .select(['cursor', 'record.creditCents', 'record.creditAsOf', 'asOf', 'overtakenCents'])
    .select('creditHolds.creditCents as heldCents')
    .executeTakeFirstOrThrow();

  let cents = known.heldCents ?? known.creditCents ?? 0;
  let asOf = known.asOf ?? known.creditAsOf;
  let overtaken = known.overtakenCents ?? [];

  const decision = z.object({ lineId: z.literal(lineId), creditCents: z.int(), decidedAt: time });
  const line = z.object({ id: z.literal(lineId), creditCents: z.int(), creditAsOf: time });
  for (const { kind, record } of await billing.changesSince(known.cursor, EVERYTHING)) {
    const decided = kind === 'orders' && decision.safeParse(record).data;
    if (decided) {
      overtaken.push(cents);
      [cents, asOf] = [decided.creditCents, decided.decidedAt ?? asOf];
    }
    const stated = kind === 'lines' && line.safeParse(record).data;
    if (stated) {
      const { creditCents, creditAsOf } = stated;
      const isReplay = creditAsOf && asOf ? creditAsOf <= asOf : overtaken.includes(creditCents);
      if (!isReplay) [cents, asOf, overtaken] = [creditCents, creditAsOf ?? null, []];
    }
  }
  return { cents, asOf };
}
