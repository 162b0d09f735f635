import type { Routes } from '../../route.ts';

export const custodyRoutes = {} as const satisfies Routes;
