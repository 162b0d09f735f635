// The one path by which billing's records enter the mirror, from the sync job and from files.
import { sql } from 'kysely';

import { columnList, transactionWithCopy, type Copy } from '../../db/copy.ts';
import { lock, type Tx } from '../../db/database.ts';
import type { Batch, Rejection } from './batch.ts';
import type { Check, FeedKind, LoadContext } from './kind.ts';

export interface Load extends LoadContext {
  tx: Tx;
  copy: Copy;
}

/** Loads take turns, because totals are kept by adding differences. */
export function inLoad<Result>(context: LoadContext, work: (load: Load) => Promise<Result>) {
  return transactionWithCopy(context.pool, async (tx, copy) => {
    await lock(tx, 'feed');
    await sql`
      -- A batch sorts best in memory, and a small sample tells the planner enough about it.
      set local work_mem = '64MB';
      set local default_statistics_target = 1;
    `.execute(tx);
    return work({ ...context, tx, copy });
  });
}

export async function storeBatch(load: Load, kind: FeedKind, batch: Batch) {
  if (batch.copyText === '') return { changed: 0, skipped: 0, rejections: batch.rejections };

  await stage(load, kind, batch);
  let { rejections } = batch;
  async function reject(check: Check) {
    rejections = rejections.concat(await rejectFailing(load.tx, check, batch));
  }
  for (const check of kind.checks ?? []) await reject(check);

  let skipped = 0;
  const skip = (count: number) => (skipped += count);
  const replaceByKey = () => replace(load.tx, kind, batch.columns);
  const changed = await (kind.store?.({ ...load, replaceByKey, reject, skip }) ?? replaceByKey());
  await sql`drop table staged`.execute(load.tx);
  return { changed, skipped, rejections };
}

async function stage({ tx, copy }: Load, kind: FeedKind, { columns, copyText }: Batch) {
  const typed = columns.map((column) =>
    kind.stagedOnly?.includes(column) ? sql`'' collate "C" as ${sql.ref(column)}` : sql.ref(column),
  );
  await sql`
    create temporary table staged as
    select 0 as ordinal, ${sql.join(typed)} from ${sql.table(kind.table)} with no data
  `.execute(tx);
  await copy('staged', ['ordinal', ...columns], copyText);
  // Otherwise a batch of one is planned like one of a thousand, which reads whole tables.
  await sql`analyze staged`.execute(tx);
}

async function rejectFailing(tx: Tx, check: Check, { entries }: Batch): Promise<Rejection[]> {
  const { rows } = await sql<{ ordinal: number; value: string }>`
    delete from staged where ${check.rejects}
    returning ordinal, ${sql.ref(check.field)}::text as value
  `.execute(tx);
  return rows.map(({ ordinal, value }) => ({
    ...entries[ordinal]!,
    reason: `${check.field}: ${value} ${check.reason}`,
  }));
}

async function replace(tx: Tx, { table, key }: FeedKind, columns: string[]): Promise<number> {
  const incoming = columnList(columns, 'excluded');
  const { numAffectedRows } = await sql`
    insert into ${sql.table(table)} as stored (${columnList(columns)})
    select distinct on (${columnList(key)}) ${columnList(columns)}
    from staged
    order by ${columnList(key)}, ordinal desc
    on conflict (${columnList(key)}) do update
      set (${columnList(columns)}) = row(${incoming})
      where (${columnList(columns, 'stored')}) is distinct from (${incoming})
  `.execute(tx);
  return Number(numAffectedRows);
}
