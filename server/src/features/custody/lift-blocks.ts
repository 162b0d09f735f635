// The records of billing that lift a block. Any record may be a replay, so each must show that it is news.
import { TIME_ZONE } from '@telecom/contract/calendar';
import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';

/**
 * For staged `lines`, as they came: the line is active after billing had blocked it. A record
 * without a time shows this by following the suspension.
 */
export async function liftBlocksOfActiveLines(tx: Tx, now: Date): Promise<void> {
  await sql`
    with newest as (
      select distinct on (staged.id) staged.id, staged.status
      from staged
      join lines using (id)
      join sim_blocks on sim_blocks.line_id = staged.id and lifted_at is null
      join orders on orders.id = sim_blocks.order_id and orders.status = 'done',
        coalesce(staged.status_as_of, staged.credit_as_of) as as_of
      where coalesce(as_of > orders.decided_at, lines.status = 'suspended')
      order by staged.id, as_of desc, ordinal desc
    )
    update sim_blocks set lifted_at = ${now}, lifted_by = 'unblock'
    from newest
    where line_id = newest.id and lifted_at is null and newest.status = 'active'
  `.execute(tx);
}

/**
 * For staged `sims`, before they are stored: a card that the line has never had. One with a date of
 * its own before the report is an old card, or the lost one reported late.
 */
export async function liftBlocksOfNewSims(tx: Tx, now: Date): Promise<void> {
  await sql`
    update sim_blocks set lifted_at = ${now}, lifted_by = 'newSim'
    from staged left join sims using (line_id)
    where sim_blocks.line_id = staged.line_id and lifted_at is null
      and staged.iccid is distinct from sims.iccid
      and not exists (select from line_iccids where (line_id, iccid) = (staged.line_id, staged.iccid))
      and (
        staged.activated_at = sims.activated_at
        -- The first card that the server hears of may be the lost one, even on the day it was lost.
        or staged.activated_at >= (reported_at at time zone ${TIME_ZONE})::date + (sims.iccid is null)::integer
      )
  `.execute(tx);

  await sql`
    insert into line_iccids (line_id, iccid)
    select line_id, unnest(array_agg(iccid))
    from (
      select line_id, iccid from staged
      union
      select line_id, sims.iccid from staged join sims using (line_id)
    ) as cards
    group by line_id
    having count(*) > 1
    on conflict do nothing
  `.execute(tx);
}
