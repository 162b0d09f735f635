// A sweep picks each pool's heaviest lines, so that neither a request nor the usage load has to.
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import { lock, type Db, type Tx } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { visibleLines } from '../lines/scope.ts';

const RANKED_LINES = 5;

const cycleDataMb = (today: string) => sql<number>`coalesce((
  select data_mb from cycle_usage
  where line_id = lines.id and starts_on = cycle_start_on(lines.cycle_start, ${today})
), 0)`;

export async function heaviestLines(db: Db, caller: Caller, today: string) {
  const ranked = db
    .selectFrom('poolRankings')
    .where('companyId', '=', caller.companyId)
    .select(sql<string>`unnest(line_ids)`.as('lineId'));
  const lines = await visibleLines(db, caller)
    .where('lines.id', 'in', ranked)
    .select(['lines.id', 'lines.number', cycleDataMb(today).as('dataMb')])
    .select(holderNameOf(sql.ref('lines.id'), caller.companyId).as('holderName'))
    .orderBy('dataMb', 'desc')
    .orderBy('lines.id')
    .execute();
  return lines.filter((line) => line.dataMb > 0);
}

export const rankPoolLines: Sweep = {
  name: 'rank-pool-lines',
  every: 'minute',
  run: ({ db, clock }) => rankHeaviestLines(db, todayInRome(clock)),
};

function rankHeaviestLines(db: Db, today: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lock(tx, rankPoolLines.name);
    await rank(tx, today);
  });
}

/**
 * Only a line with new usage can overtake the ranked ones. A whole company is read again on a new
 * day, when cycles renew, and when a correction takes a ranked line below the cutoff.
 */
async function rank(tx: Tx, today: string) {
  await sql`
    with noted as (
      delete from lines_to_rank returning line_ids
    ), changed as (
      select
        company_id,
        id,
        id = any(line_ids) and ${cycleDataMb(today)} < cutoff_mb as has_dropped
      from (select distinct unnest(line_ids) as id from noted) as noted_lines
      join lines using (id)
      join pool_rankings using (company_id)
      where ranked_on = ${today}
    ), outdated as (
      select company_id from shared_pools left join pool_rankings using (company_id)
      where ranked_on is distinct from ${today}
      union
      select company_id from changed where has_dropped
    ), candidates as (
      select id from lines join outdated using (company_id)
      union
      select id from changed
      union
      select unnest(line_ids) from pool_rankings
      where company_id in (select company_id from changed)
    ), weighed as materialized (
      select company_id, id, ${cycleDataMb(today)} as data_mb
      from candidates join lines using (id)
      where kind = 'mobile'
    ), placed as (
      select *, row_number() over (partition by company_id order by data_mb desc, id) as place
      from weighed
    )
    insert into pool_rankings (company_id, ranked_on, line_ids, cutoff_mb)
    select due.company_id, ${today}, array_remove(array_agg(id), null), coalesce(min(data_mb), 0)
    from (select company_id from outdated union select company_id from changed) as due
    left join placed on placed.company_id = due.company_id and place <= ${RANKED_LINES}
    group by due.company_id
    on conflict (company_id) do update
      set (ranked_on, line_ids, cutoff_mb) = (excluded.ranked_on, excluded.line_ids, excluded.cutoff_mb)
  `.execute(tx);
}
