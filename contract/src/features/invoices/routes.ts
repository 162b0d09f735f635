import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const invoiceRoutes = {
  listInvoices: { method: 'GET', path: '/invoices', access },
  getInvoice: { method: 'GET', path: '/invoices/{invoiceId}', access },
  listInvoiceRows: { method: 'GET', path: '/invoices/{invoiceId}/rows', access },
  getInvoiceFiles: { method: 'GET', path: '/invoices/{invoiceId}/files', access },
  createInvoiceLink: { method: 'POST', path: '/invoices/{invoiceId}/links', access },
  openInvoicePdf: { method: 'GET', path: '/invoice-files/pdf', access: 'public' },
  openInvoiceXml: { method: 'GET', path: '/invoice-files/xml', access: 'public' },
  sendInvoice: { method: 'POST', path: '/invoices/{invoiceId}/sends', access },
  listInvoiceSends: { method: 'GET', path: '/invoices/{invoiceId}/sends', access },
  listRecentRecipients: { method: 'GET', path: '/invoice-recipients', access },
} as const satisfies Routes;
