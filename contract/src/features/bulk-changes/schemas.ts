import { z } from 'zod';

import { errors, type ErrorCode } from '../../errors.ts';
import {
  billingId,
  cents,
  day,
  instant,
  pageOf,
  pageQuery,
  text,
  type SchemasFor,
} from '../../schema.ts';
import { lineFilter, namedLine } from '../lines/schemas.ts';
import { optionOrderTypes } from '../offers/rules.ts';
import type { bulkChangeRoutes } from './routes.ts';
import { lineOutcomes, MOST_PICKED_LINES } from './rules.ts';

const params = z.object({ bulkChangeId: z.guid() });

const lineIds = z.array(billingId).max(MOST_PICKED_LINES);

// Strict, or a misspelt filter would select the whole company.
const selection = z.union([
  z.strictObject({ lineIds: lineIds.min(1) }),
  z.strictObject({ filter: lineFilter.strict(), exceptIds: lineIds.default([]) }),
]);
export type LineSelection = z.output<typeof selection>;

const request = z
  .strictObject({
    selection,
    type: z.enum(optionOrderTypes),
    optionId: billingId,
    endsOn: day.optional().describe('The last day of an added option.'),
  })
  .refine(({ type, endsOn }) => type === 'addOption' || !endsOn, {
    path: ['endsOn'],
    error: 'goes only with addOption',
  });
export type BulkRequest = z.output<typeof request>;

const obstacle = z
  .enum(Object.keys(errors) as ErrorCode[])
  .describe('The code of the refusal that the line gets.');

const quote = z.object({
  lines: z.int().describe('How many qualify.'),
  totalCents: cents.describe('The monthly fees that start, or stop, on all of them.'),
});

const preview = quote.extend({
  feeCents: cents,
  skipped: z.array(
    z.object({ obstacle, count: z.int(), lines: z.array(namedLine).describe('The first 200.') }),
  ),
});
export type BulkPreview = z.output<typeof preview>;

const bulkChange = z.object({
  id: z.uuid(),
  type: z.enum(optionOrderTypes),
  optionName: z.string(),
  endsOn: day.nullable(),
  feeCents: cents,
  createdAt: instant,
  counts: z.record(z.enum(lineOutcomes), z.int()),
});
export type BulkChange = z.output<typeof bulkChange>;

const changedLine = namedLine.extend({
  outcome: z.enum(lineOutcomes),
  obstacle: obstacle.nullable(),
  reason: z.string().nullable().describe("Why it was rejected, in billing's words."),
});
export type ChangedLine = z.output<typeof changedLine>;

const example = { selection: { filter: { kind: 'mobile' } }, type: 'addOption', optionId: 'P-102' };

export const bulkChangeSchemas = {
  listOptions: {
    summary: 'List all the options on sale',
    output: z.object({
      items: z.array(
        z.object({ id: z.string(), name: z.string(), description: z.string(), feeCents: cents }),
      ),
      today: day.describe("The server's day in Rome, from which a last day is counted."),
    }),
  },
  previewBulkChange: {
    summary: 'Tell what a change to many lines would cost, and which of them do not qualify',
    body: request,
    output: preview,
    example: { body: example },
  },
  createBulkChange: {
    summary: 'Order an option, or its removal, for each selected line that qualifies',
    headers: z.object({
      'idempotency-key': text(200)
        .min(1)
        .describe('A repeat gives the same bulk change, and orders nothing.'),
    }),
    body: request.safeExtend({
      agreed: quote.optional().describe('What the preview showed. It must still hold.'),
    }),
    output: bulkChange,
    example: {
      headers: { 'idempotency-key': '0c9a4f3e-6d1b-4c57-8a20-3b7e5d9f1c44' },
      body: example,
    },
  },
  getBulkChange: { summary: "Give a bulk change's progress", params, output: bulkChange },
  listBulkChangeLines: {
    summary: "List a bulk change's lines with their outcomes, by number",
    params,
    query: pageQuery.extend({ outcome: z.enum(lineOutcomes).optional() }),
    output: pageOf(changedLine),
    example: { query: { outcome: 'pending' } },
  },
} satisfies SchemasFor<typeof bulkChangeRoutes>;
