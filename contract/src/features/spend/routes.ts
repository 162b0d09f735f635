import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const spendRoutes = {
  getDifference: { method: 'GET', path: '/invoices/{invoiceId}/difference', access },
  listCauseLines: { method: 'GET', path: '/invoices/{invoiceId}/difference/lines', access },
} as const satisfies Routes;
