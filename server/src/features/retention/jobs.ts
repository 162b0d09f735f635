import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { archiveCycles } from '../usage/archive.ts';
import { keptSince, periods, type Period } from './periods.ts';

/** A short batch holds its locks briefly. What a run leaves over, the next one takes. */
const ROWS_PER_BATCH = 500;
const BATCHES_PER_RUN = 40;

const archiveUsage: Sweep = {
  name: 'archive-usage',
  every: 'minute',
  run: (context) => inBatches(() => archiveCycles(context, ROWS_PER_BATCH)),
};

const removeExpired: Sweep = {
  name: 'remove-expired',
  every: 'minute',
  async run(context) {
    for (const table of Object.keys(periods) as (keyof typeof periods)[]) {
      await inBatches(() => removeOldest(context, table));
    }
  },
};

export const retentionWork = [archiveUsage, removeExpired];

async function inBatches(removeBatch: () => Promise<number>) {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch++) {
    if ((await removeBatch()) < ROWS_PER_BATCH) return;
  }
}

async function removeOldest({ db, clock }: Context, table: keyof typeof periods) {
  const { after, unless }: Period = periods[table];
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)}
      where ${sql.ref(after)} <= ${keptSince(table, clock)}
        and not ${unless?.(todayInRome(clock)) ?? false}
      order by ${sql.ref(after)}
      limit ${ROWS_PER_BATCH}
      for update skip locked
    ))
  `.execute(db);
  return Number(numAffectedRows);
}
