import { once } from 'node:events';
import { createServer } from 'node:net';

import { addDays, dayInRome } from '@telecom/contract/calendar';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/databases.ts';
import { DEMO_PASSWORD, demoLogins } from '../../../dev/demo/logins.ts';
import { readDevVariables } from '../../../dev/variables.ts';
import { bodyOf, createClient } from '../../support/client.ts';
import { startCommand } from '../../support/commands.ts';

const { DATABASE_URL } = readDevVariables();
const startDev = (env) => startCommand(['dev/main.ts', '--server-only'], env);
const oneSentence = (pattern) => ({
  exitCode: 1,
  output: expect.stringMatching(new RegExp(`^.*${pattern}.*\\.\n$`)),
});

async function missingDatabase() {
  const database = await createScratchDatabase(DATABASE_URL);
  await database.drop();
  onTestFinished(() => database.drop());
  return database.url;
}

test(
  'creates its database, keeps the demo current, stops on Ctrl-C and keeps its data',
  { timeout: 180_000 },
  async () => {
    const env = { DATABASE_URL: await missingDatabase(), PORT: 0, PANEL_PORT: 0 };

    async function whileRunning(work) {
      const dev = startDev(env);
      await expect.poll(dev.output, { timeout: 80_000 }).toContain(DEMO_PASSWORD);
      const [origin, panel] = dev
        .output()
        .match(/http:\/\/[\d.]+:\d+/g)
        .slice(-2);
      const result = await work(origin, panel);
      dev.child.kill('SIGINT');
      expect((await dev.result).exitCode).toBe(0);
      return result;
    }

    async function demoLine(origin) {
      const login = { phone: demoLogins[0].name, password: DEMO_PASSWORD };
      const { token, user } = bodyOf(await createClient(origin).post('/auth/login', login));
      const { today, lastUsageOn, usage } = await createClient(origin, token).read(
        `/lines/${user.primaryLineId}`,
      );
      expect(lastUsageOn).toBe(today);
      return { today, usage };
    }

    const inAnotherCycle = addDays(dayInRome(new Date()), 40);
    const before = await whileRunning(async (origin, panel) => {
      const body = new URLSearchParams({ now: `${inAnotherCycle}T10:00Z` });
      await fetch(`${panel}/clock`, { method: 'POST', body });
      await fetch(`${panel}/settle`, { method: 'POST' });
      return demoLine(origin);
    });
    expect(before.today).toBe(inAnotherCycle);
    expect(await whileRunning(demoLine)).toEqual(before);
  },
);

test('a missing PostgreSQL gets one sentence', async () => {
  const { result } = startDev({
    DATABASE_URL: `postgres://postgres@localhost:${await getPort()}/telecom`,
  });
  expect(await result).toEqual(oneSentence('does not answer .* set DATABASE_URL'));
});

test('a refused login gets one sentence', async () => {
  const url = Object.assign(new URL(DATABASE_URL), {
    username: 'nobody_at_all',
    password: 'wrong',
  });
  expect(await startDev({ DATABASE_URL: url.href }).result).toEqual(
    oneSentence('refused the login'),
  );
});

test('a busy port gets one sentence', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => squatter.close());
  await once(squatter, 'listening');
  const { result } = startDev({
    DATABASE_URL: await missingDatabase(),
    PORT: squatter.address().port,
    PANEL_PORT: 0,
  });
  expect(await result).toEqual(oneSentence('is busy: .* set PORT'));
});

test('a missing Chromium gets one sentence', async () => {
  const { result } = startCommand(['test/support/preflight.ts'], {
    CHROMIUM_PATH: 'no-such-browser',
  });
  expect(await result).toEqual(oneSentence('Chromium was not found'));
});
