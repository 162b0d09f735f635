import type { Routes } from '../../route.ts';

export const holderRoutes = {} as const satisfies Routes;
