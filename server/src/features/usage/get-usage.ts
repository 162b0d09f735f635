import { addDays, daysBetween } from '@telecom/contract/calendar';
import type { Cycle, UsageAmounts } from '@telecom/contract/features/usage/schemas';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine } from '../lines/require-line.ts';
import { sumCharges } from './charges.ts';
import { cycleOf, recentCycles, visibleIn } from './cycles.ts';

export async function getUsage(
  { db, clock }: Context,
  { caller, params, query }: Request<'getUsage'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const today = todayInRome(clock);
  const cycle = await cycleOf(db, line, today, query.month);
  const [cycles, rows, charges] = await Promise.all([
    recentCycles(db, line, today),
    db.selectFrom('dailyUsage').where(visibleIn(line, cycle)).selectAll().execute(),
    sumCharges(db, line, cycle),
  ]);

  const { historyFrom } = line;
  return {
    ...cycle,
    ...charges,
    cycles,
    hiddenBefore: historyFrom && historyFrom > cycle.startsOn ? historyFrom : null,
    days: daysOf(cycle).map((date) => ({
      date,
      ...addUp(rows.filter((row) => row.date === date)),
    })),
    totals: addUp(rows),
  };
}

function daysOf({ startsOn, endsOn }: Cycle): string[] {
  const length = daysBetween(startsOn, endsOn) + 1;
  return Array.from({ length }, (_, index) => addDays(startsOn, index));
}

function addUp(rows: Tables['dailyUsage'][]): UsageAmounts {
  const sum = { dataMb: 0, roamingDataMb: 0, minutes: 0, sms: 0 };
  for (const row of rows) {
    sum.dataMb += row.dataMb;
    sum.roamingDataMb += row.roaming ? row.dataMb : 0;
    sum.minutes += row.minutes;
    sum.sms += row.sms;
  }
  return sum;
}
