import { z } from 'zod';

import { cents, day, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import type { usageRoutes } from './routes.ts';

const month = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'must be a year and a month, such as 2027-01')
  .optional()
  .describe('The month in which the cycle starts. Without it, the current cycle.');

const cycle = z.object({ month: z.string(), startsOn: day, endsOn: day });
export type Cycle = z.output<typeof cycle>;

export const usageAmounts = z.object({
  dataMb: z.int().describe('Data abroad included.'),
  roamingDataMb: z.int(),
  minutes: z.int(),
  sms: z.int(),
});
export type UsageAmounts = z.output<typeof usageAmounts>;

const cycleReport = cycle.extend({
  cycles: z.array(cycle).describe('The recent cycles that can be asked for, latest first.'),
  hiddenBefore: day.nullable().describe('Set if this cycle has days that the caller may not see.'),
  daysRemoved: z.boolean().describe('Only the totals are still kept, so `days` is empty.'),
  days: z.array(usageAmounts.extend({ date: day })).describe('Every day of the cycle, in order.'),
  totals: usageAmounts,
  chargedCents: cents.describe('The sum of the charges: zero or negative.'),
  creditedCents: cents,
});
export type CycleReport = z.output<typeof cycleReport>;

const charge = z.object({
  id: z.string(),
  date: day,
  description: z.string(),
  amountCents: cents.describe('A charge is negative, and a credit positive.'),
});

export const usageSchemas = {
  getUsage: {
    summary: "Give a line's usage in one cycle, day by day",
    params: lineParams,
    query: z.object({ month }),
    output: cycleReport,
    example: { query: { month: '2027-01' } },
  },
  listCharges: {
    summary: "List a line's charges and credits in one cycle, latest first",
    params: lineParams,
    query: pageQuery.extend({ month }),
    output: pageOf(charge),
    example: { query: { month: '2027-01' } },
  },
} satisfies SchemasFor<typeof usageRoutes>;
