// What a signed-in employee does with a code sent to their own SIM.
import type { Context } from '../../context.ts';
import type { Db, Tx } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { sendSmsCode, spendSmsCode, type SmsCodeUse } from './sms-codes.ts';
import { ownLineOf, storeFirstPassword } from './users.ts';

export async function sendOwnCode(
  context: Context,
  { caller, client, body }: Request<'sendOwnCode'>,
) {
  return sendSmsCode(context, client, await ownCode(context.db, caller, body.purpose));
}

export async function confirmSession(
  context: Context,
  { caller, body: { code } }: Request<'confirmSession'>,
) {
  const use = await ownCode(context.db, caller, 'confirm');
  await spendSmsCode(context, { ...use, code }, (tx) => markConfirmed(tx, caller));
}

/** Takes a fresh code, or anyone at an open session could choose the password that shows the PUK. */
export async function setFirstPassword(
  context: Context,
  { caller, body: { code, password } }: Request<'setFirstPassword'>,
) {
  requireGoodPassword(password);
  const use = await ownCode(context.db, caller, 'setPassword');
  await spendSmsCode(context, { ...use, code }, async (tx) => {
    await storeFirstPassword(tx, caller.userId, { passwordHash: await hashPassword(password) });
    await markConfirmed(tx, caller);
  });
}

async function ownCode(
  db: Db,
  caller: Caller,
  purpose: SmsCodeUse['purpose'],
): Promise<SmsCodeUse> {
  const own = await ownLineOf(db, caller);
  return { phone: own.number, purpose, asker: own, onlyLine: { id: own.lineId } };
}

async function markConfirmed(tx: Tx, { sessionId }: Caller): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ needsConfirmation: false })
    .where('id', '=', sessionId)
    .execute();
}
