import { z } from 'zod';

import { billingId, cents, instant, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { order } from '../orders/schemas.ts';
import type { activityRoutes } from './routes.ts';
import { activityActions } from './rules.ts';

const entry = order.pick({ status: true, reason: true }).extend({
  id: z.string(),
  action: z.enum(activityActions),
  createdAt: instant,
  actorLogin: z.string().nullable().describe("A manager's e-mail address or an employee's number."),
  actorName: z.string().nullable(),
  lineId: z.string().nullable().describe('Null if it is about many lines.'),
  lineNumber: z.string().nullable(),
  holderName: z.string().nullable().describe("The line's holder at the time."),
  targetName: z.string().nullable().describe('The offer, the option or the new cost centre.'),
  amountCents: cents.nullable(),
  lineCount: z.int().nullable().describe('How many lines an import changed.'),
  bulkChange: z
    .object({ id: z.uuid(), pending: z.int(), done: z.int(), rejected: z.int() })
    .nullable()
    .describe('With the count of its orders in each status.'),
});
export type ActivityEntry = z.output<typeof entry>;

export const activitySchemas = {
  listActivity: {
    summary: "List the company's orders and sensitive actions, newest first",
    query: pageQuery.extend({ lineId: billingId.optional() }),
    output: pageOf(entry),
    example: { query: { limit: 20 } },
  },
} satisfies SchemasFor<typeof activityRoutes>;
