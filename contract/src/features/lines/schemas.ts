import { z } from 'zod';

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
import { LONGEST_LABEL } from '../holders/rules.ts';
import type { lineRoutes } from './routes.ts';
import { lineKinds, lineSorts, lineStatuses, simTypes } from './rules.ts';

export const lineParams = z.object({ lineId: billingId });

/** A line, wherever something else names it. */
export const namedLine = z.object({
  id: z.string(),
  number: z.string().describe('E.164'),
  holderName: z.string().nullable(),
});
export type NamedLine = z.output<typeof namedLine>;

const lineRow = namedLine.extend({
  kind: z.enum(lineKinds),
  simType: z.enum(simTypes).nullable(),
  status: z.enum(lineStatuses),
  offerName: z.string(),
  costCentre: z.string().nullable(),
});
export type LineRow = z.output<typeof lineRow>;

export const lineFilter = z.object({
  q: text(100)
    .trim()
    .optional()
    .describe(
      "Part of a number in any usual spelling, a holder's name, a cost centre or an ICCID.",
    ),
  kind: z.enum(lineKinds).optional(),
  status: z.enum(lineStatuses).optional(),
  costCentre: text(LONGEST_LABEL).min(1).optional(),
});
export type LineFilter = z.output<typeof lineFilter>;

const allowance = z.object({
  used: z.int(),
  total: z.int().nullable().describe('Offer plus options: null is unlimited, 0 is not included.'),
});
export type Allowance = z.output<typeof allowance>;

const lineSummary = lineRow.extend({
  creditCents: cents.nullable().describe('Null unless the SIM is prepaid.'),
  monthlyFeeCents: cents.describe('The offer and its active options.'),
  today: day.describe("The server's day in Rome."),
  cycleStartsOn: day,
  renewsOn: day,
  usage: z.object({
    data: allowance.describe('In MB, data abroad included.'),
    roamingData: allowance.describe('In MB: the part of the data that was used abroad.'),
    minutes: allowance,
    sms: allowance,
  }),
  lastUsageOn: day.nullable().describe('The latest day of this cycle that billing has reported.'),
  syncedAt: instant.nullable().describe('When the server last had all of billing’s changes.'),
});
export type LineSummary = z.output<typeof lineSummary>;

export const lineSchemas = {
  listLines: {
    summary: "List an employee's SIMs or a manager's company lines",
    query: pageQuery.extend({
      ...lineFilter.shape,
      sort: z.enum(lineSorts).default('number'),
      order: z.enum(['asc', 'desc']).default('asc'),
    }),
    output: pageOf(lineRow),
    example: { query: { kind: 'mobile', sort: 'offer' } },
  },
  getLine: {
    summary: "Give a line's credit, offer and usage in the current cycle",
    params: lineParams,
    output: lineSummary,
  },
} satisfies SchemasFor<typeof lineRoutes>;
