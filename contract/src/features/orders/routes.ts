import type { Routes } from '../../route.ts';

export const orderRoutes = {} as const satisfies Routes;
