import { customers, type Routes } from '../../route.ts';

export const lineRoutes = {
  listLines: { method: 'GET', path: '/lines', access: customers },
  getLine: { method: 'GET', path: '/lines/{lineId}', access: customers },
} as const satisfies Routes;
