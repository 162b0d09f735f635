import { customers, type Routes } from '../../route.ts';

export const offerRoutes = {
  getPlan: { method: 'GET', path: '/lines/{lineId}/plan', access: customers },
  compareOffers: { method: 'GET', path: '/lines/{lineId}/offer-comparison', access: customers },
  changeOffer: { method: 'POST', path: '/lines/{lineId}/offer-changes', access: customers },
  changeOption: { method: 'POST', path: '/lines/{lineId}/option-requests', access: customers },
} as const satisfies Routes;
