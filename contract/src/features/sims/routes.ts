import type { Routes } from '../../route.ts';

export const simRoutes = {} as const satisfies Routes;
