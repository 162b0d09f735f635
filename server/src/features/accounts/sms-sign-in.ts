import { CONSENT_VERSION } from '@telecom/contract/features/accounts/rules';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { startSession } from './sessions.ts';
import { sendSmsCode, spendSmsCode } from './sms-codes.ts';
import { ensureHolder, storeFirstPassword } from './users.ts';

export function sendCode(context: Context, { body, client }: Request<'sendCode'>) {
  return sendSmsCode(context, client, body);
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
    await storeFirstPassword(tx, userId, {
      passwordHash: await hashPassword(password),
      consentVersion: CONSENT_VERSION,
      consentedAt: now,
    });
    return startSession(context, tx, userId);
  });
}
