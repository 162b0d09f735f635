import { requestSteps } from '@telecom/contract/features/fixed-lines/rules';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { date, name, oneOf, optional } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
import { moment } from '../feed/moment.ts';

const fixedLineRequests = defineKind({
  table: 'fixedLineRequests',
  key: ['id'],
  record: z.object({
    id: billingId,
    companyId: billingId,
    address: name,
    step: oneOf(requestSteps),
    scheduledFor: optional(date),
    updatedAt: moment,
  }),
  checks: [known('companyId', 'companies')],
  async store({ tx, replaceByKey }) {
    const changed = await replaceByKey();
    // From `staged`, since one batch can carry a request through several steps.
    await sql`
      insert into fixed_line_steps as known (request_id, step, reached_at)
      select id, step, min(updated_at) from staged group by id, step
      on conflict (request_id, step) do update set reached_at = excluded.reached_at
        where excluded.reached_at < known.reached_at
    `.execute(tx);
    return changed;
  },
});

export const fixedLineKinds = { fixedLineRequests };
