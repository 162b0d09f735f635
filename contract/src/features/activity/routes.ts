import type { Routes } from '../../route.ts';

export const activityRoutes = {} as const satisfies Routes;
