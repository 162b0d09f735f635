import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { collectDefaultMetrics } from 'prom-client';
import { z } from 'zod';

import { systemClock } from './clock.ts';
import { loadOperator } from './load-operator.ts';
import { startServer } from './server.ts';
import { readVariables, toSettings, variables } from './settings.ts';
import { runCommand, SetupError } from './setup-error.ts';
import { onStopSignal } from './stop-signal.ts';

const webRoot = join(import.meta.dirname, '../../app/dist/web');

await runCommand(async () => {
  const values = readVariables(variables.extend({ OPERATOR_MODULE: z.string() }), process.env);
  const operator = await loadOperator(values.OPERATOR_MODULE);
  if (!existsSync(webRoot)) throw new SetupError('The web app is not built: run `npm run build`.');

  const settings = { ...toSettings(values), webRoot };
  const server = await startServer({ settings, operator, clock: systemClock });
  collectDefaultMetrics({ register: server.context.metrics });

  onStopSignal(async () => {
    server.context.log.info('stopping');
    await server.close();
  });
});
