import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import type { Language } from '@telecom/contract/language';
import { sumOf } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';

import write, { type Sheet } from '../../spreadsheets/write-workbook.thread.ts';
import { sharesOf, type Share } from './allocation.ts';
import { wording, type Words } from './wording.ts';

export default function writeSpend({
  bills,
  language,
}: {
  bills: { invoice: Share['invoice']; linesJson: string }[];
  language: Language;
}) {
  const shares = bills.flatMap(({ invoice, linesJson }) =>
    sharesOf(invoice, JSON.parse(linesJson)),
  );
  return write([byCostCentre, byLine].map((sheet) => sheet(shares, wording[language])));
}

function byCostCentre(shares: Share[], words: Words): Sheet {
  const centres = Map.groupBy(shares, (share) => centreOf(share, words));
  return {
    name: words.byCostCentre,
    columns: [text(words.costCentre, 36), ...words.amounts.map(euros)],
    rows: [...centres].map(([name, own]) => [name, ...amountsOf(own)]),
    total: [words.total, ...amountsOf(shares)],
  };
}

function byLine(shares: Share[], words: Words): Sheet {
  return {
    name: words.byLine,
    columns: [
      text(words.document, 16),
      text(words.costCentre, 26),
      text(words.line, 16),
      text(words.holder, 26),
      ...invoiceCategories.map((category) => euros(words.categories[category])),
      ...words.amounts.map(euros),
    ],
    rows: shares.map((share) => [
      share.invoice.number,
      centreOf(share, words),
      share.of === 'company' ? words.company : share.number && formatPhone(share.number),
      share.holderName,
      ...invoiceCategories.map((category) => share.categories[category] ?? null),
      ...amountsOf([share]),
    ]),
    total: [
      words.total,
      null,
      null,
      null,
      ...invoiceCategories.map((category) =>
        shares.reduce((sum, { categories }) => sum + (categories[category] ?? 0), 0),
      ),
      ...amountsOf(shares),
    ],
  };
}

function centreOf({ of, costCentre, invoice }: Share, words: Words): string {
  if (of !== 'rest') return costCentre ?? words.noCostCentre;
  return invoice.vatCents === null ? words.restWithVat : words.rest;
}

function amountsOf(shares: Share[]) {
  const [netCents, vatCents] = [sumOf(shares, 'netCents'), sumOf(shares, 'vatCents')];
  return [netCents, vatCents, netCents + vatCents];
}

const text = (heading: string, width: number) => ({ heading, width, kind: 'text' as const });
const euros = (heading: string) => ({ heading, kind: 'euros' as const });
