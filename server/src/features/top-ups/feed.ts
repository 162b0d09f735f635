import { topUpStatuses } from '@telecom/contract/features/top-ups/rules';
import { billingId, text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { oneOf, optional, quantity } from '../feed/fields.ts';
import { defineKind, known, type Check } from '../feed/kind.ts';
import { moment } from '../feed/moment.ts';

const madeInApp: Check = {
  field: 'id',
  reason: 'is a top-up made in the app, which only its payment and its order can change',
  rejects: sql`exists (select from top_ups where id = staged.id and channel = 'app')`,
};

/** History alone: the credit that these top-ups added comes in the line's own record. */
const topUps = defineKind({
  table: 'topUps',
  key: ['id'],
  record: z.object({
    id: billingId,
    lineId: billingId,
    amountCents: quantity.pipe(z.number().min(1)),
    channel: oneOf(['store', 'auto']),
    status: oneOf(topUpStatuses).default('succeeded'),
    paymentRef: optional(text(200)),
    createdAt: moment,
  }),
  checks: [known('lineId', 'lines'), madeInApp],
  toRow: (record) => ({ ...record, companyId: '' }),
  async store({ tx, replaceByKey }) {
    // A top-up stays with the company that had the line when it was first reported.
    await sql`
      update staged set company_id = coalesce(
        (select company_id from top_ups where id = staged.id and line_id = staged.line_id),
        (select company_id from lines where id = staged.line_id)
      )
    `.execute(tx);
    return replaceByKey();
  },
});

export const topUpKinds = { topUps };
