import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

const root = join(import.meta.dirname, '../..');
const { PATH, NODE_COMPILE_CACHE } = process.env;

/** Starts one of the project's entry points, with no settings but those given. */
export function startCommand(args, env) {
  const child = spawn(process.execPath, args, {
    cwd: root,
    env: { PATH, NODE_COMPILE_CACHE, ...env },
  });
  const ended = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  return {
    child,
    output: () => output,
    result: ended.then(([exitCode]) => ({ exitCode, output })),
  };
}

export async function temporaryFile(name, content) {
  const folder = await mkdtemp(join(tmpdir(), 'telecom-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

export const jsonLines = (...records) =>
  records.map((record) => `${JSON.stringify(record)}\n`).join('');

/** Runs the import command on a file with this content. */
export async function runImport(world, kind, content, env) {
  const settings = {
    DATABASE_URL: world.databaseUrl,
    SIM_KEY: world.context.settings.simKey,
    // The command goes by the system's clock, while the tests' dates stand still.
    USAGE_RETENTION_MONTHS: '1200',
    ...env,
  };
  return startCommand(['server/src/import.ts', kind, await temporaryFile(kind, content)], settings)
    .result;
}
