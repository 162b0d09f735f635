import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const spendRoutes = {
  getDifference: { method: 'GET', path: '/invoices/{invoiceId}/difference', access },
  listCauseLines: { method: 'GET', path: '/invoices/{invoiceId}/difference/lines', access },
  getSpend: { method: 'GET', path: '/spend', access },
  exportInvoice: { method: 'POST', path: '/invoices/{invoiceId}/export-links', access },
  exportMonth: { method: 'POST', path: '/spend/export-links', access },
  openSpendExport: { method: 'GET', path: '/spend/export', access: 'public' },
} as const satisfies Routes;
