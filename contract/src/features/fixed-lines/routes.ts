import type { Routes } from '../../route.ts';

export const fixedLineRoutes = {
  listFixedLineRequests: { method: 'GET', path: '/fixed-line-requests', access: ['manager'] },
  getFixedLineRequest: {
    method: 'GET',
    path: '/fixed-line-requests/{requestId}',
    access: ['manager'],
  },
} as const satisfies Routes;
