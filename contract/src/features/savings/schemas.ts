import { z } from 'zod';

import {
  billingId,
  cents,
  day,
  instant,
  pageOf,
  pageQuery,
  type SchemasFor,
} from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import { offerSchemas } from '../offers/schemas.ts';
import { usageAmounts } from '../usage/schemas.ts';
import type { savingRoutes } from './routes.ts';
import { savingKinds } from './rules.ts';

const kind = z.enum(savingKinds);
const { offer, availableOptions } = offerSchemas.getPlan.output.shape;

const saving = z.object({
  id: z.string(),
  kind,
  lineId: z.string(),
  number: z.string(),
  holderName: z.string().nullable(),
  yearlyCents: cents.describe("Twelve times the monthly saving, at the catalogue's fees."),
  cycles: z
    .array(z.object({ startsOn: day, endsOn: day, usage: usageAmounts.nullable() }))
    .describe('The evidence, oldest first. `usage` is null where billing reported none.'),
  offer,
  option: availableOptions.element.nullable().describe('The one to remove.'),
  cheaperOffer: offer.nullable(),
  canOrder: z.boolean().describe('Otherwise only an agent can act on it.'),
  isOrdered: z.boolean().describe('An order for this offer or option is pending.'),
  askedAt: instant.nullable().describe('When a manager last asked an agent about it.'),
  isKept: z.boolean(),
});
export type Saving = z.output<typeof saving>;

const sum = z.object({ count: z.int(), yearlyCents: cents });

const savingsTotal = sum.extend({
  kinds: z.array(sum.extend({ kind })),
  keptCount: z.int().describe('Findings that a manager chose to keep. They are in no sum.'),
});
export type SavingsTotal = z.output<typeof savingsTotal>;

const whichSaving = z.object({
  kind,
  optionId: billingId.optional().describe('Only for `unusedOption`.'),
});
export type WhichSaving = z.output<typeof whichSaving>;

export const savingSchemas = {
  listSavings: {
    summary: 'List what the company paid for in vain over three full cycles, largest first',
    query: pageQuery.extend({
      kind: kind.optional(),
      show: z.enum(['open', 'kept']).default('open'),
    }),
    output: pageOf(saving),
  },
  getSavingsTotal: {
    summary: 'Give what the company would save in a year by acting on every open finding',
    output: savingsTotal,
  },
  keepAsItIs: {
    summary: 'Set a finding aside, as for a spare or an alarm SIM, or bring it back',
    params: lineParams,
    body: whichSaving.extend({ isKept: z.boolean() }),
    example: { body: { kind: 'idleLine', isKept: true } },
  },
  askAgentAboutSaving: {
    summary: "Write a finding and its evidence in the caller's chat, and ask for an agent",
    params: lineParams,
    body: whichSaving,
    example: { body: { kind: 'idleLine' } },
  },
} satisfies SchemasFor<typeof savingRoutes>;
