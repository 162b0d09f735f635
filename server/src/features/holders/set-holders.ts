import { dayInRome } from '@telecom/contract/calendar';
import { sql, type Expression } from 'kysely';

import type { Tx } from '../../db/database.ts';

/** Null clears a value, and one that is left out stays as it is. */
export interface HolderChange {
  lineId: string;
  holderName?: string | null;
  costCentre?: string | null;
}

/** Takes at most one change for each line, and only lines that the caller has scoped. */
export async function setHolders(tx: Tx, changes: HolderChange[], now: Date): Promise<void> {
  // As JSON, since the driver would encode an array anew for each statement.
  const ids = JSON.stringify(changes.map((change) => change.lineId));
  const lineIds = sql<string[]>`array(select json_array_elements_text(${ids}))`;

  // The rows come first, so that the update reads what a concurrent one has left in them.
  // The lines are locked before their company, as the feed does, or the two could deadlock.
  await sql`
    insert into line_holders (line_id, company_id)
    select id, company_id from lines where id = any(${lineIds}) order by id for key share
    on conflict do nothing
  `.execute(tx);

  await sql`
    update line_holders
    set holder_name = case when change ? 'holderName' then change ->> 'holderName' else holder_name end,
      cost_centre = case when change ? 'costCentre' then change ->> 'costCentre' else cost_centre end
    from jsonb_array_elements(${JSON.stringify(changes)}) as change
    where line_id = change ->> 'lineId'
      and company_id = (select company_id from lines where id = line_id)
  `.execute(tx);

  await noteCostCentres(tx, lineIds, dayInRome(now));
  await sql`select refresh_line_directory(${lineIds})`.execute(tx);
}

/** A day keeps only its last move, so a wrong move that is mended at once leaves no trace. */
async function noteCostCentres(
  tx: Tx,
  lineIds: Expression<string[]>,
  today: string,
): Promise<void> {
  await sql`
    delete from line_cost_centres where line_id = any(${lineIds}) and since >= ${today}
  `.execute(tx);

  await sql`
    with latest as materialized (
      select distinct on (line_id, company_id) line_id, company_id, cost_centre
      from line_cost_centres
      where line_id = any(${lineIds})
      order by line_id, company_id, since desc
    )
    insert into line_cost_centres (line_id, company_id, since, cost_centre)
    select
      line_id,
      company_id,
      -- A line's first cost centre covers its past, which no later move may touch.
      case when bool_and(is_new) then '-infinity' else ${today}::date end,
      max(cost_centre) filter (where is_new)
    from (
      select *, false as is_new from latest
      union all
      select line_id, company_id, cost_centre, true from line_holders where line_id = any(${lineIds})
    ) as stated
    group by line_id, company_id
    having max(cost_centre) filter (where is_new)
      is distinct from max(cost_centre) filter (where not is_new)
  `.execute(tx);
}
