import { customers, type Routes } from '../../route.ts';

export const abroadRoutes = {
  getRoaming: { method: 'GET', path: '/roaming', access: customers },
} as const satisfies Routes;
