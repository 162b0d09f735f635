import type { Routes } from '../../route.ts';

export const fixedLineRoutes = {} as const satisfies Routes;
