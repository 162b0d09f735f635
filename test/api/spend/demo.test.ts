import { sumOf } from '@telecom/contract/money';
import { expect, test } from 'vitest';

import { dayOfMonth, latestIssueDay } from '../../../dev/demo/billing-months.ts';
import { demoFleet } from '../../../dev/demo/fleet.ts';
import { demoInvoices } from '../../../dev/demo/invoices.ts';
import { demoUsage } from '../../../dev/demo/usage.ts';

test.each(['2027-03-04', '2027-03-05', '2028-12-31'])(
  'a demo that starts on %s has its heavy roaming on the latest invoice, and in the usage',
  (firstDay) => {
    const demo = { firstDay, fleet: demoFleet(firstDay).filter(({ posting }) => posting) };
    const { invoices, invoiceRows } = demoInvoices.atStart(demo);
    function roamingBilledOn(day) {
      const ids = invoices.filter(({ issuedAt }) => issuedAt === day).map(({ id }) => id);
      const rows = invoiceRows.filter(
        (row) => ids.includes(row.invoiceId) && row.category === 'roaming',
      );
      return sumOf(rows, 'netCents');
    }

    const latest = latestIssueDay(firstDay);
    expect(roamingBilledOn(latest)).toBeGreaterThan(100_000);
    expect(roamingBilledOn(dayOfMonth(latest, -1))).toBeLessThan(10_000);
    const { usage } = demoUsage.onDay(demo, dayOfMonth(latest, -1, '10'));
    expect(usage.filter(({ roaming }) => roaming)).toHaveLength(demo.fleet.length);
  },
);
