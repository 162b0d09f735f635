import type { accountRoutes } from '@telecom/contract/features/accounts/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { createManager } from './managers.ts';
import { signInWithPassword } from './password-sign-in.ts';
import { signOut } from './sessions.ts';
import { register, sendCode, signInWithCode } from './sms-sign-in.ts';

export const accountHandlers: HandlersFor<typeof accountRoutes> = {
  sendCode,
  register,
  signInWithCode,
  signInWithPassword,
  signOut,
  getPortals: ({ settings }) => Promise.resolve(settings.portalUrls),
  createManager,
};
