import { issueSession } from '@telecom/server/features/accounts/sessions';

import { createClient } from './client.ts';

/**
 * A feature's `test/api/NAME/access.ts` may export:
 * - `publicEndpoints`, the names of its endpoints that anyone may call;
 * - `createOwnedIds(world, { employee, manager })`, which gives, for each of its path parameters,
 *   the id of something that belongs to these two.
 */
const fixtures = Object.values(import.meta.glob('../api/*/access.ts', { eager: true }));

export const publicEndpoints = fixtures.flatMap((fixture) => fixture.publicEndpoints ?? []);

/** A signed-in client for each role, and the ids of things that are theirs. */
export async function givenOwners(world) {
  const { given } = world;
  const employee = await given.employee();
  const manager = await given.managerOf(employee.line.companyId);
  const owners = { employee, manager, agent: await given.agent() };

  const ids = { lineId: employee.line.id };
  for (const fixture of fixtures) Object.assign(ids, await fixture.createOwnedIds?.(world, owners));
  return { owners, ids };
}

/** Skips the password, whose hashing would be most of a walk's time. */
export async function newSessionOf({ url, context }, { user }) {
  const { token } = await issueSession(context, context.db, { userId: user.id });
  return { ...createClient(url, token), token };
}
