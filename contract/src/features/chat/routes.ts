import type { Routes } from '../../route.ts';

export const chatRoutes = {} as const satisfies Routes;
