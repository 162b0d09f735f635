import type { Cycle } from '@telecom/contract/features/usage/schemas';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { ScopedLine } from '../lines/require-line.ts';

const RECENT_CYCLES = 12;

/** The one cycle that starts in `month`, or else today's. */
export async function cycleOf(db: Db, line: ScopedLine, today: string, month?: string) {
  const day = month ? sql`months_after(${`${month}-01`}, 1) - 1` : sql`${today}`;
  const { rows } = await cycleAround(line, day, sql`0`).execute(db);
  return rows[0]!;
}

/** From today's cycle back to the first in which the caller has something to see. */
export async function recentCycles(db: Db, line: ScopedLine, today: string): Promise<Cycle[]> {
  const firstVisible = (table: keyof Tables, day: string) => sql`(
    select min(${sql.ref(day)}) from ${sql.table(table)}
    where line_id = ${line.id} and ${sql.ref(day)} >= ${line.historyFrom ?? '-infinity'}
  )`;
  const { rows } = await sql<Cycle>`
    select cycle.*
    from generate_series(0, ${sql.lit(RECENT_CYCLES - 1)}) as back,
      lateral (${cycleAround(line, sql`${today}`, sql`-back`)}) as cycle
    where ends_on >= least(
      ${today}::date,
      ${firstVisible('dailyUsage', 'date')},
      ${firstVisible('archivedCycles', 'startsOn')},
      ${firstVisible('charges', 'date')}
    )
    order by back
  `.execute(db);
  return rows;
}

/** Picks, from a table with `line_id` and `date`, the cycle's rows that the caller may see. */
export function visibleIn(line: ScopedLine, { startsOn, endsOn }: Cycle) {
  return sql<boolean>`
    line_id = ${line.id}
    and date between greatest(${startsOn}::date, ${line.historyFrom}::date) and ${endsOn}
  `;
}

function cycleAround(line: ScopedLine, day: RawBuilder<unknown>, shift: RawBuilder<unknown>) {
  const startsOn = sql`cycle_start_on(${line.cycleStart}, ${day}, ${shift})`;
  return sql<Cycle>`
    select
      to_char(${startsOn}, 'YYYY-MM') as month,
      ${startsOn} as starts_on,
      cycle_start_on(${line.cycleStart}, ${day}, ${shift} + 1) - 1 as ends_on
  `;
}
