import { customers, roles, type Routes } from '../../route.ts';

export const accountRoutes = {
  sendCode: { method: 'POST', path: '/auth/otp', access: 'public' },
  register: { method: 'POST', path: '/auth/register', access: 'public' },
  signInWithCode: { method: 'POST', path: '/auth/verify', access: 'public' },
  signInWithPassword: { method: 'POST', path: '/auth/login', access: 'public' },
  signInByNetwork: { method: 'POST', path: '/auth/network', access: 'public' },
  sendResetMail: { method: 'POST', path: '/auth/reset/mail', access: 'public' },
  resetPassword: { method: 'POST', path: '/auth/reset', access: 'public' },
  signOut: { method: 'POST', path: '/auth/logout', access: roles, allowsUnconfirmed: true },
  signOutEverywhere: { method: 'POST', path: '/auth/logout-everywhere', access: roles },

  getAccount: { method: 'GET', path: '/account', access: roles },
  sendOwnCode: {
    method: 'POST',
    path: '/account/otp',
    access: ['employee'],
    allowsUnconfirmed: true,
  },
  confirmSession: {
    method: 'POST',
    path: '/account/confirmation',
    access: ['employee'],
    allowsUnconfirmed: true,
  },
  setFirstPassword: {
    method: 'POST',
    path: '/account/first-password',
    access: ['employee'],
    allowsUnconfirmed: true,
  },
  changePassword: { method: 'POST', path: '/account/password', access: roles },
  deleteLogin: { method: 'POST', path: '/account/deletion', access: customers },

  getPortals: { method: 'GET', path: '/portals', access: 'public' },
  createManager: { method: 'POST', path: '/internal/managers', access: 'internal' },
  removeManager: { method: 'DELETE', path: '/internal/managers', access: 'internal' },
  createAgent: { method: 'POST', path: '/internal/agents', access: 'internal' },
  removeAgent: { method: 'DELETE', path: '/internal/agents', access: 'internal' },
} as const satisfies Routes;
