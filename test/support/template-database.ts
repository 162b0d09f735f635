import { flushCompileCache } from 'node:module';

import { createScratchDatabase } from '../../dev/databases.ts';
import { readDevVariables } from '../../dev/variables.ts';
import { startWorld } from '../../dev/world.ts';

/** Runs once before the tests. Copying this database is quicker than migrating each test's own. */
export default async function createTemplate() {
  // Each server that a test starts can then skip compiling.
  flushCompileCache();
  const variables = readDevVariables();
  const { url, drop } = await createScratchDatabase(variables.DATABASE_URL);
  const world = await startWorld(
    { ...variables, DATABASE_URL: url, HOST: '127.0.0.1', PORT: 0 },
    { sweeps: [] },
  );
  await world.close();
  process.env.TEMPLATE_DATABASE_URL = url;
  return drop;
}
