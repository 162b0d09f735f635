import { isValidLastDay } from '@telecom/contract/features/bulk-changes/rules';
import type { BulkRequest, LineSelection } from '@telecom/contract/features/bulk-changes/schemas';
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { matchesFilter } from '../lines/filter.ts';
import { visibleLines } from '../lines/scope.ts';
import { obstacleToOption } from '../offers/eligibility.ts';

/** Checks a request, and gives the option's fee and a query of each selected line's obstacle. */
export async function judgeLines(db: Db, caller: Caller, request: BulkRequest, today: string) {
  const selected = await selectLines(db, caller, request.selection);
  if (request.endsOn && !isValidLastDay(request.endsOn, today))
    throw new Refusal('lastDayNotValid');

  const option = await db
    .selectFrom('options')
    .where('id', '=', request.optionId)
    .select('feeCents')
    .executeTakeFirst();
  if (!option) throw new Refusal('optionNotAvailable');

  const obstacle = obstacleToOption(caller.role, request, today, { refusesRepeat: true });
  const judged = selected.select(['lines.id', 'lines.number', obstacle.as('obstacle')]);
  return { feeCents: option.feeCents, judged };
}

async function selectLines(db: Db, caller: Caller, selection: LineSelection) {
  const visible = visibleLines(db, caller);
  if ('lineIds' in selection) {
    const picked = visible.where('lines.id', 'in', selection.lineIds);
    const found = await picked.select('lines.id').execute();
    if (found.length < new Set(selection.lineIds).size) throw new Refusal('notFound');
    return picked;
  }

  const matching = db
    .selectFrom('lineDirectory')
    .where('companyId', '=', caller.companyId)
    .where(matchesFilter(selection.filter))
    .where(sql<boolean>`line_id <> all(${selection.exceptIds})`)
    .select('lineId');
  return visible.where('lines.id', 'in', matching);
}
