import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { requireOwnPassword } from '../accounts/own-login.ts';
import { recordActivity } from '../activity/record.ts';
import { requireMobileLine, type ScopedLine } from '../lines/require-line.ts';
import { raiseLostSims } from '../notifications/lost-sims.ts';
import { placeOrder } from '../orders/place-order.ts';
import { withLockedLine } from './locked-line.ts';
import { endLinksTo, holderLoginOf } from './logins.ts';
import { isUnblocking, readBlock } from './read-block.ts';

/** A repeat orders nothing, but still signs out: the first report may have been the thief's own. */
export async function blockSim(context: Context, request: Request<'blockSim'>) {
  const { caller } = request;
  if (caller.role === 'employee') await requireHolderWithPassword(context, request);

  await withLockedLine(context, request, async (tx, line, now) => {
    const { standing, holder, actions } = await readBlock(tx, caller, line);
    if (standing && isUnblocking(standing)) throw new Refusal('otherOrderPending');

    if (actions.includes('blockSim')) await orderBlock(context, tx, caller, line);
    if (actions.includes('voidPassword')) {
      await recordActivity(tx, caller, { action: 'voidPassword', lineId: line.id }, now);
    }
    if (holder) await signOutOthers(tx, caller, holder.id);
    await endLinksTo(tx, line.id);
  });
}

async function requireHolderWithPassword(
  context: Context,
  { caller, params, body }: Request<'blockSim'>,
) {
  const line = await requireMobileLine(context.db, caller, params.lineId);
  const holder = await holderLoginOf(context.db, line.id);
  if (holder?.id !== caller.userId) throw new Refusal('notTheHolder');
  await requireOwnPassword(context, caller, body.password ?? '');
}

async function orderBlock(context: Context, tx: Tx, { userId }: Caller, line: ScopedLine) {
  const orderId = await placeOrder(context, tx, {
    type: 'blockSim',
    line,
    targetId: line.id,
    requestedBy: userId,
  });
  await tx
    .insertInto('simBlocks')
    .values({ lineId: line.id, orderId, reportedAt: context.clock.now() })
    .onConflict((rejected) =>
      rejected
        .column('lineId')
        .where('liftedAt', 'is', null)
        .doUpdateSet({ orderId, remedyId: null }),
    )
    .execute();
  await raiseLostSims(tx, context.clock.now(), sql`${orderId}`);
}

async function signOutOthers(tx: Tx, caller: Caller, holderId: string) {
  // Only the holder's own report shows that a thief has not reset the password.
  if (caller.userId !== holderId) {
    await tx.updateTable('users').set({ passwordHash: null }).where('id', '=', holderId).execute();
  }
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', holderId)
    .where('id', '<>', caller.sessionId)
    .execute();
}
