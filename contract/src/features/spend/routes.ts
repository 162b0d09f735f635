import type { Routes } from '../../route.ts';

export const spendRoutes = {} as const satisfies Routes;
