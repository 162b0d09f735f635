import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { requireOwnPassword } from '../accounts/own-login.ts';
import { recordActivity } from '../activity/record.ts';
import { requireMobileLine } from '../lines/require-line.ts';
import { openSimCode } from './secrets.ts';

export async function getSim({ db }: Context, { caller, params }: Request<'getSim'>) {
  const { line, card } = await requireSim(db, caller, params.lineId);
  return { ...line, iccid: card?.iccid ?? null, activatedAt: card?.activatedAt ?? null };
}

export async function revealSimCodes(
  context: Context,
  { caller, params, body }: Request<'revealSimCodes'>,
) {
  const { db, clock, limiter, log, settings } = context;
  const { line, card } = await requireSim(db, caller, params.lineId);
  if (line.status === 'ceased') throw new Refusal('lineNotActive');
  if (!card) throw new Refusal('simNotReported');

  await limiter.take('revealsPerUser', caller.userId);
  await requireOwnPassword(context, caller, body.password);
  log.info({ userId: caller.userId, lineId: line.id }, 'SIM codes revealed');
  if (caller.role === 'manager') {
    await recordActivity(db, caller, { action: 'revealPuk', lineId: line.id }, clock.now());
  }

  const open = (sealed: string) => openSimCode(settings.accepted.simKeys, card.iccid, sealed);
  // A PUK unblocks a colleague's SIM, and its use shows. With the PIN it could be used unnoticed.
  return { pin: caller.role === 'employee' ? open(card.pinEnc) : null, puk: open(card.pukEnc) };
}

async function requireSim(db: Db, caller: Caller, lineId: string) {
  const line = await requireMobileLine(db, caller, lineId);
  const card = await db
    .selectFrom('sims')
    .where('lineId', '=', line.id)
    .selectAll()
    .executeTakeFirst();
  return { line, card };
}
