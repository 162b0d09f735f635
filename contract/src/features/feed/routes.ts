import type { Routes } from '../../route.ts';

export const feedRoutes = {
  listRejectedRecords: { method: 'GET', path: '/internal/rejected-records', access: 'internal' },
} as const satisfies Routes;
