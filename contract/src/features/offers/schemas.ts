import { z } from 'zod';

import { billingId, cents, day, type SchemasFor } from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import { order } from '../orders/schemas.ts';
import { usageAmounts } from '../usage/schemas.ts';
import type { offerRoutes } from './routes.ts';
import { allowanceNames, optionOrderTypes } from './rules.ts';

const allowance = z.int().nullable().describe('Null is unlimited, and 0 is not included.');

const product = z.object({
  id: z.string(),
  name: z.string(),
  dataMb: allowance,
  roamingDataMb: allowance,
  minutes: allowance,
  sms: allowance,
});

const offer = product.extend({ monthlyFeeCents: cents });

const option = product.extend({ description: z.string(), feeCents: cents });
export type Option = z.output<typeof option>;

const plan = z.object({
  offer,
  options: z
    .array(option.extend({ activeFrom: day, activeUntil: day.nullable() }))
    .describe('Those that are active, or due to start.'),
  availableOptions: z.array(option).describe('Those that the caller may add.'),
  canChangeOffer: z.boolean(),
  canChangeOptions: z.boolean(),
});
export type Plan = z.output<typeof plan>;

const alternative = offer.extend({
  totalFeeCents: cents.describe("With the line's active options."),
  tooSmallFor: z
    .array(z.enum(allowanceNames))
    .describe("Where `peakUsage` exceeds this offer plus the line's active options."),
});
export type Alternative = z.output<typeof alternative>;

const comparison = z.object({
  current: offer,
  peakUsage: usageAmounts.describe('The most of each in one cycle: this one or the three before.'),
  hasClosedCycle: z.boolean().describe('Without one, the usage does not show that an offer fits.'),
  alternatives: z.array(alternative).describe('Cheapest first.'),
});
export type Comparison = z.output<typeof comparison>;

const agreedFee = cents
  .optional()
  .describe('The monthly fee that the user saw. It must still hold.');

export const offerSchemas = {
  getPlan: {
    summary: "Give a line's offer and options, and what the caller may change",
    params: lineParams,
    output: plan,
  },
  compareOffers: {
    summary: "Compare the offers that a prepaid SIM may move to with the line's recent usage",
    params: lineParams,
    output: comparison,
  },
  changeOffer: {
    summary: 'Order another offer for a prepaid SIM. A repeat gives the pending order',
    params: lineParams,
    body: z.object({ offerId: billingId, feeCents: agreedFee }),
    output: order,
    example: { body: { offerId: 'O-103', feeCents: 1599 } },
  },
  changeOption: {
    summary: 'Order an option, or its removal. A repeat gives the pending order',
    params: lineParams,
    body: z.object({ type: z.enum(optionOrderTypes), optionId: billingId, feeCents: agreedFee }),
    output: order,
    example: { body: { type: 'addOption', optionId: 'P-101', feeCents: 500 } },
  },
} satisfies SchemasFor<typeof offerRoutes>;
