import { z } from 'zod';

import { instant, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import type { orderRoutes } from './routes.ts';
import { orderStatuses, planOrderTypes } from './rules.ts';

export const order = z.object({
  id: z.uuid(),
  lineId: z.string(),
  type: z.enum(planOrderTypes),
  targetId: z.string().describe('The offer or the option.'),
  targetName: z.string(),
  status: z.enum(orderStatuses),
  reason: z.string().nullable().describe("Why it was rejected, in billing's words."),
  createdAt: instant,
  decidedAt: instant.nullable(),
});
export type Order = z.output<typeof order>;

export const orderSchemas = {
  listOrders: {
    summary: "List the changes ordered for a line's offer and options, newest first",
    params: lineParams,
    query: pageQuery,
    output: pageOf(order),
  },
} satisfies SchemasFor<typeof orderRoutes>;
