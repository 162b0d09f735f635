import { z } from 'zod';

import { billingId, day, instant, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import type { fixedLineRoutes } from './routes.ts';
import { requestStates, requestSteps } from './rules.ts';

const step = z.enum(requestSteps);

const fixedLineRequest = z.object({
  id: z.string(),
  address: z.string(),
  step,
  scheduledFor: day.nullable().describe("The day of the technician's visit."),
  updatedAt: instant,
  steps: z
    .array(
      z.object({
        step,
        state: z.enum(['done', 'current', 'upcoming']),
        reachedAt: instant.nullable().describe('Null if billing has not reported this step.'),
      }),
    )
    .describe('The whole way in order. That of a cancelled request ends where it stopped.'),
});
export type FixedLineRequest = z.output<typeof fixedLineRequest>;

export const fixedLineSchemas = {
  listFixedLineRequests: {
    summary: "List the company's fixed-line requests, the latest to change first",
    query: pageQuery.extend({
      state: z.enum(requestStates).default('open').describe('Closed is activated or cancelled.'),
    }),
    output: pageOf(fixedLineRequest),
    example: { query: { state: 'open' } },
  },
  getFixedLineRequest: {
    summary: 'Give a fixed-line request and its progress',
    params: z.object({ requestId: billingId }),
    output: fixedLineRequest,
  },
} satisfies SchemasFor<typeof fixedLineRoutes>;
