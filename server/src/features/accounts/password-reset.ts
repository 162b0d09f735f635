import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { spendMailCode } from './mail-codes.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { endSessionsOf, startSession } from './sessions.ts';
import { spendSmsCode } from './sms-codes.ts';
import { findHolder } from './users.ts';

export async function resetPassword(context: Context, { body }: Request<'resetPassword'>) {
  requireGoodPassword(body.password);

  async function reset(tx: Tx, userId: string) {
    const passwordHash = await hashPassword(body.password);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessionsOf(tx, userId);
    return startSession(context, tx, userId);
  }

  if ('email' in body) return spendMailCode(context, body, reset);
  const { phone, code } = body;
  return spendSmsCode(context, { phone, code, purpose: 'reset' }, async (tx, line) => {
    const userId = await findHolder(tx, line.id);
    if (!userId) throw new Refusal('notRegistered');
    return reset(tx, userId);
  });
}
