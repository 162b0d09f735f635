import type { Routes } from '../../route.ts';

export const bulkChangeRoutes = {} as const satisfies Routes;
