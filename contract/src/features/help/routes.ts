import type { Routes } from '../../route.ts';

export const helpRoutes = {} as const satisfies Routes;
