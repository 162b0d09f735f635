import type { Routes } from '../../route.ts';

export const systemRoutes = {
  getHealth: { method: 'GET', path: '/health', access: 'public' },
  getOpenApi: { method: 'GET', path: '/openapi.json', access: 'public' },
} as const satisfies Routes;
