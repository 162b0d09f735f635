import { text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { oneOf, optional, signedCents } from '../feed/fields.ts';
import { defineKind, known, type Check, type Storing } from '../feed/kind.ts';
import { moment } from '../feed/moment.ts';
import { failStagedRejections } from '../top-ups/rejected-credits.ts';
import { applyStagedCredits } from './credit.ts';

const creditLeftOut: Check = {
  field: 'id',
  reason: 'is a credit, so its confirmation needs creditCents',
  rejects: sql`
    staged.status = 'done' and staged.credit_cents is null
    and exists (select from orders where id = staged.id and type = 'credit')
  `,
};

const contradiction: Check = {
  field: 'status',
  reason: 'contradicts an earlier decision on this order, which stands',
  rejects: sql`ordinal in (
    select ordinal
    from (
      select *, first_value(status) over (partition by id order by ordinal) as first from staged
    ) as decision
    join orders using (id)
    where decision.status <> coalesce(nullif(orders.status, 'pending'), decision.first)
  )`,
};

const orders = defineKind({
  table: 'orders',
  key: ['id'],
  record: z.object({
    id: z.guid(),
    status: oneOf(['done', 'rejected']),
    reason: optional(text(500)),
    creditCents: optional(signedCents),
    decidedAt: optional(moment),
  }),
  checks: [known('id', 'orders'), creditLeftOut, contradiction],
  store,
});

/** A decision is final, since money may have moved on it. */
async function store({ tx, clock }: Storing): Promise<number> {
  await dropRepeats(tx);
  const { numAffectedRows } = await sql`
    update orders
    set status = staged.status,
      reason = staged.reason,
      credit_cents = staged.credit_cents,
      decided_at = coalesce(staged.decided_at, ${clock.now()})
    from staged
    where orders.id = staged.id
  `.execute(tx);
  await applyStagedCredits(tx);
  await failStagedRejections(tx);
  return Number(numAffectedRows);
}

/** Leaves one row in `staged` for each order that is decided now, so what follows happens once. */
async function dropRepeats(tx: Storing['tx']) {
  await sql`
    delete from staged
    where ordinal not in (
      select min(ordinal) from staged join orders using (id)
      where orders.status = 'pending'
      group by id
    )
  `.execute(tx);
}

export const orderKinds = { orders };
