import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone, toE164 } from '@telecom/contract/phone';
import { formatCount, formatData } from '@telecom/contract/quantity';
import { sql } from 'kysely';

import { todayInRome } from '../../../clock.ts';
import type { Context } from '../../../context.ts';
import { readLineSummary } from '../../lines/get-line.ts';
import { visibleLines } from '../../lines/scope.ts';
import { listTopUps } from '../../top-ups/read-top-ups.ts';
import type { LookUp, Question, Reply } from './question.ts';
import type { Words } from './words-en.ts';

const MOBILE_NUMBER = /(?<!\d)(?:(?:\+|00)39 ?)?3(?:[ .-]?\d){8,9}(?!\d)/;

const numberIn = (text: string) => toE164(MOBILE_NUMBER.exec(text)?.[0] ?? '');

/** The line whose number is in the question, or else an employee's chosen SIM, or their own. */
export async function lineInQuestion(context: Context, { caller, text, lineId }: Question) {
  const { db, clock } = context;
  const number = numberIn(text);
  if (!number && caller.role === 'manager') return null;

  const line = await visibleLines(db, caller)
    .$if(number !== null, (lines) => lines.where('number', '=', number))
    .where('status', '<>', 'ceased')
    .select('lines.id')
    .orderBy(sql`lines.id = ${lineId ?? ''}`, 'desc')
    .orderBy('simLinks.isPrimary', 'desc')
    .executeTakeFirst();
  if (!line) return null;

  const moment = { now: clock.now(), today: todayInRome(clock) };
  const summary = await readLineSummary(context, { ...caller, ...moment, lineId: line.id });
  return summary?.line ?? null;
}

type Tell = (
  line: LineSummary,
  words: Words,
  asked: { context: Context; question: Question },
) => Reply | Promise<Reply>;

function aboutLine(tell: Tell): LookUp {
  return async (context, question, words) => {
    const line = await lineInQuestion(context, question);
    if (line) return tell(line, words, { context, question });
    const number = numberIn(question.text);
    return number ? { text: words.unknownNumber(formatPhone(number)) } : null;
  };
}

export const credit = aboutLine((line, words) => {
  const { id: lineId, creditCents, monthlyFeeCents, renewsOn } = line;
  const number = formatPhone(line.number);
  const link = { screen: 'usage', lineId } as const;
  if (creditCents === null) return { text: words.noCredit(number), link };

  const isShort = creditCents < monthlyFeeCents;
  const outlook = isShort ? words.creditFallsShort : words.creditCovers;
  return {
    text: `${words.credit(number, formatEuros(creditCents))} ${outlook(formatEuros(monthlyFeeCents), renewsOn)}`,
    link: isShort ? { screen: 'topUp', lineId } : link,
  };
});

export const dataLeft = aboutLine(({ id: lineId, number, usage, renewsOn }, words) => {
  const rows = (['data', 'minutes', 'sms'] as const).map((metric) => {
    const { used, total } = usage[metric];
    const format = metric === 'data' ? formatData : formatCount;
    const name = `• ${words.metrics[metric]}`;
    if (!total) return `${name}: ${total === null ? words.unlimited : words.notIncluded}`;
    return `${name}: ${words.partOf(format(Math.max(0, total - used)), format(total))}`;
  });
  return {
    text: [words.leftUntil(formatPhone(number), renewsOn), ...rows].join('\n'),
    link: { screen: 'usage', lineId },
  };
});

export const renewal = aboutLine((line, words) => ({
  text: words.renewal({
    number: formatPhone(line.number),
    offer: line.offerName,
    fee: formatEuros(line.monthlyFeeCents),
    on: line.renewsOn,
  }),
  link: { screen: 'offer', lineId: line.id },
}));

export const lastTopUp = aboutLine(async ({ id: lineId, number }, words, { context, question }) => {
  const { items } = await listTopUps(context.db, question.caller, { lineId, limit: 1 });
  const [topUp] = items;
  const link = { screen: 'topUps', lineId } as const;
  if (!topUp) return { text: words.noTopUps(formatPhone(number)), link };

  const { amountCents, createdAt, status, failureReason } = topUp;
  const what = words.lastTopUp(
    formatPhone(number),
    formatEuros(amountCents),
    createdAt.toISOString(),
  );
  return { text: `${what} ${words.topUpOutcomes[failureReason ?? status]}`, link };
});
