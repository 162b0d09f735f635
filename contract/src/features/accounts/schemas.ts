import { z } from 'zod';

import { customers } from '../../route.ts';
import { billingId, email, text, vatNumber, type SchemasFor } from '../../schema.ts';
import type { accountRoutes } from './routes.ts';
import { CODE_PATTERN, offerFamilies, PASSWORD_MAX_LENGTH } from './rules.ts';

export const phone = text(40).describe('An Italian mobile number, in any usual spelling.');
export const code = z.string().regex(CODE_PATTERN, 'must be the digits from the SMS');
export const password = text(PASSWORD_MAX_LENGTH);
export const codeSent = z.object({ expiresInSeconds: z.int() });

export const user = z.object({
  id: z.uuid(),
  role: z.enum(customers),
  offerFamily: z.enum(offerFamilies),
  companyId: billingId,
  companyName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  primaryLineId: billingId.nullable(),
});
export type User = z.output<typeof user>;

const session = z.object({
  token: z.string(),
  user,
  deviceKey: z.string().describe('For the `Device-Key` header of later sign-ins.'),
});
export type Session = z.output<typeof session>;

const agent = z.object({ id: z.uuid(), role: z.literal('agent'), email: z.string() });
export type Agent = z.output<typeof agent>;

export const accountSchemas = {
  sendCode: {
    summary: "Send a one-time code by SMS. The reply is the same if the number is no customer's",
    body: z.object({ phone, purpose: z.enum(['register', 'signIn', 'reset']) }),
    output: codeSent,
    example: { body: { phone: '347 000 0000', purpose: 'register' } },
  },
  register: {
    summary: 'Register an employee with the code sent to their number',
    body: z.object({ phone, code, password, consent: z.boolean() }),
    output: session,
    example: {
      body: { phone: '347 000 0000', code: '482913', password: 'tramontana27', consent: true },
    },
  },
  signInWithCode: {
    summary: 'Sign in with an SMS code. A number with no login gets one, with `consent`',
    body: z.object({ phone, code, consent: z.boolean().default(false) }),
    output: session,
    example: { body: { phone: '347 000 0000', code: '482913' } },
  },
  signInWithPassword: {
    summary: 'Sign in with a password: employees by phone, managers and agents by e-mail',
    body: z.union([z.object({ phone, password }), z.object({ email, password })], {
      error: 'must hold a password, with a phone or a valid email',
    }),
    headers: z.object({
      'device-key': text(100)
        .optional()
        .describe(
          "From an earlier sign-in. With it, other people's wrong guesses never block you.",
        ),
    }),
    output: session.extend({ user: z.discriminatedUnion('role', [user, agent]) }),
    example: { body: { phone: '347 000 0000', password: 'tramontana27' } },
  },
  signInByNetwork: {
    summary: 'Sign in as the SIM that the mobile network vouches for. A first time needs `consent`',
    body: z.object({ consent: z.boolean().default(false) }),
    output: session,
    example: { body: { consent: true } },
  },
  sendResetMail: {
    summary:
      'E-mail a code for a password reset. The reply is the same if the address has no login',
    body: z.object({ email }),
    output: codeSent,
    example: { body: { email: 'anna@example.com' } },
  },
  resetPassword: {
    summary: 'Replace a forgotten password with a code, end every session and start a new one',
    body: z.union([z.object({ phone, code, password }), z.object({ email, code, password })], {
      error: 'must hold a code and a password, with a phone or a valid email',
    }),
    output: session,
    example: { body: { phone: '347 000 0000', code: '482913', password: 'grecale58' } },
  },
  signOut: {
    summary: 'End this session',
  },
  signOutEverywhere: {
    summary: 'End every session of this login',
  },
  getAccount: {
    summary: 'Say whether this login has a password',
    output: z.object({ hasPassword: z.boolean() }),
  },
  sendOwnCode: {
    summary: "Text a one-time code to the caller's own SIM",
    body: z.object({ purpose: z.enum(['confirm', 'setPassword']) }),
    output: codeSent,
    example: { body: { purpose: 'confirm' } },
  },
  confirmSession: {
    summary: 'Let a session from a network sign-in make changes',
    body: z.object({ code }),
    example: { body: { code: '482913' } },
  },
  setFirstPassword: {
    summary: 'Give a password to a login that has none. It also confirms the session',
    body: z.object({ code, password }),
    example: { body: { code: '482913', password: 'grecale58' } },
  },
  changePassword: {
    summary: 'Change the password, and end every session of this login',
    body: z.object({ password, newPassword: password }),
    example: { body: { password: 'grecale58', newPassword: 'scirocco63' } },
  },
  deleteLogin: {
    summary: 'Delete this login. Its lines and their history stay',
    body: z.object({ password: password.default('').describe('Needed if the login has one.') }),
    example: { body: { password: 'grecale58' } },
  },
  getPortals: {
    summary: "Give the address of each offer family's web portal",
    output: z.object({ A: z.string(), B: z.string() }),
  },
  createManager: {
    summary: "Create a manager's login, once the portal has proved their authority",
    body: z.object({ vatNumber, billingAccount: text(64).optional(), email, password }),
    output: user,
    example: {
      body: { vatNumber: '01234567897', email: 'anna@example.com', password: 'tramontana27' },
    },
  },
  removeManager: {
    summary: "Delete a manager's login, and end its sessions",
    query: z.object({ email }),
    example: { query: { email: 'anna@example.com' } },
  },
  createAgent: {
    summary: "Create a support agent's login",
    body: z.object({ email, password }),
    output: agent,
    example: { body: { email: 'sara@example.com', password: 'tramontana27' } },
  },
  removeAgent: {
    summary: "Delete an agent's login, and end its sessions. Their chats go back to the queue",
    query: z.object({ email }),
    example: { query: { email: 'sara@example.com' } },
  },
} satisfies SchemasFor<typeof accountRoutes>;
