import type { ImmediateAction } from '@telecom/contract/features/activity/rules';

import type { Db } from '../../db/database.ts';
import type { ActivityDetails } from '../../db/tables/activity.ts';
import type { Caller } from '../../http/handler.ts';
import { holderNameOf } from '../holders/holder-of.ts';

interface Entry extends ActivityDetails {
  action: ImmediateAction;
  /** Left out when the action is about many lines. */
  lineId?: string;
}

/**
 * Call it in the action's transaction, after any change of name: the entry keeps the line's holder
 * as it then is. Orders and bulk changes need no call, since triggers record them.
 */
export async function recordActivity(
  db: Db,
  { userId, companyId }: Pick<Caller, 'userId' | 'companyId'>,
  { action, lineId, ...details }: Entry,
  now: Date,
): Promise<void> {
  const actor = db.selectFrom('actors').where('id', '=', userId);
  await db
    .insertInto('activity')
    .values({
      companyId,
      action,
      lineId,
      actorLogin: actor.select('login'),
      actorName: actor.select('name'),
      holderName: lineId && holderNameOf(lineId, companyId),
      details,
      createdAt: now,
    })
    .execute();
}
