import type { Routes } from '../../route.ts';

export const invoiceRoutes = {} as const satisfies Routes;
