import { expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/databases.ts';
import { readDevVariables } from '../../../dev/variables.ts';
import { createClient } from '../../support/client.ts';
import { startCommand, temporaryFile } from '../../support/commands.ts';
import { PASSWORD } from '../../support/given.ts';

const start = (env) => startCommand(['server/src/main.ts'], env);

const settings = {
  ...readDevVariables(),
  HOST: '127.0.0.1',
  LOG_LEVEL: 'info',
  SMTP_URL: 'smtp://mail.invalid',
  PORTAL_URL_A: 'https://a.portal.invalid',
  PORTAL_URL_B: 'https://b.portal.invalid',
  OPERATOR_MODULE: 'test/support/operator-module.ts',
};

async function startOn(databaseUrl) {
  const server = start({ ...settings, DATABASE_URL: databaseUrl, PORT: 0 });
  await expect.poll(server.output).toContain('Server listening');
  return { ...server, url: server.output().match(/Server listening at ([^"]+)/)[1] };
}

async function emptyDatabase() {
  const database = await createScratchDatabase(settings.DATABASE_URL);
  onTestFinished(() => database.drop());
  return database.url;
}

test('without its settings it refuses to start, and names all that is missing', async () => {
  const { exitCode, output } = await start({ SESSION_SECRET: 'short' }).result;
  expect(exitCode).toBe(1);
  expect(output).toContain('SESSION_SECRET is wrong');
  for (const name of ['DATABASE_URL', 'SIM_KEY', 'INTERNAL_TOKEN', 'OPERATOR_MODULE']) {
    expect(output).toContain(`${name} is missing`);
  }
});

test('an operator module that lacks a method is refused', async () => {
  const OPERATOR_MODULE = await temporaryFile('operator.mjs', 'export default { sms: {} };');
  const { exitCode, output } = await start({ ...settings, OPERATOR_MODULE }).result;
  expect(exitCode).toBe(1);
  expect(output).toContain('sms.send, backOffice.changesSince');
});

test('two processes start together on an empty database, sync by themselves and stop cleanly', async () => {
  const databaseUrl = await emptyDatabase();
  const servers = await Promise.all([startOn(databaseUrl), startOn(databaseUrl)]);
  const [first, second] = servers.map(({ url }) => createClient(url, settings.INTERNAL_TOKEN));

  const manager = { vatNumber: '01234567897', email: 'anna@example.com', password: PASSWORD };
  await expect.poll(async () => (await first.post('/internal/managers', manager)).status).toBe(200);
  expect((await second.post('/auth/login', manager)).body.user.role).toBe('manager');

  for (const { child, result } of servers) {
    child.kill('SIGTERM');
    const { exitCode, output } = await result;
    expect(exitCode).toBe(0);
    expect(
      output
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line).msg),
    ).toContain('stopping');
  }
});

test('it stops even if the reader of its log has gone', async () => {
  const { child, result } = await startOn(await emptyDatabase());
  child.stdout.destroy();
  child.kill('SIGTERM');
  expect((await result).exitCode).toBe(0);
});

test('serves the web app at every screen address, compressed and cacheable', async () => {
  const { url } = await startOn(await emptyDatabase());

  const page = await fetch(`${url}/lines/L-1`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");

  const [, scriptPath] = /<script src="([^"]+)"/.exec(await page.text());
  for (const encoding of ['br', 'gzip']) {
    const script = await fetch(url + scriptPath, { headers: { 'accept-encoding': encoding } });
    expect(script.headers.get('content-encoding')).toBe(encoding);
    expect(script.headers.get('cache-control')).toContain('immutable');
  }
  expect((await fetch(`${url}/_expo/gone.js`)).status).toBe(404);
  expect((await fetch(`${url}/api/gone`)).status).toBe(404);
  expect(await fetch(`${url}/lines/%E0`)).toMatchObject({ status: 200, url: `${url}/not-found` });
});
