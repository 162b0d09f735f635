// What has reached an inbox since a stream last looked. Ids commit out of order, so a position is
// the set of transactions that the last read could not see: the first one that had not begun,
// followed by those still running.
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { InboxRow } from './wording/describe.ts';

const MOST_PER_EVENT = 100;
const STREAMS_PER_QUERY = 2000;

interface Reader {
  userId: string;
  /** Without one, the arrivals are those that have reached the user in no way yet. */
  position: string | undefined;
}

interface Arrived {
  position: string;
  count: number;
  /** Newest first. */
  rows: InboxRow[];
}

export function isAfter(position: RawBuilder<unknown>) {
  const unseen = sql`string_to_array(${position}, ',')::xid8[]`;
  return sql<boolean>`(written_by >= (${unseen})[1] or written_by = any(${unseen}))`;
}

const loaders = new WeakMap<Db, DataLoader<Reader, Arrived>>();

/** Streams that ask together share a query, so that waking them all cannot drain the pool. */
export function readArrivals(db: Db, reader: Reader): Promise<Arrived> {
  const options = { cache: false, maxBatchSize: STREAMS_PER_QUERY };
  const loader = loaders.get(db) ?? new DataLoader((readers) => readFor(db, readers), options);
  loaders.set(db, loader);
  return loader.load(reader);
}

async function readFor(db: Db, readers: readonly Reader[]): Promise<Arrived[]> {
  const userIds = readers.map(({ userId }) => userId);
  const positions = readers.map(({ position }) => position);
  const { rows } = await sql<Arrived>`
    select
      (
        select array_to_string(pg_snapshot_xmax(now) || array(select pg_snapshot_xip(now)), ',')
        from pg_current_snapshot() as now
      ) as position,
      arrived.*
    from unnest(${userIds}::uuid[], ${positions}::text[]) with ordinality as reader (id, since, turn)
    cross join lateral (
      select
        coalesce(max(total), 0) as count,
        coalesce(json_agg(json_build_object(
          'id', id, 'type', type, 'refId', ref_id, 'facts', facts, 'createdAt', created_at
        ) order by id desc), '[]') as rows
      from (
        select *, count(*) over () as total
        from notifications
        where user_id = reader.id and read_at is null
          and coalesce(${isAfter(sql`reader.since`)}, forward_at is not null)
          -- Rows restored from another server's dump may name transactions that are yet to come.
          and written_by < pg_snapshot_xmax(pg_current_snapshot())
        order by id desc
        limit ${MOST_PER_EVENT}
      ) as newest
    ) as arrived
    order by turn
  `.execute(db);
  return rows;
}
