import type { Session } from '@telecom/contract/features/accounts/schemas';
import { API_BASE } from '@telecom/contract/route';
import { routes, type EndpointName } from '@telecom/contract/routes';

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
  const password = DEMO_PASSWORD;
  for (const { name, manages, isAgent } of demoLogins) {
    if (manages) {
      await post(world, 'createManager', { vatNumber: manages.vatNumber, email: name, password });
    } else if (isAgent) {
      await post(world, 'createAgent', { email: name, password });
    } else {
      await post(world, 'sendCode', { phone: name, purpose: 'register' });
      const code = world.sms.lastCodeFor(name);
      await post(world, 'register', { phone: name, code, password, consent: true });
    }
  }
}

export function demoSession(world: World, name: string): Promise<Session> {
  const login = name.includes('@') ? { email: name } : { phone: name };
  return post(world, 'signInWithPassword', { ...login, password: DEMO_PASSWORD });
}

async function post({ url, context }: World, name: EndpointName, body: object) {
  const response = await fetch(url + API_BASE + routes[name].path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${context.settings.internalToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  // A conflict means that an interrupted first start already made this login.
  if (!response.ok && response.status !== 409) throw new Error(`${name}: ${await response.text()}`);
  return response.json();
}
