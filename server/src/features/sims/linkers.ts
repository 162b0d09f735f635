// The other side of a link: the holder of a line sees who has linked it, and has the last word.
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';
import { ownLineOf } from '../accounts/users.ts';
import { announceLine } from '../notifications/changes.ts';

export async function listLinkers({ db }: Context, { caller }: Request<'listLinkers'>) {
  const { lineId } = await ownLineOf(db, caller);
  const items = await db
    .selectFrom('simLinks as link')
    .innerJoin('simLinks as theirOwn', 'theirOwn.userId', 'link.userId')
    .innerJoin('lines', 'lines.id', 'theirOwn.lineId')
    .where('link.lineId', '=', lineId)
    .where('link.isPrimary', '=', false)
    .where('theirOwn.isPrimary', '=', true)
    .select(['link.userId as id', 'lines.number', 'link.linkedAt'])
    .orderBy('link.linkedAt')
    .execute();
  return { items, nextCursor: null };
}

export async function removeLinker({ db }: Context, { caller, params }: Request<'removeLinker'>) {
  const { lineId } = await ownLineOf(db, caller);
  await db.transaction().execute(async (tx) => {
    // First, so that it reaches the linker too. It is heard on commit.
    await announceLine(tx, lineId);
    found(
      await tx
        .deleteFrom('simLinks')
        .where((eb) => eb.and({ lineId, userId: params.linkerId, isPrimary: false }))
        .returning('userId')
        .executeTakeFirst(),
    );
  });
}
