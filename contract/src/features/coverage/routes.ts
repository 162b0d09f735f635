import type { Routes } from '../../route.ts';

export const coverageRoutes = {} as const satisfies Routes;
