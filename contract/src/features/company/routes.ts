import type { Routes } from '../../route.ts';

export const companyRoutes = {} as const satisfies Routes;
