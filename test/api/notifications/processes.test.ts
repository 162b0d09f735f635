import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { seededRandom } from '../../../dev/random.ts';
import { worldForFile } from '../../support/api-world.ts';
import { startCommand } from '../../support/commands.ts';
import { inboxOf, loadAlone, notify, openStream } from '../../support/notifications.ts';
import { aUsage } from '../../support/records.ts';

const world = await worldForFile();
const random = seededRandom(process.env.SEED ?? 1);

const listeners = sql`
  from pg_stat_activity where datname = current_database() and application_name = 'live hub'
`;
const killListeners = async () =>
  (await sql`select pg_terminate_backend(pid) ${listeners}`.execute(world.db)).rows.length;
const idsOf = (notifications) => notifications.map(({ id }) => String(id)).toSorted();

test('with two processes, clients cut at random and LISTEN killed, each gets its own once', async () => {
  const second = startCommand(['test/support/server-process.ts'], {
    DATABASE_URL: world.databaseUrl,
  });
  const users = [];
  while (users.length < 6) users.push(await world.given.employee());
  await expect.poll(second.output).toMatch(/Serving \S+\n/);
  const origins = [world.url, /Serving (\S+)/.exec(second.output())[1]];

  const clients = await Promise.all(
    users.flatMap((user) =>
      origins.map(async (origin) => ({ user, stream: await openStream(origin, user) })),
    ),
  );
  async function cutAndReconnect(client) {
    await client.stream.cut();
    client.stream = await openStream(random.pick(origins), client.user, client.stream);
  }

  let killed = 0;
  for (let round = 1; round <= 40; round++) {
    const usage = users.map(({ line }) => aUsage(line, { dataMb: 300 * round, sms: 3 * round }));
    await Promise.all([
      loadAlone(world, 'usage', ...usage),
      ...users.filter(() => random.chance(0.5)).map((user) => notify(world, user)),
      ...clients.filter(() => random.chance(0.25)).map(cutAndReconnect),
    ]);
    if (round % 10 === 0) killed += await killListeners();
  }
  // Nobody is listening now, and no client reconnects again.
  for (const user of users) await notify(world, user);

  expect(killed).toBeGreaterThanOrEqual(2);
  for (const { user, stream } of clients) {
    const inbox = await inboxOf(user);
    expect(inbox.filter(({ type }) => type === 'threshold')).toHaveLength(4);
    await expect.poll(() => idsOf(stream.arrived)).toEqual(idsOf(inbox));
  }
});
