import { expect, test } from 'vitest';

import { readDevVariables } from '../../../dev/variables.ts';
import { startWorld } from '../../../dev/world.ts';
import { worldForFile } from '../../support/api-world.ts';
import { createClient } from '../../support/client.ts';
import { PASSWORD } from '../../support/given.ts';
import { aSim } from '../../support/records.ts';

const world = await worldForFile();
const { given, db } = world;

const old = readDevVariables();
const NEW = 'n'.repeat(32);

/** A further server on the same database, with these settings changed. */
async function restartWith(changes) {
  const variables = { ...old, DATABASE_URL: world.databaseUrl, PORT: 0, LOG_LEVEL: 'silent' };
  const server = await startWorld({ ...variables, ...changes }, { sweeps: [] });
  return {
    ...server,
    as: (token) => createClient(server.url, token),
    [Symbol.asyncDispose]: server.close,
  };
}

test('a spare session secret or internal token works until it is removed', async () => {
  const { token, line, deviceKey } = await given.employee();
  const renewed = { SESSION_SECRET: NEW, INTERNAL_TOKEN: NEW };
  const statuses = async (server, session, internal) => [
    (await server.as(session).get('/lines')).status,
    (await server.as(internal).get('/internal/metrics')).status,
  ];

  await using during = await restartWith({
    ...renewed,
    SPARE_SESSION_SECRET: old.SESSION_SECRET,
    SPARE_INTERNAL_TOKEN: old.INTERNAL_TOKEN,
  });
  expect(await statuses(during, token, old.INTERNAL_TOKEN)).toEqual([200, 200]);
  // A device key made under the old secret still tells its owner from a guesser.
  const signIn = (password, headers) =>
    during.as().post('/auth/login', { phone: line.number, password }, headers);
  for (let guess = 0; guess < 10; guess++) await signIn('wrong');
  expect((await signIn(PASSWORD)).status).toBe(429);
  const login = await signIn(PASSWORD, { 'device-key': deviceKey });

  await using after = await restartWith(renewed);
  expect(await statuses(after, token, old.INTERNAL_TOKEN)).toEqual([401, 401]);
  expect(await statuses(after, login.body.token, NEW)).toEqual([200, 200]);
});

test('PINs move to a new key, and the old one cannot be dropped before they have', async () => {
  const { token, line } = await given.employee();
  const { pin, puk } = await given.feed('sims', aSim(line));
  const underOldKey = await db.selectFrom('sims').selectAll().executeTakeFirstOrThrow();
  const revealAt = async (server) =>
    (await server.as(token).post(`/lines/${line.id}/sim/reveal`, { password: PASSWORD })).body;
  await expect(restartWith({ SIM_KEY: NEW })).rejects.toThrow('keep it as SPARE_SIM_KEY');

  {
    await using notYetSwapped = await restartWith({ SPARE_SIM_KEY: NEW });
    await using swapped = await restartWith({ SIM_KEY: NEW, SPARE_SIM_KEY: old.SIM_KEY });
    await swapped.settle();
    await notYetSwapped.settle();
    expect(await revealAt(notYetSwapped)).toEqual({ pin, puk });

    await db.updateTable('sims').set(underOldKey).execute();
    expect(await revealAt(swapped)).toEqual({ pin, puk });
    await swapped.settle();
  }

  await using after = await restartWith({ SIM_KEY: NEW });
  expect(await revealAt(after)).toEqual({ pin, puk });
  await expect(restartWith({})).rejects.toThrow('encrypted with another key');
});
