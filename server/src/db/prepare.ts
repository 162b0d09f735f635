import { sql, type Compilable, type RawBuilder } from 'kysely';
import type pg from 'pg';

import type { Db } from './database.ts';

class Placeholder<Args> {
  readonly name: keyof Args;

  constructor(name: keyof Args) {
    this.name = name;
  }
}

/** Stands for the argument of this name in a prepared query. */
export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

/**
 * For the hottest reads: builds the query once, and lets each connection plan it once. Leave
 * searches unprepared, since their best plan depends on the text. The result skips Kysely, so
 * select one JSON value, named `result`.
 */
export function prepare<Args, Result>(
  name: string,
  build: (db: Db, arg: Arg<Args>) => Compilable<{ result: Result }>,
) {
  let compiled: { sql: string; parameters: readonly unknown[] } | undefined;

  return async ({ db, pool }: { db: Db; pool: pg.Pool }, args: Args) => {
    compiled ??= build(db, (key) => sql`${new Placeholder<Args>(key)}`).compile();
    const values = compiled.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    const { rows } = await pool.query<{ result: Result }>({ name, text: compiled.sql, values });
    return rows[0]?.result;
  };
}
