import type { invoiceRoutes } from '@telecom/contract/features/invoices/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getInvoiceFiles } from './files.ts';
import { getInvoice } from './get-invoice.ts';
import { createInvoiceLink, openInvoicePdf, openInvoiceXml } from './links.ts';
import { listInvoices } from './list-invoices.ts';
import { listInvoiceRows } from './list-rows.ts';
import { listInvoiceSends, listRecentRecipients } from './list-sends.ts';
import { sendInvoice } from './send-invoice.ts';

export const invoiceHandlers: HandlersFor<typeof invoiceRoutes> = {
  listInvoices,
  getInvoice,
  listInvoiceRows,
  getInvoiceFiles,
  createInvoiceLink,
  openInvoicePdf,
  openInvoiceXml,
  sendInvoice,
  listInvoiceSends,
  listRecentRecipients,
};
