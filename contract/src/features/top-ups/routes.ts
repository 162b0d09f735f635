import { customers, type Routes } from '../../route.ts';

export const topUpRoutes = {
  createTopUp: {
    method: 'POST',
    path: '/lines/{lineId}/top-ups',
    access: customers,
    // It spends the payer's own card, and takes nothing from the line's holder.
    allowsUnconfirmed: true,
  },
  listTopUps: { method: 'GET', path: '/lines/{lineId}/top-ups', access: customers },
  listCompanyTopUps: { method: 'GET', path: '/top-ups', access: ['manager'] },
  getTopUp: { method: 'GET', path: '/top-ups/{topUpId}', access: customers },
  receivePaymentCallback: { method: 'POST', path: '/payments/callback', access: 'public' },
} as const satisfies Routes;
