import { addDays, daysBetween } from '../../calendar.ts';
import type { LineStatus } from '../lines/rules.ts';

/** One or two heavy days are not yet a pace. */
const FEWEST_DAYS_FOR_A_PACE = 3;

interface LineInCycle {
  status: LineStatus;
  today: string;
  cycleStartsOn: string;
  renewsOn: string;
  lastUsageOn: string | null;
  usage: { data: { used: number; total: number | null } };
}

/** The day on which the data ends at this cycle's pace, if it would not last until the renewal. */
export function dataEndsOn(line: LineInCycle): string | null {
  const { used, total } = line.usage.data;
  if (line.status !== 'active' || !total || used >= total) return null;

  // Until billing reports it, today would pass for a day without usage.
  const isTodayReported = (line.lastUsageOn ?? '') >= line.today;
  const daysSoFar = daysBetween(line.cycleStartsOn, line.today) + Number(isTodayReported);
  if (daysSoFar < FEWEST_DAYS_FOR_A_PACE) return null;

  const daysItLasts = (total * daysSoFar) / used;
  if (daysItLasts >= daysBetween(line.cycleStartsOn, line.renewsOn)) return null;
  return addDays(line.cycleStartsOn, Math.ceil(daysItLasts) - 1);
}

interface LineWithCredit {
  status: LineStatus;
  creditCents: number | null;
  monthlyFeeCents: number;
}

/** What a prepaid SIM lacks to pay for its renewal, or 0. */
export function renewalShortfallCents(line: LineWithCredit): number {
  if (line.status !== 'active' || line.creditCents === null) return 0;
  return Math.max(0, line.monthlyFeeCents - line.creditCents);
}
