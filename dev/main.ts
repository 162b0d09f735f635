// The entry point of `npm run dev`, and of `npm run dev:server` with `--server-only`.
import { parseArgs } from 'node:util';

import { runCommand } from '@telecom/server/setup-error';
import { onStopSignal } from '@telecom/server/stop-signal';

import { startBundler } from './bundler.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { startDemo } from './demo/demo.ts';
import { demoLogins, DEMO_PASSWORD, unregisteredNumbers } from './demo/logins.ts';
import { startPanel } from './panel/panel.ts';
import { requireFreePort, startProxy } from './proxy.ts';
import { readDevVariables } from './variables.ts';
import { startWorld } from './world.ts';

const ROUTINES_EVERY_MS = 3000;

const { values: flags } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
const withApp = !flags['server-only'];

await runCommand(async () => {
  const running = new AsyncDisposableStack();
  onStopSignal(() => running.disposeAsync());

  const variables = readDevVariables();
  const { HOST: host, PORT: port } = variables;
  await createDatabaseIfMissing(variables.DATABASE_URL);
  await requireFreePort(host, port);

  // A proxy takes PORT once all else is ready, and gives app and API one origin as in production.
  const world = await startWorld(variables, {
    settings: { host: '127.0.0.1', port: 0, trustedProxies: '127.0.0.1' },
  });
  running.defer(world.close);
  await startDemo(world);
  world.sms.events.on('sent', ({ to, text }) => console.log(`SMS to ${to}: ${text}`));

  const timer = setInterval(() => void world.runRoutines().catch(console.error), ROUTINES_EVERY_MS);
  running.defer(() => clearInterval(timer));

  const panel = await startPanel(world, { host, port: variables.PANEL_PORT });
  running.defer(panel.close);

  const bundler = withApp ? await startBundler(`http://${host}:${port}`) : undefined;
  running.defer(() => bundler?.close());

  const { url, close } = await startProxy({
    host,
    port,
    api: world.url,
    pages: (bundler ?? world).url,
  });
  running.defer(close);

  console.log(`
${withApp ? `  App       ${url}\n` : ''}  API page  ${url}/api/docs
  Panel     ${panel.url}  (read SMS, add usage, move time)

  Demo logins, all with the password ${DEMO_PASSWORD}
${demoLogins.map(({ name, about }) => `    ${name.padEnd(30)}${about}`).join('\n')}

  Numbers to register (offer family A): ${unregisteredNumbers.join(', ')}
`);
});
