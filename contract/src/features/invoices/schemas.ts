import { z } from 'zod';

import { fileLink, signedQuery } from '../../files.ts';
import {
  billingId,
  cents,
  day,
  email,
  instant,
  pageOf,
  pageQuery,
  text,
  type SchemasFor,
} from '../../schema.ts';
import { namedLine } from '../lines/schemas.ts';
import type { invoiceRoutes } from './routes.ts';
import {
  invoiceCategories,
  invoiceStatuses,
  MAX_RECIPIENTS,
  sendProblems,
  sendStatuses,
} from './rules.ts';

const params = z.object({ invoiceId: billingId });
const category = z.enum(invoiceCategories);

const invoice = z.object({
  id: z.string(),
  number: z.string(),
  issuedAt: day,
  dueAt: day,
  amountCents: cents.describe('VAT included. Negative on a credit note.'),
  status: z.enum(invoiceStatuses),
});
export type Invoice = z.output<typeof invoice>;

const invoiceSummary = invoice.extend({
  netCents: cents.nullable().describe('Null, like the VAT, if billing gave only the total.'),
  vatCents: cents.nullable(),
  categories: z.array(z.object({ category, netCents: cents, rowCount: z.int() })),
  missingRows: z.int().describe('Rows that billing announced and has not sent.'),
  unexplainedCents: cents.nullable().describe('The net amount less the sum of the rows.'),
});
export type InvoiceSummary = z.output<typeof invoiceSummary>;

const invoiceRow = z.object({
  id: z.string(),
  line: namedLine.nullable(),
  category,
  description: z.string(),
  netCents: cents,
});

const fileRequest = z.object({
  format: z.enum(['pdf', 'xml']).default('pdf'),
  disposition: z.enum(['inline', 'attachment']).default('inline'),
});
export type FileRequest = z.input<typeof fileRequest>;

const link = signedQuery.extend({ invoice: billingId });

const recipient = z.string().regex(/^.*$/, 'must not hold a line break').pipe(email);

const invoiceSend = z.object({
  id: z.string(),
  requestedAt: instant,
  status: z.enum(sendStatuses).describe('Queued while any recipient is; sent once all are.'),
  recipients: z.array(
    z.object({
      address: z.string(),
      status: z.enum(sendStatuses),
      problem: z.enum(sendProblems).nullable(),
      sentAt: instant.nullable(),
    }),
  ),
});
export type InvoiceSend = z.output<typeof invoiceSend>;

export const invoiceSchemas = {
  listInvoices: {
    summary: "List the company's invoices and credit notes, newest first",
    query: pageQuery.extend({
      status: z
        .enum(invoiceStatuses)
        .optional()
        .describe('`unpaid` gives all that is owed: the overdue too, and no credit note.'),
    }),
    output: pageOf(invoice),
  },
  getInvoice: {
    summary: 'Give an invoice with its net amount, its VAT and its totals by category',
    params,
    output: invoiceSummary,
  },
  listInvoiceRows: {
    summary: "List an invoice's rows, in their printed order",
    params,
    query: pageQuery.extend({
      category: category.optional(),
      q: text(100).default('').describe("Any part of a line's number, holder or cost centre."),
    }),
    output: pageOf(invoiceRow),
  },
  getInvoiceFiles: {
    summary: 'Say which files billing has for an invoice',
    params,
    output: z.object({ hasPdf: z.boolean(), hasXml: z.boolean() }),
  },
  createInvoiceLink: {
    summary: "Make a link to an invoice's file, which needs no token and lasts a minute",
    params,
    body: fileRequest,
    output: fileLink,
    example: { body: { format: 'pdf', disposition: 'inline' } },
  },
  openInvoicePdf: {
    summary: 'Give the PDF that a link names',
    query: link.extend({ disposition: fileRequest.shape.disposition }),
    produces: 'application/pdf',
  },
  openInvoiceXml: {
    summary: 'Give the e-invoice that a link names, always as a download',
    query: link,
    produces: 'application/xml',
  },
  sendInvoice: {
    summary: "Queue an e-mail with the invoice's PDF, and its e-invoice if there is one",
    params,
    headers: z.object({
      'idempotency-key': text(100)
        .optional()
        .describe('Repeating a request with the same key sends nothing more.'),
    }),
    body: z.object({
      recipients: z
        .array(recipient)
        .min(1, 'must hold an address')
        .max(MAX_RECIPIENTS, `must hold at most ${MAX_RECIPIENTS} addresses`),
      withExport: z
        .boolean()
        .default(false)
        .describe('Attach the XLSX by cost centre and by line.'),
    }),
    output: invoiceSend,
    example: { body: { recipients: ['amministrazione@example.com'] } },
  },
  listInvoiceSends: {
    summary: "List an invoice's sends with the state of each recipient, newest first",
    params,
    query: pageQuery,
    output: pageOf(invoiceSend),
  },
  listRecentRecipients: {
    summary: 'List the addresses that the company last sent invoices to',
    output: pageOf(z.object({ address: z.string() })),
  },
} satisfies SchemasFor<typeof invoiceRoutes>;
