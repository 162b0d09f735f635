import { z } from 'zod';

import { fileLink, signedQuery, XLSX } from '../../files.ts';
import { languages } from '../../language.ts';
import { billingId, cents, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { invoiceSchemas } from '../invoices/schemas.ts';
import { usageSchemas } from '../usage/schemas.ts';
import type { spendRoutes } from './routes.ts';
import { causes, groupings, lineCauses } from './rules.ts';

const { params } = invoiceSchemas.getInvoice;

const month = usageSchemas.getUsage.query.shape.month.unwrap();
const invoice = invoiceSchemas.listInvoices.output.shape.items.element;

const difference = z.object({
  previous: invoice
    .omit({ status: true })
    .nullable()
    .describe('Null for the first invoice, a credit note, and one with only one-off items.'),
  differenceCents: cents.describe('VAT included. The causes add up to it.'),
  isItemised: z.boolean().describe('Whether billing has sent all the rows of both invoices.'),
  causes: z.array(z.object({ cause: z.enum(causes), differenceCents: cents, lineCount: z.int() })),
});
export type Difference = z.output<typeof difference>;

const causeLine = z.object({
  id: z.string(),
  line: z
    .object({ id: z.string(), number: z.string(), holderName: z.string().nullable() })
    .nullable(),
  beforeCents: cents,
  nowCents: cents,
  differenceCents: cents,
});

const spendMonth = z.object({
  month: z.string(),
  parts: z
    .array(z.object({ name: z.string().nullable(), netCents: cents }))
    .describe('By category, or by cost centre, where null holds all that has none.'),
  notItemisedCents: cents.describe('What neither the rows nor the stated VAT account for.'),
  vatCents: cents,
  totalCents: cents.describe('The sum of the invoices, and of the three fields above.'),
  invoices: z.array(invoice).describe('Those issued in the month, credit notes included.'),
});
export type SpendMonth = z.output<typeof spendMonth>;

export const spendSchemas = {
  getDifference: {
    summary: "Split an invoice's difference from the one before into its causes",
    params,
    output: difference,
  },
  listCauseLines: {
    summary: 'List the lines behind one cause, before VAT, largest change first',
    params,
    query: pageQuery.extend({ cause: z.enum(lineCauses) }),
    output: pageOf(causeLine),
    example: { query: { cause: 'roaming' } },
  },
  getSpend: {
    summary: 'Give twelve months of spend, oldest first',
    query: z.object({ by: z.enum(groupings).default('category') }),
    output: z.object({ months: z.array(spendMonth) }),
    example: { query: { by: 'costCentre' } },
  },
  exportInvoice: {
    summary: 'Make a link to a workbook of one invoice, by cost centre and by line',
    params,
    output: fileLink,
  },
  exportMonth: {
    summary: "Make a link to a workbook of a month's invoices and credit notes",
    body: z.object({ month }),
    output: fileLink,
    example: { body: { month: '2027-01' } },
  },
  openSpendExport: {
    summary: 'Give the workbook that a link names',
    query: signedQuery.extend({
      companyId: billingId,
      invoiceId: billingId.optional(),
      month: month.optional(),
      language: z.enum(languages),
    }),
    produces: XLSX,
  },
} satisfies SchemasFor<typeof spendRoutes>;
