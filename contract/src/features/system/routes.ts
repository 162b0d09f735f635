import type { Routes } from '../../route.ts';

export const systemRoutes = {
  getLiveness: { method: 'GET', path: '/live', access: 'public' },
  getHealth: { method: 'GET', path: '/health', access: 'public' },
  getMetrics: { method: 'GET', path: '/internal/metrics', access: 'internal' },
  getOpenApi: { method: 'GET', path: '/openapi.json', access: 'public' },
} as const satisfies Routes;
