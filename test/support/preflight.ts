// Runs before the tests, so that a missing PostgreSQL or Chromium is one sentence, not many failures.
import { runCommand } from '@telecom/server/setup-error';

import { chromiumOptions } from '../../dev/chromium.ts';
import { createScratchDatabase } from '../../dev/databases.ts';
import { readDevVariables } from '../../dev/variables.ts';

await runCommand(async () => {
  chromiumOptions();
  const database = await createScratchDatabase(readDevVariables().DATABASE_URL);
  await database.drop();
});
