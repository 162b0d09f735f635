import { dayInRome } from '@telecom/contract/calendar';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { eraseLogin } from '../accounts/erase-login.ts';
import { recordActivity } from '../activity/record.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { setHolders } from '../holders/set-holders.ts';
import { requireMobileLine } from '../lines/require-line.ts';
import { withLockedLine } from './locked-line.ts';
import { endLinksTo, holderLoginOf } from './logins.ts';

export async function getLineAccess({ db }: Context, { caller, params }: Request<'getLineAccess'>) {
  const line = await requireMobileLine(db, caller, params.lineId);
  const [state, logins] = await Promise.all([
    handOversOf(db, line.id)
      .select(holderNameOf(line.id, line.companyId).as('holderName'))
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('simLinks')
      .innerJoin('actors', 'actors.id', 'simLinks.userId')
      .where('lineId', '=', line.id)
      .select(['isPrimary as isHolder', 'login as number', 'name', 'linkedAt as since'])
      .orderBy('isPrimary', 'desc')
      .orderBy('linkedAt')
      .$narrowType<{ number: NotNull }>()
      .execute(),
  ]);
  return { ...state, logins };
}

export function endLineAccess(context: Context, request: Request<'endLineAccess'>) {
  const { caller, body } = request;
  return withLockedLine(context, request, async (tx, { id: lineId }, now) => {
    const { closedAt, handOvers } = await handOversOf(tx, lineId).executeTakeFirstOrThrow();
    if (closedAt) return;
    if ((body.handOvers ?? handOvers) !== handOvers) throw new Refusal('lineChangedHands');

    await tx.insertInto('handOvers').values({ lineId, endedAt: now }).execute();
    const holder = await holderLoginOf(tx, lineId);
    if (holder) await eraseLogin(tx, holder.id);
    await endLinksTo(tx, lineId);
    // In this order, the entry keeps the leaver's name.
    await recordActivity(tx, caller, { action: 'endAccess', lineId }, now);
    await setHolders(tx, [{ lineId, holderName: null }], now);
  });
}

export function giveLine(context: Context, request: Request<'giveLine'>) {
  const { caller, body } = request;
  return withLockedLine(context, request, async (tx, { id: lineId }, now) => {
    if (await holderLoginOf(tx, lineId)) throw new Refusal('lineHasHolder');

    await endLinksTo(tx, lineId);
    const givenOn = dayInRome(now);
    const { numUpdatedRows: wasClosed } = await tx
      .updateTable('handOvers')
      .set({ givenOn })
      .where('lineId', '=', lineId)
      .where('givenOn', 'is', null)
      .executeTakeFirst();
    if (!wasClosed) await tx.insertInto('handOvers').values({ lineId, givenOn }).execute();

    await setHolders(tx, [{ lineId, holderName: body.holderName }], now);
    await recordActivity(tx, caller, { action: 'giveLine', lineId }, now);
  });
}

function handOversOf(db: Db, lineId: string) {
  return db
    .selectFrom('handOvers')
    .where('lineId', '=', lineId)
    .select([
      sql<Date | null>`max(ended_at) filter (where given_on is null)`.as('closedAt'),
      sql<string | null>`max(given_on)`.as('givenOn'),
      sql<number>`count(*)`.as('handOvers'),
    ]);
}
