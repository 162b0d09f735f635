import { formatEuros } from '@telecom/contract/money';
import { formatData } from '@telecom/contract/quantity';

import { todayInRome } from '../../../clock.ts';
import { getCompany } from '../../company/get-company.ts';
import { listFixedLineRequests } from '../../fixed-lines/requests.ts';
import { countUnpaid } from '../../invoices/count-unpaid.ts';
import type { LookUp } from './question.ts';

const MOST_REQUESTS = 3;

/** An imported FAQ may name one of these facts for employees too, who must not learn it. */
function forManagers(lookUp: LookUp): LookUp {
  return async (context, question, words) =>
    question.caller.role === 'manager' ? lookUp(context, question, words) : null;
}

export const sharedPool = forManagers(async (context, question, words) => {
  const { sharedPool: pool } = await getCompany(context, question);
  if (!pool) return null;
  const left = formatData(Math.max(0, pool.totalMb - pool.usedMb));
  return { text: words.poolLeft(words.partOf(left, formatData(pool.totalMb))) };
});

export const unpaidInvoices = forManagers(async ({ db, clock }, { caller }, words) => {
  const { unpaid, overdue, dueCents } = await countUnpaid(db, caller.companyId, todayInRome(clock));
  if (unpaid === 0) return { text: words.nothingUnpaid };
  return { text: `${words.unpaid(unpaid, formatEuros(dueCents))} ${words.overdue(overdue)}` };
});

export const fixedLineRequest = forManagers(async (context, question, words) => {
  const latest = (state: 'open' | 'closed', limit: number) =>
    listFixedLineRequests(context, { ...question, query: { state, limit } });
  const open = await latest('open', MOST_REQUESTS);
  const { items } = open.items.length > 0 ? open : await latest('closed', 1);
  if (items.length === 0) return { text: words.noRequests };

  const rows = items.map(({ address, step, scheduledFor }) => {
    const isVisitSet = step === 'scheduled' && scheduledFor;
    return `${address}: ${isVisitSet ? words.visit(scheduledFor) : words.requestSteps[step]}`;
  });
  return { text: rows.concat(open.nextCursor ? words.moreRequests : []).join('\n\n') };
});
