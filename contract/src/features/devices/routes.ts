import type { Routes } from '../../route.ts';

export const deviceRoutes = {} as const satisfies Routes;
