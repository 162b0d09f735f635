import type { Routes } from '../../route.ts';

export const companyRoutes = {
  getCompany: { method: 'GET', path: '/company', access: ['manager'] },
  listPromotions: { method: 'GET', path: '/promotions', access: ['manager'] },
  getPromotion: { method: 'GET', path: '/promotions/{promotionId}', access: ['manager'] },
} as const satisfies Routes;
