// Codes sent by SMS, which prove that someone has a line's SIM in hand.
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import type { Language } from '@telecom/contract/language';
import { toE164 } from '@telecom/contract/phone';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Context } from '../../context.ts';
import type { Db, Tx } from '../../db/database.ts';
import type { Client } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { errorCode } from '../../setup-error.ts';
import { mobileLineWithNumber } from '../lines/numbers.ts';
import { issueCode, spendCode } from './codes.ts';

const purposes = {
  register: { it: 'per registrarti', en: 'to register' },
  signIn: { it: 'per accedere', en: 'to sign in' },
  reset: { it: 'per reimpostare la password', en: 'to reset your password' },
} satisfies Record<string, Record<Language, string>>;

const messages: Record<Language, (code: string, purpose: string) => string> = {
  it: (code, purpose) =>
    `${code} è il tuo codice Area Business ${purpose}. Vale ${CODE_LIFETIME_MINUTES} minuti. Non darlo a nessuno.`,
  en: (code, purpose) =>
    `${code} is your Area Business code ${purpose}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
};

interface SmsCodeUse {
  phone: string;
  purpose: keyof typeof purposes;
}

/** A number that is no customer's goes through every step but the SMS, so replies reveal nothing. */
export async function sendSmsCode(
  context: Context,
  client: Client,
  { phone, purpose }: SmsCodeUse,
) {
  const to = requireMobileNumber(phone);
  const line = await lineWith(context.db, to).executeTakeFirst();
  const use = { recipient: to, purpose, subject: line?.id ?? '' };
  const code = await issueCode(context, use, client.address);
  if (!line) return;

  const text = messages[client.language](code, purposes[purpose][client.language]);
  // Not awaited: the gateway's delay or failure would tell the caller that this is a customer.
  // Its error is not logged whole, since it may quote the text.
  Promise.try(() => context.operator.sms.send({ to, text })).catch((error: unknown) =>
    context.log.error({ lineId: line.id, cause: errorCode(error) }, 'the SMS gateway failed'),
  );
}

export async function spendSmsCode<Result>(
  context: Context,
  { phone, purpose, code }: SmsCodeUse & { code: string },
  work: (tx: Tx, line: { id: string; companyId: string }) => Promise<Result>,
): Promise<Result> {
  const recipient = requireMobileNumber(phone);
  const subject = (await lineWith(context.db, recipient).executeTakeFirst())?.id ?? '';

  return spendCode(context, { recipient, purpose, subject, code }, async (tx) => {
    // The lock keeps the line from ceasing until what `work` grants is there to be ended with it.
    const line = await lineWith(tx, recipient).forShare('lines').executeTakeFirst();
    if (line?.id !== subject) throw new Refusal('wrongCode');
    return work(tx, line);
  });
}

function lineWith(db: Db, number: string) {
  return mobileLineWithNumber(db, number).select(['lines.id', 'lines.companyId']);
}

function requireMobileNumber(typed: string): string {
  const number = toE164(typed);
  if (number && parsePhoneNumberFromString(number)?.getType() === 'MOBILE') return number;
  throw new Refusal('notMobileNumber');
}
