import { z } from 'zod';

import { billingId, cents, day, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { namedLine } from '../lines/schemas.ts';
import type { companyRoutes } from './routes.ts';
import { paymentMethodKinds } from './rules.ts';

const counters = z.object({
  mobileLines: z.int().describe('Ceased lines are not counted.'),
  fixedLines: z.int().describe('Ceased lines are not counted.'),
  unpaidInvoices: z.int().describe('The overdue ones included.'),
  overdueInvoices: z.int(),
  dueCents: cents.describe('The sum of the unpaid invoices.'),
  openRequests: z.int().describe('Fixed-line requests that are neither activated nor cancelled.'),
});
export type CompanyCounters = z.output<typeof counters>;

const sharedPool = z.object({
  totalMb: z.int(),
  usedMb: z.int(),
  heaviestLines: z
    .array(namedLine.extend({ dataMb: z.int() }))
    .describe('The mobile lines that have used most data in their current cycle, heaviest first.'),
});
export type SharedPool = z.output<typeof sharedPool>;

const paymentMethod = z.object({
  kind: z.enum(paymentMethodKinds),
  lastDigits: z.string().nullable(),
  valid: z.boolean(),
});
export type PaymentMethod = z.output<typeof paymentMethod>;

const company = z.object({
  name: z.string(),
  vatNumber: z.string(),
  billingAccount: z.string(),
  counters,
  sharedPool: sharedPool.nullable(),
  paymentMethod: paymentMethod.nullable(),
});
export type Company = z.output<typeof company>;

const promotion = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  validUntil: day.describe('Its last day.'),
  isReserved: z.boolean().describe('Whether it is for this company alone.'),
});
export type Promotion = z.output<typeof promotion>;

export const companySchemas = {
  getCompany: {
    summary: "Give the company's details, counters, shared pool and payment method",
    output: company,
  },
  listPromotions: {
    summary: 'List the valid promotions meant for the company, the first to end first',
    query: pageQuery,
    output: pageOf(promotion),
    example: { query: { limit: 10 } },
  },
  getPromotion: {
    summary: 'Give a promotion that is valid and meant for the company',
    params: z.object({ promotionId: billingId }),
    output: promotion,
  },
} satisfies SchemasFor<typeof companyRoutes>;
