import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPool,
  type Transaction,
} from 'kysely';
import pg from 'pg';

import { connectionOptions } from './connection.ts';
import type { Tables } from './tables.ts';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

// By default pg turns a DATE into local midnight and a bigint into a string.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openDatabase(
  url: string,
  onConnectionLost: (error: Error) => void,
  timeoutMs?: number,
) {
  const pool = new pg.Pool({ ...connectionOptions(url, timeoutMs), types });
  // Unheard, a dropped connection would end the process. One in use fails its own query.
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', () => {}));
  return { pool, db: queryBuilderOn(pool) };
}

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Waits until no other transaction, in any process, holds this name; then holds it to the end. */
export async function lock(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}
