import type { Routes } from '../../route.ts';

export const abroadRoutes = {} as const satisfies Routes;
