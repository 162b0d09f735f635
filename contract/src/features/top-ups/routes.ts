import type { Routes } from '../../route.ts';

export const topUpRoutes = {} as const satisfies Routes;
