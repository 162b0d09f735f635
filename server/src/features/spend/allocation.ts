// Divides invoices among cost centres and lines, to the cent.
import type { InvoiceCategory } from '@telecom/contract/features/invoices/rules';
import { shareOut, sumOf } from '@telecom/contract/money';
import type { Selectable } from 'kysely';

import type { Tables } from '../../db/tables.ts';

type Invoice = Selectable<Tables['invoices']>;

interface LineNet {
  /** `rest` is what the invoice's rows do not account for. */
  of: 'line' | 'company' | 'rest';
  costCentre: string | null;
  /** Null too for a line that has since moved to another company. */
  number: string | null;
  holderName: string | null;
  categories: Partial<Record<InvoiceCategory, number>>;
  netCents: number;
}

export type Share = LineNet & { invoice: Invoice; vatCents: number };

/** VAT goes first to cost centres and then to their lines, since the centres are what is booked. */
export function sharesOf(invoice: Invoice, itemised: LineNet[]): Share[] {
  const vatCents = invoice.vatCents ?? 0;
  const netCents = invoice.amountCents - vatCents;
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
