import { sumOf } from '@telecom/contract/money';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { inAnalysis } from '../../db/analysis.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { visibleInvoices } from '../invoices/require-invoice.ts';
import { statusOn } from '../invoices/status.ts';
import { totalsByCostCentre } from './cost-centre-totals.ts';

const MONTHS = 12;

export function getSpend({ db, clock }: Context, { caller, query }: Request<'getSpend'>) {
  const today = todayInRome(clock);
  const recent = monthsUpTo(today, MONTHS + 1);

  return inAnalysis(db, async (tx) => {
    const invoices = await visibleInvoices(tx, caller)
      .where('issuedAt', '>=', `${recent[0]}-01`)
      .select(['id', 'number', 'issuedAt', 'dueAt', 'amountCents', statusOn(today).as('status')])
      .select(sql<number>`coalesce(vat_cents, 0)`.as('vatCents'))
      .orderBy('issuedAt')
      .orderBy('id')
      .execute();
    const ids = invoices.map(({ id }) => id);
    const parts = await (query.by === 'category'
      ? byCategory(tx, ids)
      : totalsByCostCentre(tx, caller.companyId, ids));

    const months = recent.map((month) => {
      const issued = invoices.filter(({ issuedAt }) => issuedAt.startsWith(month));
      const ofMonth = parts.filter(({ invoiceId }) => issued.some(({ id }) => id === invoiceId));
      const [totalCents, vatCents] = [sumOf(issued, 'amountCents'), sumOf(issued, 'vatCents')];
      return {
        month,
        invoices: issued,
        parts: mergeByName(ofMonth),
        notItemisedCents: totalCents - vatCents - sumOf(ofMonth, 'netCents'),
        vatCents,
        totalCents,
      };
    });
    // Until it has an invoice, this month would look like a month without spend.
    return { months: months.at(-1)?.invoices.length ? months.slice(1) : months.slice(0, -1) };
  });
}

interface Part {
  invoiceId: string;
  name: string | null;
  netCents: number;
}

function byCategory(db: Db, invoiceIds: string[]): Promise<Part[]> {
  return db
    .selectFrom('invoiceTotals')
    .where('invoiceId', '=', sql<string>`any(${invoiceIds})`)
    .select(['invoiceId', 'category as name', 'netCents'])
    .execute();
}

function mergeByName(parts: Part[]) {
  return [...Map.groupBy(parts, ({ name }) => name)]
    .map(([name, same]) => ({ name, netCents: sumOf(same, 'netCents') }))
    .sort((a, b) => b.netCents - a.netCents);
}

function monthsUpTo(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const month = new Date(today.slice(0, 7));
    month.setUTCMonth(month.getUTCMonth() + index + 1 - count);
    return month.toISOString().slice(0, 7);
  });
}
