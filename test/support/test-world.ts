import { defaultLimits } from '@telecom/server/limits';

import { createScratchDatabase } from '../../dev/databases.ts';
import { startPanel } from '../../dev/panel/panel.ts';
import { readDevVariables } from '../../dev/variables.ts';
import { startWorld } from '../../dev/world.ts';
import { createClient } from './client.ts';
import { createGiven } from './given.ts';

export const NOW = '2027-01-08T10:00:00Z';

/** A world on a database of its own, whose sweeps run only when a test settles it. */
export async function startTestWorld({ limits, ...settings } = {}) {
  const variables = readDevVariables();
  const database = await createScratchDatabase(
    variables.DATABASE_URL,
    process.env.TEMPLATE_DATABASE_URL,
  );
  const logs = [];

  const world = await startWorld(
    { ...variables, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: 0, LOG_LEVEL: 'info' },
    {
      now: NOW,
      settings: { limits: { ...defaultLimits, ...limits }, ...settings },
      logStream: { write: (line) => logs.push(line) },
      sweeps: [],
    },
  );

  const panel = await startPanel(world, { host: '127.0.0.1', port: 0 });

  const api = createClient(world.url);
  const internal = createClient(world.url, variables.INTERNAL_TOKEN);
  return {
    ...world,
    db: world.context.db,
    databaseUrl: database.url,
    panelUrl: panel.url,
    logs,
    api,
    internal,
    given: createGiven(world, { api, internal }),
    async close() {
      await panel.close();
      await world.close();
      await database.drop();
    },
  };
}
