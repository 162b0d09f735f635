import {
  thresholdMetrics,
  thresholdPercents,
} from '@telecom/contract/features/notifications/rules';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine } from '../lines/require-line.ts';

export async function listThresholds(
  { db }: Context,
  { caller, params }: Request<'listThresholds'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const muted = await db
    .selectFrom('mutedThresholds')
    .where((eb) => eb.and({ userId: caller.userId, lineId: line.id }))
    .select(['metric', 'percent'])
    .execute();

  const items = thresholdMetrics.flatMap((metric) =>
    thresholdPercents.map((percent) => ({
      metric,
      percent,
      enabled: !muted.some((each) => each.metric === metric && each.percent === percent),
    })),
  );
  return { items, nextCursor: null };
}

export async function setThreshold(
  { db }: Context,
  { caller, params, body: { enabled, ...threshold } }: Request<'setThreshold'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  const key = { userId: caller.userId, lineId: line.id, ...threshold };
  const unmute = db.deleteFrom('mutedThresholds').where((eb) => eb.and(key));
  const mute = db
    .insertInto('mutedThresholds')
    .values(key)
    .onConflict((conflict) => conflict.doNothing());
  await (enabled ? unmute : mute).execute();
}
