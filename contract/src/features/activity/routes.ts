import type { Routes } from '../../route.ts';

export const activityRoutes = {
  listActivity: { method: 'GET', path: '/activity', access: ['manager'] },
} as const satisfies Routes;
