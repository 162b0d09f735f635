import { invoiceCategories, invoiceStatuses } from '@telecom/contract/features/invoices/rules';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { date, name, oneOf, optional, quantity, signedCents } from '../feed/fields.ts';
import { defineKind, known, type Check } from '../feed/kind.ts';
import { storeInvoices, storeRows } from './store.ts';

const invoices = defineKind({
  table: 'invoices',
  key: ['id'],
  record: z.object({
    id: billingId,
    companyId: billingId,
    number: name,
    issuedAt: date,
    dueAt: date,
    amountCents: signedCents,
    vatCents: optional(signedCents),
    status: oneOf(invoiceStatuses),
    rowCount: optional(quantity),
    revision: optional(quantity),
  }),
  checks: [known('companyId', 'companies')],
  toRow: ({ status, revision, ...invoice }) => ({
    ...invoice,
    isPaid: status === 'paid',
    revision: revision ?? 0,
  }),
  store: storeInvoices,
});

const beyondRowCount: Check = {
  field: 'position',
  reason: 'is beyond the rowCount of its invoice',
  rejects: sql`staged.position > (select row_count from invoices where id = staged.invoice_id)`,
};

const invoiceRows = defineKind({
  table: 'invoiceRows',
  key: ['invoiceId', 'position'],
  record: z.object({
    invoiceId: billingId,
    position: quantity.pipe(z.number().min(1)),
    lineId: optional(billingId),
    category: oneOf(invoiceCategories),
    description: name,
    netCents: signedCents,
  }),
  checks: [known('invoiceId', 'invoices'), known('lineId', 'lines'), beyondRowCount],
  store: storeRows,
});

export const invoiceKinds = { invoices, invoiceRows };
