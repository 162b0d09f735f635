import { addDays, daysBetween } from '@telecom/contract/calendar';
import type { Cycle, UsageAmounts } from '@telecom/contract/features/usage/schemas';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine, type ScopedLine } from '../lines/require-line.ts';
import { sumCharges } from './charges.ts';
import { cycleOf, recentCycles, visibleIn } from './cycles.ts';

export async function getUsage(
  { db, clock }: Context,
  { caller, params, query }: Request<'getUsage'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const today = todayInRome(clock);
  const cycle = await cycleOf(db, line, today, query.month);
  const [cycles, rows, archived, charges] = await Promise.all([
    recentCycles(db, line, today),
    readDays(db, line, cycle),
    readArchived(db, line, cycle),
    sumCharges(db, line, cycle),
  ]);

  const { historyFrom } = line;
  const daysRemoved = archived.length > 0 && rows.length === 0;
  // A total cannot be split, so one that holds an earlier holder's days stays hidden whole.
  const visibleTotals = archived.filter(({ startsOn }) => !historyFrom || startsOn >= historyFrom);
  return {
    ...cycle,
    ...charges,
    cycles,
    hiddenBefore: historyFrom && historyFrom > cycle.startsOn ? historyFrom : null,
    daysRemoved,
    days: (daysRemoved ? [] : daysOf(cycle)).map((date) => ({
      date,
      ...addUp(rows.filter((row) => row.date === date)),
    })),
    totals: addUp([...rows, ...visibleTotals]),
  };
}

function readDays(db: Db, line: ScopedLine, cycle: Cycle) {
  return db
    .selectFrom('dailyUsage')
    .where(visibleIn(line, cycle))
    .selectAll()
    .select(sql<number>`case when roaming then data_mb else 0 end`.as('roamingDataMb'))
    .execute();
}

/** If the line's cycle day has changed since, a total shows in the cycle that holds its first day. */
function readArchived(db: Db, line: ScopedLine, { startsOn, endsOn }: Cycle) {
  return db
    .selectFrom('archivedCycles')
    .where('lineId', '=', line.id)
    .where((eb) => eb.between('startsOn', startsOn, endsOn))
    .selectAll()
    .execute();
}

function daysOf({ startsOn, endsOn }: Cycle): string[] {
  const length = daysBetween(startsOn, endsOn) + 1;
  return Array.from({ length }, (_, index) => addDays(startsOn, index));
}

function addUp(rows: UsageAmounts[]): UsageAmounts {
  const sum = { dataMb: 0, roamingDataMb: 0, minutes: 0, sms: 0 };
  for (const row of rows) {
    sum.dataMb += row.dataMb;
    sum.roamingDataMb += row.roamingDataMb;
    sum.minutes += row.minutes;
    sum.sms += row.sms;
  }
  return sum;
}
