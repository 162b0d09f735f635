import type { Routes } from '../../route.ts';

export const savingRoutes = {} as const satisfies Routes;
