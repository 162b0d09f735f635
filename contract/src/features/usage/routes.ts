import type { Routes } from '../../route.ts';

export const usageRoutes = {} as const satisfies Routes;
