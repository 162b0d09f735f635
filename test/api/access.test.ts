// Walks every endpoint of the contract, so a new one is covered by being added there.
import { fillPath, roles } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import { schemas } from '@telecom/contract/schemas';
import { describe, expect, test } from 'vitest';

import { givenOwners, newSessionOf, publicEndpoints } from '../support/access-fixtures.ts';
import { worldForFile } from '../support/api-world.ts';
import { createClient, refusal } from '../support/client.ts';

const world = await worldForFile();
const { given } = world;

const { owners, ids } = await givenOwners(world);
const { employee } = owners;
const { companyId } = employee.line;

const colleague = await given.employee({ companyId });
const stranger = await given.employee();
const outsiders = {
  'a colleague': colleague,
  "another company's employee": stranger,
  "another company's manager": await given.managerOf(stranger.line.companyId),
  'another agent': await given.agent(),
};

const signInAgain = (client) => newSessionOf(world, client);

function call(client, name) {
  const { method, path } = routes[name];
  const { query, body, headers } = schemas[name].example ?? {};
  const url = fillPath(
    path,
    (parameter) => ids[parameter] ?? expect.fail(`Add ${parameter} to the feature's access.ts`),
  );
  return client.request(method, `${url}?${new URLSearchParams(query)}`, body, headers);
}

const endpoints = Object.entries(routes).map(([name, route]) => ({ name, ...route }));
const unauthenticated = refusal(401, 'unauthenticated');

test("an endpoint is public only if its feature's tests say so too", () => {
  const names = endpoints.filter(({ access }) => access === 'public').map(({ name }) => name);
  expect(new Set(names)).toEqual(new Set(publicEndpoints));
});

describe.each(endpoints.filter(({ access }) => access === 'internal'))(
  '$method $path',
  ({ name }) => {
    test('refuses all but the internal token', async () => {
      for (const client of [
        world.api,
        createClient(world.url, 'a-guess'),
        ...Object.values(owners),
      ]) {
        expect(await call(client, name)).toMatchObject(unauthenticated);
      }
      expect(await call(world.internal, name)).not.toMatchObject(unauthenticated);
    });
  },
);

describe.each(endpoints.filter(({ access }) => Array.isArray(access)))(
  '$method $path',
  ({ name, method, path, access, allowsUnconfirmed }) => {
    test('refuses an anonymous caller, and the internal token', async () => {
      expect(await call(world.api, name)).toMatchObject(unauthenticated);
      expect(await call(world.internal, name)).toMatchObject(unauthenticated);
    });

    test.each(access)('refuses a revoked login: %s', async (role) => {
      const revoked = await signInAgain(owners[role]);
      await revoked.post('/auth/logout');
      expect(await call(revoked, name)).toMatchObject(unauthenticated);
    });

    test.each(roles.filter((role) => !access.includes(role)))(
      'refuses the wrong role: %s',
      async (role) => {
        expect(await call(await signInAgain(owners[role]), name)).toMatchObject(
          refusal(403, 'forbidden'),
        );
      },
    );

    test.each(access.filter((role) => role === 'employee'))(
      'holds back a write, and no read, by an unconfirmed %s',
      async () => {
        const { body } = await call(await given.onNetwork(employee.line), name);
        expect(body.code === 'confirmationRequired').toBe(method !== 'GET' && !allowsUnconfirmed);
      },
    );

    const admitted = Object.entries(outsiders).filter(([, { user }]) => access.includes(user.role));
    test.each(admitted)("shows nothing of the owner's to %s", async (_, outsider) => {
      const reply = await call(await signInAgain(outsider), name);
      expect(reply).toMatchObject(path.includes('{') ? refusal(404, 'notFound') : {});
      expect(reply.status).toBeLessThan(500);
      for (const id of Object.values(ids))
        expect(JSON.stringify(reply.body)).not.toContain(`"${id}"`);
    });

    // Without this, the 404s above could come from a wrong id or a broken example.
    test('admits the owner', async () => {
      const { status, body } = await call(await signInAgain(owners[access[0]]), name);
      expect(['unauthenticated', 'forbidden', 'notFound', 'invalidInput']).not.toContain(body.code);
      expect(status).toBeLessThan(500);
    });
  },
);
