// Each month's invoice is issued on the 5th of the next, and is due the day before the one after.
import { addDays, daysBetween } from '@telecom/contract/calendar';
import { invoiceCategories } from '@telecom/contract/features/invoices/rules';

import { invoiceRecords, together, type BilledRow } from '../stand-ins/invoices/records.ts';
import { dayOfMonth, ISSUE_DAY, latestIssueDay } from './billing-months.ts';
import { chargesOn } from './charges.ts';
import { instalmentsOn } from './devices.ts';
import { companies } from './fleet.ts';
import type { Demo, DemoPart } from './part.ts';

const HISTORY_MONTHS = 12;

/** The studio pays a month late, so it always has an overdue invoice. */
const accounts = [
  { companyId: companies.studio.id, serial: 1040, monthsToPay: 2, refundCents: 1950 },
  { companyId: companies.logistica.id, serial: 2310, monthsToPay: 1, refundCents: 23_400 },
];
type Account = (typeof accounts)[number];

export const demoInvoices: DemoPart = {
  atStart(demo) {
    const latest = latestIssueDay(demo.firstDay);
    return together(
      accounts.flatMap((account) => [
        ...Array.from({ length: HISTORY_MONTHS }, (_, age) =>
          monthlyInvoice(
            demo,
            account,
            dayOfMonth(latest, -age),
            age < account.monthsToPay ? 'unpaid' : 'paid',
          ),
        ),
        creditNote(account, dayOfMonth(latest, -2, '19')),
        zeroInvoice(account, dayOfMonth(latest, -4, '22')),
      ]),
    );
  },

  onDay(demo, day) {
    if (day <= demo.firstDay || day.slice(8) !== ISSUE_DAY) return together([]);
    return together(
      accounts.flatMap((account) => [
        monthlyInvoice(demo, account, dayOfMonth(day, -account.monthsToPay), 'paid'),
        monthlyInvoice(demo, account, day, 'unpaid'),
      ]),
    );
  },
};

function monthlyInvoice(demo: Demo, account: Account, issuedAt: string, status: 'paid' | 'unpaid') {
  const dueAt = addDays(dayOfMonth(issuedAt, 1), -1);
  const rows = rowsOfMonth(demo, account, dayOfMonth(issuedAt, -1, '01'));
  return invoiceRecords({ ...headingOf(account, issuedAt, 0), dueAt, status }, rows);
}

/** A row for each thing that a line was charged for. Prepaid lines have paid from their credit. */
function rowsOfMonth(demo: Demo, { companyId }: Account, firstDay: string): BilledRow[] {
  const length = daysBetween(firstDay, dayOfMonth(firstDay, 1, '01'));
  const days = Array.from({ length }, (_, index) => addDays(firstDay, index));
  const instalments = days.flatMap((day) => instalmentsOn(demo, day));

  return demo.fleet
    .filter((line) => line.companyId === companyId && line.creditCents === null)
    .flatMap((line) => {
      const rows = new Map<string, BilledRow>();
      function bill(category: BilledRow['category'], description: string, cents: number) {
        const netCents = (rows.get(description)?.netCents ?? 0) + cents;
        rows.set(description, { lineId: line.id, category, description, netCents });
      }

      for (const charge of days.flatMap((day) => chargesOn(line, day))) {
        bill(charge.category, charge.description, -charge.amountCents);
      }
      for (const { lineId, description, amountCents } of instalments) {
        if (lineId === line.id) bill('instalment', description, amountCents);
      }
      return invoiceCategories.flatMap((category) =>
        [...rows.values()].filter((row) => row.category === category),
      );
    });
}

function creditNote(account: Account, issuedAt: string) {
  return invoiceRecords({ ...headingOf(account, issuedAt, 1), status: 'unpaid' }, [
    oneOff('Indennizzo per interruzione del servizio', -account.refundCents),
  ]);
}

function zeroInvoice(account: Account, issuedAt: string) {
  return invoiceRecords({ ...headingOf(account, issuedAt, 2), status: 'unpaid' }, [
    oneOff('Intervento del tecnico in sede', 9000),
    oneOff('Intervento coperto dalla garanzia', -9000),
  ]);
}

function oneOff(description: string, netCents: number): BilledRow {
  return { lineId: null, category: 'oneOff', description, netCents };
}

function headingOf({ companyId, serial }: Account, issuedAt: string, withinMonth: number) {
  const [year, month] = issuedAt.split('-');
  const digits = `${month}${serial + withinMonth}`;
  return {
    id: `I-${year}-${digits}`,
    companyId,
    number: `${year}/${digits}`,
    issuedAt,
    dueAt: issuedAt,
  };
}
