// The SIMs that an employee has added to their login.
import { MAX_SIMS_PER_LOGIN } from '@telecom/contract/features/sims/rules';
import { toE164 } from '@telecom/contract/phone';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { sendSmsCode, spendSmsCode, type SmsCodeUse } from '../accounts/sms-codes.ts';
import { lockLogin, ownLineOf } from '../accounts/users.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { requireLine } from '../lines/require-line.ts';

export async function listSimLinks({ db }: Context, { caller }: Request<'listSimLinks'>) {
  return { items: await linksOf(db, caller), nextCursor: null };
}

export async function sendLinkCode(
  context: Context,
  { caller, client, body: { phone } }: Request<'sendLinkCode'>,
) {
  await requireRoomFor(context.db, caller, phone);
  return sendSmsCode(context, client, await linkCode(context.db, caller, phone));
}

export async function linkSim(
  context: Context,
  { caller, body: { phone, code } }: Request<'linkSim'>,
) {
  const { db, clock } = context;
  await requireRoomFor(db, caller, phone);
  const use = await linkCode(db, caller, phone);

  return spendSmsCode(context, { ...use, code }, async (tx, line) => {
    // Again, in turn: other links may be arriving at the same moment.
    await lockLogin(tx, caller);
    await requireRoomFor(tx, caller, phone);
    return tx
      .insertInto('simLinks')
      .values({
        userId: caller.userId,
        lineId: line.id,
        isPrimary: false,
        // Having the SIM in hand today explains this cycle's totals, not a colleague's past.
        historyFrom: sql<string>`cycle_start_on(${line.cycleStart}, ${todayInRome(clock)})`,
        linkedAt: clock.now(),
      })
      .returning('lineId')
      .executeTakeFirstOrThrow();
  });
}

export async function unlinkSim({ db }: Context, { caller, params }: Request<'unlinkSim'>) {
  const line = await requireLine(db, caller, params.lineId);
  const own = await ownLineOf(db, caller);
  if (line.id === own.lineId) throw new Refusal('primarySimStays');
  await db
    .deleteFrom('simLinks')
    .where('userId', '=', caller.userId)
    .where('lineId', '=', line.id)
    .execute();
}

async function linkCode(db: Db, caller: Caller, phone: string): Promise<SmsCodeUse> {
  return {
    phone,
    purpose: 'link',
    asker: await ownLineOf(db, caller),
    onlyLine: { companyId: caller.companyId, status: 'active' },
  };
}

async function requireRoomFor(db: Db, caller: Caller, phone: string): Promise<void> {
  const links = await linksOf(db, caller);
  if (links.some(({ number }) => number === toE164(phone))) throw new Refusal('simAlreadyLinked');
  if (links.length >= MAX_SIMS_PER_LOGIN) throw new Refusal('simLimitReached');
}

function linksOf(db: Db, { userId, companyId }: Caller) {
  return db
    .selectFrom('simLinks')
    .innerJoin('lines', 'lines.id', 'simLinks.lineId')
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .where('simLinks.userId', '=', userId)
    .select(['lineId', 'isPrimary', 'lines.number', 'lines.status', 'offers.name as offerName'])
    .select((eb) => holderNameOf(eb.ref('lines.id'), companyId).as('holderName'))
    .orderBy('isPrimary', 'desc')
    .orderBy('lines.number')
    .execute();
}
