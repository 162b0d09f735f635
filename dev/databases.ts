import { randomBytes } from 'node:crypto';

import { errorCode, explainDatabaseFailure } from '@telecom/server/setup-error';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string, templateUrl?: string): Promise<void> {
  await runOn(url, 'select')
    .catch((error: unknown) => {
      if (errorCode(error) !== NO_SUCH_DATABASE) throw error;
      const template = templateUrl ? `template ${quotedName(templateUrl)}` : '';
      return runOn(withDatabase(url, 'postgres'), `create database ${quotedName(url)} ${template}`);
    })
    .catch(explainDatabaseFailure(url));
}

/** For one test or benchmark, on the same server as `serverUrl`. Empty unless it copies a template. */
export async function createScratchDatabase(serverUrl: string, templateUrl?: string) {
  const name = `telecom_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(serverUrl, name);
  await createDatabaseIfMissing(url, templateUrl);
  // Not `with (force)`, which fails if autovacuum is at work and the role is no superuser.
  const disconnect = `
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user
  `;
  return {
    url,
    drop: () => runOn(withDatabase(url, 'postgres'), disconnect, `drop database ${name}`),
  };
}

async function runOn(url: string, ...statements: string[]): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}
