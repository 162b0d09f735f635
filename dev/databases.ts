import { randomBytes } from 'node:crypto';

import { errorCode, explainDatabaseFailure } from '@telecom/server/setup-error';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runOn(url, 'select')
    .catch((error: unknown) => {
      if (errorCode(error) !== NO_SUCH_DATABASE) throw error;
      return runOn(withDatabase(url, 'postgres'), `create database ${quotedName(url)}`);
    })
    .catch(explainDatabaseFailure(url));
}

/** An empty database on the same server as `serverUrl`, for one test file or benchmark. */
export async function createScratchDatabase(serverUrl: string) {
  const url = withDatabase(serverUrl, `telecom_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      runOn(withDatabase(url, 'postgres'), `drop database ${quotedName(url)} with (force)`),
  };
}

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(statement);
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
