// Divides invoices among cost centres and lines, to the cent.
import type { InvoiceCategory } from '@telecom/contract/features/invoices/rules';
import { shareOut, sumOf } from '@telecom/contract/money';
import { sql, type Selectable } from 'kysely';

import type { Tx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { rowsWithCostCentre } from './cost-centres.ts';

type Invoice = Selectable<Tables['invoices']>;

export interface Share {
  invoice: Invoice;
  /** `rest` is what the invoice's rows do not account for. */
  of: 'line' | 'company' | 'rest';
  costCentre: string | null;
  /** Null too for a line that has since moved to another company. */
  number: string | null;
  holderName: string | null;
  categories: Partial<Record<InvoiceCategory, number>>;
  netCents: number;
  vatCents: number;
}

/** VAT goes first to cost centres and then to their lines, since the centres are what is booked. */
export async function sharesOf(tx: Tx, invoice: Invoice): Promise<Share[]> {
  const vatCents = invoice.vatCents ?? 0;
  const netCents = invoice.amountCents - vatCents;
  const itemised = await netByLine(tx, invoice);
  const rest = {
    of: 'rest' as const,
    costCentre: null,
    number: null,
    holderName: null,
    categories: {},
    netCents: netCents - sumOf(itemised, 'netCents'),
  };

  const centres = [...Map.groupBy([...itemised, rest], ({ costCentre }) => costCentre).values()];
  const shares = withVat(
    centres.map((lines) => ({ lines, netCents: sumOf(lines, 'netCents') })),
    vatCents,
  ).flatMap((centre) => withVat(centre.lines, centre.vatCents));

  // Mixed rates can leave VAT on an invoice whose net amount is zero.
  const unsharedCents = vatCents - sumOf(shares, 'vatCents');
  return shares.flatMap((share) => {
    if (share.of !== 'rest') return { ...share, invoice };
    const last = { ...share, invoice, vatCents: share.vatCents + unsharedCents };
    return last.netCents === 0 && last.vatCents === 0 ? [] : last;
  });
}

function withVat<Item extends { netCents: number }>(items: Item[], vatCents: number) {
  const nets = items.map(({ netCents }) => netCents);
  const shares = sumOf(items, 'netCents') === 0 ? [] : shareOut(vatCents, nets);
  return items.map((item, index) => ({ ...item, vatCents: shares[index] ?? 0 }));
}

async function netByLine(tx: Tx, { id, companyId }: Invoice) {
  const sums = tx
    .selectFrom(await rowsWithCostCentre(tx, companyId, [id]))
    .select(['lineId', 'costCentre', 'category', sql`sum(net_cents)`.as('netCents')])
    .groupBy(['lineId', 'costCentre', 'category']);
  const lineId = sql.ref<string>('sums.lineId');

  return tx
    .selectFrom(sums.as('sums'))
    .select([
      sql<Share['of']>`case when line_id is null then 'company' else 'line' end`.as('of'),
      'costCentre',
      sql<string | null>`(
        select number from lines where id = ${lineId} and company_id = ${companyId}
      )`.as('number'),
      holderNameOf(lineId, companyId).as('holderName'),
      sql<Share['categories']>`json_object_agg(category, net_cents)`.as('categories'),
      sql<number>`sum(net_cents)::bigint`.as('netCents'),
    ])
    .groupBy(['costCentre', 'lineId'])
    .orderBy(sql`cost_centre, number, line_id`)
    .execute();
}
