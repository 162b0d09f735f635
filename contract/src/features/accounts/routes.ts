import { roles, type Routes } from '../../route.ts';

export const accountRoutes = {
  sendCode: { method: 'POST', path: '/auth/otp', access: 'public' },
  register: { method: 'POST', path: '/auth/register', access: 'public' },
  signInWithCode: { method: 'POST', path: '/auth/verify', access: 'public' },
  signInWithPassword: { method: 'POST', path: '/auth/login', access: 'public' },
  signOut: { method: 'POST', path: '/auth/logout', access: roles },
  getPortals: { method: 'GET', path: '/portals', access: 'public' },
  createManager: { method: 'POST', path: '/internal/managers', access: 'internal' },
} as const satisfies Routes;
