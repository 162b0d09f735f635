import { pipeline } from 'node:stream/promises';

import { sql, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { queryBuilderOn, type Tx } from './database.ts';

/** Bulk-loads text made by `toCopyText` into a table. */
export type Copy = (table: string, columns: readonly string[], text: string) => Promise<void>;

/** A transaction that can also `COPY`, which Kysely cannot do by itself. */
export async function transactionWithCopy<Result>(
  pool: pg.Pool,
  work: (tx: Tx, copy: Copy) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Kysely gives the connection back to the pool when the transaction ends.
  const db = queryBuilderOn({
    options: pool.options,
    connect: async () => client as PostgresPoolClient,
    end: async () => {},
  });

  const copy: Copy = (table, columns, text) => {
    const statement = sql`copy ${sql.table(table)} (${columnList(columns)}) from stdin`.compile(db);
    return pipeline([Buffer.from(text)], client.query(copyFrom(statement.sql)));
  };
  return db.transaction().execute((tx) => work(tx, copy));
}

export function columnList(columns: readonly string[], table?: string) {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

/** One row in `COPY`'s text format. Objects and arrays become JSON. */
export function toCopyText(values: readonly unknown[]): string {
  return `${values.map(encode).join('\t')}\n`;
}

const escapes: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function encode(value: unknown): string {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (value === null || value === undefined) return '\\N';
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.replace(/[\\\t\n\r]/g, (character) => escapes[character] ?? character);
}
