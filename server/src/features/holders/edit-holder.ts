import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { recordActivity } from '../activity/record.ts';
import { requireLine } from '../lines/require-line.ts';
import { holdsTheLine } from './holder-of.ts';
import { setHolders } from './set-holders.ts';

export async function editHolder(
  { db, clock }: Context,
  { caller, params, body }: Request<'editHolder'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const before = await holderOf(db, line.id);
  const { holderName = before.holderName, costCentre = before.costCentre } = body;
  if (holderName === before.holderName && costCentre === before.costCentre) return before;

  return db.transaction().execute(async (tx) => {
    await setHolders(tx, [{ ...body, lineId: line.id }], clock.now());
    const after = await holderOf(tx, line.id);
    const entry = { action: 'editHolder', lineId: line.id, costCentre: after.costCentre } as const;
    await recordActivity(tx, caller, entry, clock.now());
    return after;
  });
}

function holderOf(db: Db, lineId: string) {
  return db
    .selectFrom('lines')
    .leftJoin('lineHolders', (join) => join.on(holdsTheLine))
    .where('lines.id', '=', lineId)
    .select(['holderName', 'costCentre'])
    .executeTakeFirstOrThrow();
}
