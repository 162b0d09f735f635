// Old usage goes by whole cycles: the days are removed, and the total moves to `archived_cycles`.
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { LoadContext } from '../feed/kind.ts';
import { inLoad } from '../feed/load.ts';

const LONGEST_CYCLE_DAYS = sql.lit(31);

/** A cycle that started by this day has no day left in the months that are kept. */
function lastExpiredStart({ clock, settings }: LoadContext) {
  const firstKeptDay = sql`months_after(${todayInRome(clock)}, ${-settings.usageMonths})`;
  return sql<string>`${firstKeptDay} - ${LONGEST_CYCLE_DAYS}`;
}

/**
 * For rows of `table` with `line_id`, `date` and their cycle's `starts_on`. An archived cycle stays
 * closed even if more months are kept later, or a replay of its days would count them twice.
 */
export function isPastRetention(context: LoadContext, table: string) {
  const day = sql.table(table);
  return sql<boolean>`(
    ${day}.starts_on <= ${lastExpiredStart(context)}
    -- The first test spares recent days the look-up.
    or ${day}.date <= (select coalesce(max(ends_on), '-infinity') from archived_cycles) and exists (
      select from archived_cycles
      where line_id = ${day}.line_id and ${day}.date between starts_on and ends_on
    )
  )`;
}

/** Archives up to `limit` cycles, in its turn among the loads, and says how many. */
export async function archiveCycles(context: Context, limit: number): Promise<number> {
  const expired = context.db
    .selectFrom('cycleUsage')
    .where('startsOn', '<=', lastExpiredStart(context))
    .select(sql`ctid`.as('place'))
    .orderBy('startsOn');
  if (!(await expired.limit(1).executeTakeFirst())) return 0;

  const { numAffectedRows } = await inLoad(context, ({ tx }) =>
    sql`
      with total as (
        delete from cycle_usage where ctid = any(array${expired.limit(limit)}) returning *
      ), days as (
        delete from daily_usage where ctid = any(array(
          select unnest(array(
            select ctid from daily_usage
            where line_id = total.line_id and date between starts_on and last_usage_on
          ))
          from total
        ))
      )
      insert into archived_cycles
      select total.*, (select cycle_start_on(cycle_start, starts_on, 1) - 1 from lines where id = line_id)
      from total
    `.execute(tx),
  );
  return Number(numAffectedRows);
}
