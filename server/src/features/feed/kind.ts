import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';
import type pg from 'pg';
import { z } from 'zod';

import type { Clock } from '../../clock.ts';
import type { Tx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

/** The part of the server's context that `npm run import` has too. */
export interface LoadContext {
  pool: pg.Pool;
  clock: Clock;
  settings: { simKey: string; usageMonths: number };
}

/** A rule that only the database can check. Rows of `staged` that match are rejected. */
export interface Check {
  field: string;
  reason: string;
  rejects: Expression<SqlBool>;
}

export interface Storing extends LoadContext {
  tx: Tx;
  /** Replaces the table's rows by key with those of `staged`, and counts the ones that changed. */
  replaceByKey: () => Promise<number>;
  /** Takes the rows that fail the check out of `staged`, and reports them. */
  reject: (check: Check) => Promise<void>;
  /** Counts valid records that were left out because they are too old to keep. */
  skip: (count: number) => void;
}

interface KindDefinition<Table extends keyof Tables, Schema extends z.ZodObject> {
  table: Table;
  /** The natural key: a record replaces the earlier one that has the same. */
  key: (keyof z.output<Schema> & string)[];
  record: Schema;
  checks?: Check[];
  /** Fields that must never be stored as they arrive. */
  secrets?: (keyof z.output<Schema> & string)[];
  /** Needed only where the columns are not the record's fields. */
  toRow?(record: z.output<Schema>, context: LoadContext): Insertable<Tables[Table]>;
  /** Text fields that are staged although the table has no such column. */
  stagedOnly?: (keyof z.output<Schema> & string)[];
  /**
   * Needed only where there is more to do than `replaceByKey`. The valid records are in the
   * temporary table `staged`, where the highest `ordinal` of a key is the latest.
   */
  store?(storing: Storing): Promise<number>;
}

export type FeedKind = KindDefinition<keyof Tables, z.ZodObject>;

export function defineKind<Table extends keyof Tables, Schema extends z.ZodObject>(
  definition: KindDefinition<Table, Schema>,
): FeedKind {
  return { ...definition, record: z.compile(definition.record) } as FeedKind;
}

/** Rejects a record whose `field` is the id of nothing in `table`. */
export function known(field: string, table: keyof Tables): Check {
  const id = sql.ref(`staged.${field}`);
  return {
    field,
    reason: `is not among the known ${table}`,
    rejects: sql`${id} is not null and not exists (select from ${sql.table(table)} where id = ${id})`,
  };
}
