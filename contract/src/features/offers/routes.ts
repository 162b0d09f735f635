import type { Routes } from '../../route.ts';

export const offerRoutes = {} as const satisfies Routes;
