import type { accountRoutes } from '@telecom/contract/features/accounts/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { sendResetMail } from './mail-codes.ts';
import { createAgent, createManager, removeLogin } from './mail-logins.ts';
import { signInByNetwork } from './network-sign-in.ts';
import { confirmSession, sendOwnCode, setFirstPassword } from './own-codes.ts';
import { changePassword, deleteLogin, getAccount } from './own-login.ts';
import { resetPassword } from './password-reset.ts';
import { signInWithPassword } from './password-sign-in.ts';
import { signOut, signOutEverywhere } from './sessions.ts';
import { register, sendCode, signInWithCode } from './sms-sign-in.ts';

export const accountHandlers: HandlersFor<typeof accountRoutes> = {
  sendCode,
  register,
  signInWithCode,
  signInWithPassword,
  signInByNetwork,
  sendResetMail,
  resetPassword,
  signOut,
  signOutEverywhere,
  getAccount,
  sendOwnCode,
  confirmSession,
  setFirstPassword,
  changePassword,
  deleteLogin,
  getPortals: ({ settings }) => Promise.resolve(settings.portalUrls),
  createManager,
  removeManager: ({ db }, { query }) => removeLogin(db, 'manager', query.email),
  createAgent,
  removeAgent: ({ db }, { query }) => removeLogin(db, 'agent', query.email),
};
