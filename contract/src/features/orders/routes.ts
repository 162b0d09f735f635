import { customers, type Routes } from '../../route.ts';

export const orderRoutes = {
  listOrders: { method: 'GET', path: '/lines/{lineId}/orders', access: customers },
} as const satisfies Routes;
