// The code that lets a manager reset their password, sent to their login's address.
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import type { Language } from '@telecom/contract/language';

import type { Context } from '../../context.ts';
import type { Db, Tx } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { codeSent, deliverCode, issueCode, spendCode } from './codes.ts';

const messages: Record<Language, (code: string) => { subject: string; text: string }> = {
  it: (code) => ({
    subject: 'Reimposta la password di Area Business',
    text: `${code} è il tuo codice per reimpostare la password. Inseriscilo nell’app entro ${CODE_LIFETIME_MINUTES} minuti e non darlo a nessuno.\n\nSe non l’hai chiesto tu, ignora questo messaggio: la password resta la stessa.`,
  }),
  en: (code) => ({
    subject: 'Reset your Area Business password',
    text: `${code} is your code to reset your password. Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes, and do not share it.\n\nIf you did not ask for it, ignore this message: your password stays the same.`,
  }),
};

/** An address with no login goes through every step but the mail, so replies reveal nothing. */
export async function sendResetMail(
  context: Context,
  { body: { email }, client }: Request<'sendResetMail'>,
) {
  const user = await userWith(context.db, email).executeTakeFirst();
  const code = await issueCode(context, bindingOf(email, user), client.addressRange);
  if (!user) return codeSent;

  const mail = { to: email, ...messages[client.language](code) };
  deliverCode(context, 'the reset mail failed', () => context.mailer.sendMail(mail));
  return codeSent;
}

export async function spendMailCode<Result>(
  context: Context,
  { email, code }: { email: string; code: string },
  work: (tx: Tx, userId: string) => Promise<Result>,
): Promise<Result> {
  const expected = await userWith(context.db, email).executeTakeFirst();

  return spendCode(context, { ...bindingOf(email, expected), code }, async (tx) => {
    const user = await userWith(tx, email).forNoKeyUpdate().executeTakeFirst();
    if (!user || user.id !== expected?.id) throw new Refusal('wrongCode');
    return work(tx, user.id);
  });
}

function bindingOf(email: string, user: { id: string } | undefined) {
  return { recipient: email, purpose: 'reset', subject: user?.id ?? '' };
}

function userWith(db: Db, email: string) {
  return db
    .selectFrom('users')
    .where('email', '=', email)
    .where('role', '=', 'manager')
    .select('id');
}
