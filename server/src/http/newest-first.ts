import { TIME_ZONE } from '@telecom/contract/calendar';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { readCursor, toPage } from './paging.ts';

const instant = z.iso.datetime().pipe(z.coerce.date());

/** One page of the rows of `table` that the query selects, by `createdAt`. */
export async function pageNewestFirst<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string; createdAt: Date },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { table, id: idSchema }: { table: NoInfer<Table> & string; id: z.ZodType<string> },
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const [createdAt, id] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)];
  let rows = query
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(readCursor(cursor, z.tuple([instant, idSchema])));
    rows = rows.where(sql<boolean>`(${createdAt}, ${id}) < (${last})`);
  }
  return toPage(await rows.execute(), limit, (row) => [row.createdAt, row.id]);
}

/** The first instant of a day in Rome. Without a day, the beginning of time. */
export function startOf(day: Expression<string | null> | string | null) {
  return sql<Date>`coalesce(${day}::date::timestamp at time zone ${TIME_ZONE}, '-infinity')`;
}
