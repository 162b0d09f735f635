import { customers, type Routes } from '../../route.ts';

export const usageRoutes = {
  getUsage: { method: 'GET', path: '/lines/{lineId}/usage', access: customers },
  listCharges: { method: 'GET', path: '/lines/{lineId}/charges', access: customers },
} as const satisfies Routes;
