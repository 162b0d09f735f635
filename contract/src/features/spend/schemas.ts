import { z } from 'zod';

import { cents, day, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { invoiceSchemas } from '../invoices/schemas.ts';
import type { spendRoutes } from './routes.ts';
import { causes, lineCauses } from './rules.ts';

const { params } = invoiceSchemas.getInvoice;

const invoice = z.object({ id: z.string(), number: z.string(), issuedAt: day, amountCents: cents });

const difference = z.object({
  previous: invoice
    .nullable()
    .describe('Null for the first invoice, a credit note, and one with only one-off items.'),
  differenceCents: cents.describe('VAT included. The causes add up to it.'),
  isItemised: z.boolean().describe('Whether billing has sent all the rows of both invoices.'),
  causes: z.array(z.object({ cause: z.enum(causes), differenceCents: cents, lineCount: z.int() })),
});
export type Difference = z.output<typeof difference>;

const causeLine = z.object({
  id: z.string(),
  line: z.object({ id: z.string(), number: z.string() }).nullable(),
  beforeCents: cents,
  nowCents: cents,
  differenceCents: cents,
});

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
} satisfies SchemasFor<typeof spendRoutes>;
