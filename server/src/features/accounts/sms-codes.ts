// Codes sent by SMS, which prove that someone has a line's SIM in hand.
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import type { LineStatus } from '@telecom/contract/features/lines/rules';
import type { Language } from '@telecom/contract/language';
import { formatPhone, toE164 } from '@telecom/contract/phone';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Clock } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db, Tx } from '../../db/database.ts';
import type { Client } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { holdLineWithNumber, trustedLineWithNumber } from '../custody/trusted-sim.ts';
import { codeSent, deliverCode, issueCode, spendCode } from './codes.ts';

// A curly apostrophe is outside the SMS alphabet, and would split the message in two.
const purposes = {
  register: () => ({ it: 'per registrarti', en: 'to register' }),
  signIn: () => ({ it: 'per accedere', en: 'to sign in' }),
  reset: () => ({ it: 'per reimpostare la password', en: 'to reset your password' }),
  setPassword: () => ({ it: 'per impostare la password', en: 'to set your password' }),
  confirm: () => ({ it: 'per autorizzare le modifiche', en: 'to allow changes' }),
  link: (asker: string) => ({
    it: `per collegare questa SIM all'accesso del ${asker}, che potrà gestirla`,
    en: `to link this SIM to the login of ${asker}, who can then manage it`,
  }),
} satisfies Record<string, (asker: string) => Record<Language, string>>;

const messages: Record<Language, (code: string, purpose: string) => string> = {
  it: (code, purpose) =>
    `${code} è il tuo codice Area Business ${purpose}. Vale ${CODE_LIFETIME_MINUTES} minuti. Non darlo a nessuno.`,
  en: (code, purpose) =>
    `${code} is your Area Business code ${purpose}. It lasts ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
};

export interface SmsCodeUse {
  phone: string;
  purpose: keyof typeof purposes;
  /** The signed-in user who asks for the code. It works for nobody else. */
  asker?: { userId: string; number: string };
  /** Any other line is treated like a number that is no customer's. */
  onlyLine?: { id?: string; companyId?: string; status?: LineStatus };
}

/** A number that is no customer's goes through every step but the SMS, so replies reveal nothing. */
export async function sendSmsCode(context: Context, client: Client, use: SmsCodeUse) {
  const line = await lineFor(context.db, context.clock, use).executeTakeFirst();
  const binding = bindingOf(use, line);
  const code = await issueCode(context, binding, client.addressRange);
  if (!line) return codeSent;

  const purpose = purposes[use.purpose](formatPhone(use.asker?.number ?? ''));
  const text = messages[client.language](code, purpose[client.language]);
  const sms = { to: binding.recipient, text };
  deliverCode(context, 'the SMS gateway failed', () => context.operator.sms.send(sms));
  return codeSent;
}

export async function spendSmsCode<Result>(
  context: Context,
  { code, ...use }: SmsCodeUse & { code: string },
  work: (tx: Tx, line: { id: string; companyId: string; cycleStart: string }) => Promise<Result>,
): Promise<Result> {
  const binding = bindingOf(use, await lineFor(context.db, context.clock, use).executeTakeFirst());

  return spendCode(context, { ...binding, code }, async (tx) => {
    await holdLineWithNumber(tx, context.clock, binding.recipient);
    const line = await lineFor(tx, context.clock, use).executeTakeFirst();
    if (!line || bindingOf(use, line).subject !== binding.subject) throw new Refusal('wrongCode');
    return work(tx, line);
  });
}

function bindingOf(
  { phone, purpose, asker }: SmsCodeUse,
  line?: { id: string; custodyChanges: number },
) {
  const subject = JSON.stringify([line?.id, line?.custodyChanges, asker?.userId]);
  return { recipient: requireMobileNumber(phone), purpose, subject };
}

function lineFor(db: Db, clock: Clock, { phone, onlyLine = {} }: SmsCodeUse) {
  return trustedLineWithNumber(db, clock, requireMobileNumber(phone)).where((eb) =>
    eb.and(onlyLine),
  );
}

function requireMobileNumber(typed: string): string {
  const number = toE164(typed);
  if (number && parsePhoneNumberFromString(number)?.getType() === 'MOBILE') return number;
  throw new Refusal('notMobileNumber');
}
