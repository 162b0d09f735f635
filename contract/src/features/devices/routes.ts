import type { Routes } from '../../route.ts';

export const deviceRoutes = {
  listDevices: { method: 'GET', path: '/devices', access: ['manager'] },
  listLineDevices: { method: 'GET', path: '/lines/{lineId}/devices', access: ['manager'] },
} as const satisfies Routes;
