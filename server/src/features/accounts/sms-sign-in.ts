import { CODE_LIFETIME_MINUTES, CONSENT_VERSION } from '@telecom/contract/features/accounts/rules';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { startSession } from './sessions.ts';
import { sendSmsCode, spendSmsCode } from './sms-codes.ts';
import { ensureHolder } from './users.ts';

export async function sendCode(context: Context, { body, client }: Request<'sendCode'>) {
  await sendSmsCode(context, client, body);
  return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
}

export function signInWithCode(context: Context, { body }: Request<'signInWithCode'>) {
  const { phone, code, consent } = body;
  return spendSmsCode(context, { phone, code, purpose: 'signIn' }, async (tx, line) => {
    const userId = await ensureHolder(tx, line, { consent, now: context.clock.now() });
    return startSession(context, tx, userId);
  });
}

export async function register(context: Context, { body }: Request<'register'>) {
  const { phone, code, password, consent } = body;
  if (!consent) throw new Refusal('consentRequired');
  requireGoodPassword(password);

  return spendSmsCode(context, { phone, code, purpose: 'register' }, async (tx, line) => {
    const now = context.clock.now();
    const userId = await ensureHolder(tx, line, { consent, now });
    const passwordHash = await hashPassword(password);
    const { numUpdatedRows } = await tx
      .updateTable('users')
      .set({ passwordHash, consentVersion: CONSENT_VERSION, consentedAt: now })
      .where('id', '=', userId)
      .where('passwordHash', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) throw new Refusal('alreadyRegistered');
    return startSession(context, tx, userId);
  });
}
