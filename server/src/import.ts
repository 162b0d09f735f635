// The entry point of `npm run import -- KIND FILE`.
import { createReadStream, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { systemClock } from './clock.ts';
import { UnreadableCsv } from './csv.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import type { ImportStep } from './features/feed/importer.ts';
import { importers } from './features/importers.ts';
import { readVariables, variables } from './settings.ts';
import { errorCode, explainDatabaseFailure, runCommand, SetupError } from './setup-error.ts';

const PROGRESS_EVERY_MS = 1000;

await runCommand(async () => {
  const { kind, importer, path, size } = readArguments();
  const needed = variables.pick({
    DATABASE_URL: true,
    SIM_KEY: true,
    USAGE_RETENTION_MONTHS: true,
  });
  const env = readVariables(needed, process.env);
  const settings = { simKey: env.SIM_KEY, usageMonths: env.USAGE_RETENTION_MONTHS };
  const { db, pool } = openDatabase(env.DATABASE_URL, (error) => console.error(error.message));
  await migrate(db).catch(explainDatabaseFailure(env.DATABASE_URL));

  const bytes = createReadStream(path);
  const total = { loaded: 0, changed: 0, skipped: 0, rejected: 0 };
  const progress = setInterval(() => {
    const percent = Math.floor((100 * bytes.bytesRead) / Math.max(size, bytes.bytesRead, 1));
    // A planning file counts its records only at its end.
    const records = total.loaded + total.skipped + total.rejected;
    console.error(
      `${percent}% read, ${records > 0 ? `${records} records so far` : 'still working'}`,
    );
  }, PROGRESS_EVERY_MS);

  function report({ loaded, changed, skipped = 0, rejections }: ImportStep) {
    total.loaded += loaded;
    total.changed += changed;
    total.skipped += skipped;
    total.rejected += rejections.length;
    const inOrder = rejections.toSorted((a, b) => Number(a.position) - Number(b.position));
    for (const { position, reason } of inOrder) console.error(`line ${position}: ${reason}`);
  }

  const context = { pool, clock: systemClock, settings };
  await importer(context, { path, bytes }, report).catch((error: unknown) => {
    if (error instanceof UnreadableCsv) throw new SetupError(error.message);
    if (errorCode(error) !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new SetupError(`${path} is not UTF-8 text: save it as UTF-8 and import it again.`);
  });
  clearInterval(progress);
  await pool.end();

  const { loaded, rejected, changed, skipped } = total;
  const tooOld = skipped > 0 ? `, ${skipped} skipped as past their retention` : '';
  console.log(`${kind}: ${loaded} loaded, ${rejected} rejected, ${changed} changed${tooOld}`);
  process.exitCode = rejected > 0 ? 1 : 0;
});

function readArguments() {
  const [kind = '', file, ...surplus] = process.argv.slice(2);
  const importer = importers.get(kind);
  if (!importer || !file || surplus.length > 0) {
    const kinds = [...importers.keys()].join(', ');
    throw new SetupError(`Run \`npm run import -- KIND FILE\`, where KIND is one of: ${kinds}.`);
  }
  // npm runs a script in the project's root, and says here where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new SetupError(`There is no file at ${path}.`);
  return { kind, importer, path, size: stats.size };
}
