import { blockActions, type BlockAction } from '@telecom/contract/features/custody/rules';
import type { SimBlock } from '@telecom/contract/features/custody/schemas';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { requireMobileLine, type ScopedLine } from '../lines/require-line.ts';
import { holderLoginOf } from './logins.ts';

export async function getSimBlock({ db }: Context, { caller, params }: Request<'getSimBlock'>) {
  return readBlock(db, caller, await requireMobileLine(db, caller, params.lineId));
}

/** The line's latest `block`, which is `standing` until lifted, and what the caller can do now. */
export async function readBlock(db: Db, caller: Caller, line: ScopedLine) {
  const block = (await latestBlock(db, line.id)) ?? null;
  const standing = block?.lifted ? null : block;
  const holder = await holderLoginOf(db, line.id);

  const isManager = caller.role === 'manager';
  const hasSay = isManager || holder?.id === caller.userId;
  const isIdle = standing?.remedy?.status !== 'pending';
  const isBlocked = isIdle && standing?.status === 'done';
  const isRejected = isIdle && standing?.status === 'rejected';
  const isOpen: Record<BlockAction, boolean | undefined> = {
    blockSim: !standing || isRejected,
    voidPassword:
      isManager && !!standing && !isRejected && !isUnblocking(standing) && holder?.hasPassword,
    unblockSim: isManager && isBlocked,
    replaceSim: isManager && (isBlocked || isRejected),
    // An `active` record without a date may be a replay, so a manager is the judge of it.
    withdrawBlock: isRejected || (isManager && isBlocked && line.status === 'active'),
  };

  const canAct = hasSay && line.status !== 'ceased';
  const actions = blockActions.filter((action) => canAct && isOpen[action]);
  return { block, standing, holder, hasSay, actions };
}

export function isUnblocking({ remedy }: Pick<SimBlock, 'remedy'>): boolean {
  return remedy?.type === 'unblockSim' && remedy.status === 'pending';
}

function latestBlock(db: Db, lineId: string) {
  return db
    .selectFrom('simBlocks')
    .innerJoin('orders', 'orders.id', 'simBlocks.orderId')
    .where('simBlocks.lineId', '=', lineId)
    .select(['orders.status', 'orders.reason', 'reportedAt'])
    .select([
      sql<SimBlock['remedy']>`(
        select json_build_object('type', type, 'status', status, 'reason', reason)
        from orders where id = sim_blocks.remedy_id
      )`.as('remedy'),
      sql<SimBlock['lifted']>`
        case when lifted_at is not null then json_build_object('at', lifted_at, 'by', lifted_by) end
      `.as('lifted'),
    ])
    .orderBy('simBlocks.id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
