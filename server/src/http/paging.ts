import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { Refusal } from './refusal.ts';

/** A timestamp, as a cursor holds it. */
export const instant = z.iso.datetime().pipe(z.coerce.date());

interface Order<Table, Row> {
  table: Table & string;
  /** Selected columns that together are unique, each with what a cursor may hold for it. */
  by: { [Column in keyof Row]?: z.ZodType };
  direction: 'asc' | 'desc';
}

/** Sorts the query, and gives the page after the cursor. */
export async function readPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: { cursor?: string; limit: number },
  { table, by, direction }: NoInfer<Order<Table, Row>>,
) {
  const names = Object.keys(by) as (keyof Row & string)[];
  const columns = names.map((name) => sql.ref(`${table}.${name}`));

  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor) {
    const last = readCursor(cursor, z.tuple(Object.values(by) as [z.ZodType]));
    const follows = direction === 'asc' ? sql`>` : sql`<`;
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${follows} (${sql.join(last)})`);
  }
  const rows = (await page.execute()) as Row[];
  return toPage(rows, limit, (row) => names.map((name) => row[name]));
}

/** Makes a page from up to `limit + 1` rows. `keyOf` gives the values that the rows are sorted by. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items, nextCursor };
}

/** The key of the last row of the page before. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalidInput', { detail: 'cursor: must be the nextCursor of a page' });
  }
}
