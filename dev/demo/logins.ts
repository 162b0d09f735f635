import type { Session } from '@telecom/contract/features/accounts/schemas';

import { callServer, ServerRefusal } from '../call-server.ts';
import type { World } from '../world.ts';
import { companies } from './fleet.ts';

export const DEMO_PASSWORD = 'maestrale27';

export const demoLogins = [
  { name: '348 100 0001', about: 'employee, family A, prepaid SIM' },
  { name: '348 100 0002', about: 'employee, family A, standard SIM' },
  { name: '335 200 0001', about: 'employee, family B, standard SIM' },
  {
    name: 'giulia@bellandi.example',
    about: 'manager, family A, 7 lines',
    manages: companies.studio,
  },
  {
    name: 'marco@maestrale.example',
    about: 'manager, family B, 400 lines',
    manages: companies.logistica,
  },
  { name: 'sara@operatore.example', about: 'support agent, at /agent', isAgent: true },
];

export const unregisteredNumbers = ['348 100 0003', '348 100 0004', '348 100 0005'];

/** Creates the logins as their users and the portal would: through the API. */
export async function createDemoLogins(world: World): Promise<void> {
  for (const login of demoLogins) {
    await createLogin(world, login).catch((error: unknown) => {
      // A conflict means that an interrupted first start already made this login.
      if (!(error instanceof ServerRefusal && error.statusCode === 409)) throw error;
    });
  }
}

async function createLogin(world: World, { name, manages, isAgent }: (typeof demoLogins)[number]) {
  const password = DEMO_PASSWORD;
  if (isAgent) return callServer(world, 'createAgent', { body: { email: name, password } });
  if (manages) {
    const body = { vatNumber: manages.vatNumber, email: name, password };
    return callServer(world, 'createManager', { body });
  }
  await callServer(world, 'sendCode', { body: { phone: name, purpose: 'register' } });
  const code = world.sms.lastCodeFor(name)!;
  return callServer(world, 'register', { body: { phone: name, code, password, consent: true } });
}

export function demoSession(world: World, name: string) {
  const login = name.includes('@') ? { email: name } : { phone: name };
  const body = { ...login, password: DEMO_PASSWORD };
  return callServer(world, 'signInWithPassword', { body, headers: {} }) as Promise<Session>;
}
