import type { Remedy } from '@telecom/contract/features/custody/rules';

import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { recordActivity } from '../activity/record.ts';
import { placeOrder } from '../orders/place-order.ts';
import { withLockedLine } from './locked-line.ts';
import { readBlock } from './read-block.ts';

/** The block stands until billing confirms the order. */
export function orderRemedy(context: Context, request: Request<Remedy>, type: Remedy) {
  const { caller } = request;
  return withLockedLine(context, request, async (tx, line) => {
    const { standing, actions } = await readBlock(tx, caller, line);
    const awaited = standing?.remedy?.status === 'pending' && standing.remedy.type;
    if (awaited === type) return;
    if (awaited || standing?.status === 'pending') throw new Refusal('otherOrderPending');
    if (!actions.includes(type)) throw new Refusal('simNotBlocked');

    const order = { type, line, targetId: line.id, requestedBy: caller.userId };
    const remedyId = await placeOrder(context, tx, order);
    await updateStandingBlock(tx, line.id).set({ remedyId }).execute();
  });
}

export function withdrawBlock(context: Context, request: Request<'withdrawBlock'>) {
  const { caller } = request;
  return withLockedLine(context, request, async (tx, line, now) => {
    const { standing, hasSay, actions } = await readBlock(tx, caller, line);
    if (!hasSay) throw new Refusal('notTheHolder');
    if (!standing) return;
    if (!actions.includes('withdrawBlock')) throw new Refusal('blockStands');

    await updateStandingBlock(tx, line.id).set({ liftedAt: now, liftedBy: 'withdrawal' }).execute();
    await recordActivity(tx, caller, { action: 'withdrawBlock', lineId: line.id }, now);
  });
}

function updateStandingBlock(tx: Tx, lineId: string) {
  return tx.updateTable('simBlocks').where('lineId', '=', lineId).where('liftedAt', 'is', null);
}
