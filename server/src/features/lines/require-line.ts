import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { found, Refusal } from '../../http/refusal.ts';
import { historyFrom, visibleLines } from './scope.ts';

/** A line that the caller may see. Show them no itemised row dated before its `historyFrom`. */
export type ScopedLine = Awaited<ReturnType<typeof requireLine>>;

export async function requireLine(db: Db, caller: Caller, lineId: string) {
  return found(
    await visibleLines(db, caller)
      .where('lines.id', '=', lineId)
      .selectAll('lines')
      .select(historyFrom)
      .executeTakeFirst(),
  );
}

/** A fixed line has no SIM, so nothing about one is found on it. */
export async function requireMobileLine(db: Db, caller: Caller, lineId: string) {
  const line = await requireLine(db, caller, lineId);
  if (line.kind !== 'mobile') throw new Refusal('notFound');
  return line;
}

export function requireActive(line: ScopedLine): void {
  if (line.status !== 'active') throw new Refusal('lineNotActive');
}

export function requirePrepaid(line: ScopedLine): void {
  if (line.simType !== 'prepaidBusiness') throw new Refusal('simNotEligible');
}
